import { formatDate, i18n } from '@/shared/i18n'
import { countDaysBetween, isExpired, useToday } from '@/shared/lib'
import { spacing } from '@/shared/theme'
import { Badge, Row, type BadgeProps } from '@/shared/ui'
import { type WorkingCopySummary } from '../model/workingCopy'

const EXPIRY_WARNING_DAY_COUNT = 30

const DRAFT_APPEARANCES = {
  ready: { tone: 'info' },
  processing: { tone: 'accent', icon: 'loader' },
  failed: { tone: 'error', icon: 'alert-circle' },
} as const

function getPublicationBadges(item: WorkingCopySummary, today: string): BadgeProps[] {
  const { status, version, publishedExpiryDate } = item
  if (status !== 'published') {
    return status === 'archived' ? [{ label: i18n.t('contentAdmin:status.archived') }] : []
  }
  const publishedBadge = {
    label: i18n.t('contentAdmin:status.published', { version }),
    tone: 'primary',
  } as const
  if (!publishedExpiryDate || countDaysBetween(today, publishedExpiryDate) > EXPIRY_WARNING_DAY_COUNT) {
    return [publishedBadge]
  }
  const date = formatDate(publishedExpiryDate)
  return isExpired(publishedExpiryDate, today)
    ? [{ label: i18n.t('contentAdmin:status.expired', { date }), tone: 'error' }]
    : [publishedBadge, { label: i18n.t('contentAdmin:status.expires', { date }), tone: 'warning' }]
}

export function StatusBadges({ item }: { item: WorkingCopySummary }) {
  const today = useToday()
  const { hasDraft, processingState } = item
  return (
    <Row gap='xs' wrap style={{ marginTop: spacing.xxs }}>
      {getPublicationBadges(item, today).map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
      {hasDraft && (
        <Badge
          label={i18n.t(`contentAdmin:status.${processingState}`)}
          {...DRAFT_APPEARANCES[processingState]}
        />
      )}
    </Row>
  )
}
