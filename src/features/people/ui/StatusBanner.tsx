import { useTranslation } from 'react-i18next'
import { hasExpiredInvitation } from '@/entities/administration'
import type { User } from '@/shared/database'
import { formatDate } from '@/shared/i18n'
import { Banner } from '@/shared/ui'

const STYLES = {
  disabled: { icon: 'lock', tone: 'neutral' },
  undelivered: { icon: 'alert-triangle', tone: 'error' },
  expired: { icon: 'clock', tone: 'warning' },
  invited: { icon: 'mail', tone: 'info' },
} as const

interface StatusBannerProps {
  user: User
  hasUndeliveredMail?: boolean
}

function selectVariant({ user, hasUndeliveredMail }: StatusBannerProps): keyof typeof STYLES | null {
  if (!user.active) {
    return 'disabled'
  }
  if (hasUndeliveredMail) {
    return 'undelivered'
  }
  if (hasExpiredInvitation(user)) {
    return 'expired'
  }
  return user.invitationExpiresAt ? 'invited' : null
}

export function StatusBanner(props: StatusBannerProps) {
  const { t } = useTranslation('admin')
  const variant = selectVariant(props)
  const { invitationExpiresAt } = props.user
  const date = invitationExpiresAt && formatDate(invitationExpiresAt)
  return (
    variant && (
      <Banner
        {...STYLES[variant]}
        title={t(`person.banners.${variant}.title`)}
        message={t(`person.banners.${variant}.message`, { date })}
      />
    )
  )
}
