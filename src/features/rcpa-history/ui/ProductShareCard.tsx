import { useTranslation } from 'react-i18next'
import {
  formatUnitTotals,
  listProductTotals,
  ShareBar,
  useRcpaEntries,
  type RcpaFilter,
} from '@/entities/rcpa'
import { useDatabaseQuery } from '@/shared/database'
import { formatDate } from '@/shared/i18n'
import { Card, Text } from '@/shared/ui'

/** Displays the own share of each audited product. Renders nothing without entries. */
export function ProductShareCard({ filter }: { filter: RcpaFilter }) {
  const { t } = useTranslation('rcpa')
  const lastEntry = useRcpaEntries(filter, 1).data?.[0]
  const { data: productTotals } = useDatabaseQuery(['rcpaProductTotals', filter], executor =>
    listProductTotals(executor, filter),
  )
  if (!lastEntry || !productTotals) {
    return null
  }
  return (
    <Card>
      <Text variant='overline' color='textSecondary'>
        {t('share.title')}
      </Text>
      {productTotals.map(totals => (
        <ShareBar
          key={totals.product}
          label={totals.product ?? t('otherBrands')}
          detail={formatUnitTotals(totals)}
          totals={totals}
        />
      ))}
      <Text variant='caption' color='textSecondary'>
        {t('history.lastAudit', {
          date: formatDate(lastEntry.date),
          name: filter.chemistId ? lastEntry.doctorName : lastEntry.chemistName,
        })}
      </Text>
    </Card>
  )
}
