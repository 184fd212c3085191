import { useTranslation } from 'react-i18next'
import type { User } from '@/shared/database'
import { Badge } from '@/shared/ui'
import { getUserStatus, hasExpiredInvitation } from '../model/userStatus'

const TONES = { active: 'primary', invited: 'info', expired: 'warning', disabled: 'error' } as const

export function UserStatusBadge({ user }: { user: User }) {
  const { t } = useTranslation('admin')
  const status = hasExpiredInvitation(user) ? 'expired' : getUserStatus(user)
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />
}
