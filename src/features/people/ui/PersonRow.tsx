import { getUserStatus, UserStatusBadge } from '@/entities/administration'
import type { User } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { Avatar, ListRow, Row } from '@/shared/ui'

const ROLE_TONES = { rep: 'primary', manager: 'info', admin: 'accent' } as const

export function PersonAvatar({ user, size }: { user: User; size?: number }) {
  return <Avatar name={user.name} size={size} tone={user.active ? ROLE_TONES[user.role] : 'neutral'} />
}

export function PersonRow({ user, description }: { user: User; description: string }) {
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={user.name}
      subtitle={description}
      leading={<PersonAvatar user={user} />}
      hasChevron
      onPress={() => navigation.push('Person', { userId: user.id })}
    >
      {getUserStatus(user) !== 'active' && (
        <Row>
          <UserStatusBadge user={user} />
        </Row>
      )}
    </ListRow>
  )
}
