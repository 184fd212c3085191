import { useTranslation } from 'react-i18next'
import { countDaysBetween } from '@/shared/lib'
import { Badge } from '@/shared/ui'
import { getLotStatus, type LotState } from '../model/lots'

/** Renders nothing for a lot that needs no attention on `date`. */
export function LotBadge({ lot, date }: { lot: LotState; date: string }) {
  const { t } = useTranslation('samples')
  switch (getLotStatus(lot, date)) {
    case 'negative':
      return <Badge icon='alert-triangle' tone='error' label={t('badges.negative')} />
    case 'expired':
      return <Badge icon='x-circle' tone='error' label={t('badges.expired')} />
    case 'expiring':
      return (
        <Badge
          icon='clock'
          tone='warning'
          label={t('badges.expiring', { count: countDaysBetween(date, lot.expiryDate!) })}
        />
      )
    default:
      return null
  }
}
