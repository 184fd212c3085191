import { useTranslation } from 'react-i18next'
import type { User } from '@/shared/database'
import { Avatar, Badge, ListRow, Row } from '@/shared/ui'
import { getUserStatus } from '../model/userStatus'
import { UserStatusBadge } from './UserStatusBadge'

const ROLE_TONES = { rep: 'primary', manager: 'info', admin: 'accent' } as const

export function PersonAvatar({ user, size }: { user: User; size?: number }) {
  return <Avatar name={user.name} size={size} tone={user.active ? ROLE_TONES[user.role] : 'neutral'} />
}

interface PersonRowProps {
  user: User
  description: string
  isHighlighted?: boolean
  onPress: () => void
}

export function PersonRow({ user, description, isHighlighted, onPress }: PersonRowProps) {
  const { t } = useTranslation('admin')
  const hasStatusBadge = getUserStatus(user) !== 'active'
  const lacksManager = user.active && user.role === 'rep' && !user.managerId
  return (
    <ListRow
      title={user.name}
      subtitle={description}
      leading={<PersonAvatar user={user} />}
      hasChevron
      isHighlighted={isHighlighted}
      onPress={onPress}
    >
      {(hasStatusBadge || lacksManager) && (
        <Row gap='xs' wrap>
          {hasStatusBadge && <UserStatusBadge user={user} />}
          {lacksManager && <Badge tone='warning' label={t('person.noManager')} />}
        </Row>
      )}
    </ListRow>
  )
}
