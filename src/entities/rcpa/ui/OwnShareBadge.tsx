import { useTranslation } from 'react-i18next'
import { Badge, Row } from '@/shared/ui'
import { useUnitTotals } from '../model/hooks'
import { formatOwnShare } from '../model/share'

/** Renders nothing for a doctor without audited units. */
export function OwnShareBadge({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('rcpa')
  const { data: totals } = useUnitTotals({ doctorId })
  if (!totals?.totalUnits) {
    return null
  }
  return (
    <Row>
      <Badge icon='pie-chart' tone='info' label={t('share.badge', { share: formatOwnShare(totals) })} />
    </Row>
  )
}
