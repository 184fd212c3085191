import { useTranslation } from 'react-i18next'
import { useToday, type DateRange } from '@/shared/lib'
import { spacing } from '@/shared/theme'
import { IconButton, Row } from '@/shared/ui'
import { shiftPeriod } from '../model/periods'
import { PeriodChip } from './PeriodChip'

export function PeriodPicker({
  range,
  onChange,
}: {
  range: DateRange
  onChange: (range: DateRange) => void
}) {
  const { t } = useTranslation('reports')
  const today = useToday()
  return (
    <Row style={{ marginHorizontal: -spacing.sm }}>
      <IconButton
        icon='chevron-left'
        label={t('period.previous')}
        onPress={() => onChange(shiftPeriod(range, -1))}
      />
      <PeriodChip range={range} onChange={onChange} />
      <IconButton
        icon='chevron-right'
        label={t('period.next')}
        isDisabled={range.endDate >= today}
        onPress={() => onChange(shiftPeriod(range, 1))}
      />
    </Row>
  )
}
