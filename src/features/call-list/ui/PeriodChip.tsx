import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate } from '@/shared/i18n'
import { getDateRange, useToday, type DateRange } from '@/shared/lib'
import { Button, Chip, DateField, OptionSheet, Sheet, useSheet } from '@/shared/ui'

const CALENDAR_UNITS = ['day', 'isoWeek', 'month', 'quarter'] as const
const PERIODS = ['all', ...CALENDAR_UNITS, 'custom'] as const
type Period = (typeof PERIODS)[number]

function getPeriod(range: DateRange | undefined, today: string): Period {
  if (!range) {
    return 'all'
  }
  const matchingUnit = CALENDAR_UNITS.find(unit => {
    const { startDate, endDate } = getDateRange(today, unit)
    return startDate === range.startDate && endDate === range.endDate
  })
  return matchingUnit ?? 'custom'
}

function DateRangeForm({
  initialRange,
  onSubmit,
}: {
  initialRange: DateRange
  onSubmit: (range: DateRange) => void
}) {
  const { t } = useTranslation('calls')
  const [range, setRange] = useState(initialRange)
  return (
    <>
      <DateField
        label={t('list.startDate')}
        value={range.startDate}
        maximumDate={range.endDate}
        onChange={startDate => setRange({ ...range, startDate })}
      />
      <DateField
        label={t('list.endDate')}
        value={range.endDate}
        minimumDate={range.startDate}
        onChange={endDate => setRange({ ...range, endDate })}
      />
      <Button label={t('list.applyDates')} onPress={() => onSubmit(range)} />
    </>
  )
}

interface PeriodChipProps {
  range: DateRange | undefined
  onChange: (range: DateRange | undefined) => void
}

export function PeriodChip({ range, onChange }: PeriodChipProps) {
  const { t } = useTranslation('calls')
  const today = useToday()
  const periodSheet = useSheet()
  const rangeSheet = useSheet()
  const period = getPeriod(range, today)
  const label =
    range && period === 'custom'
      ? t('list.dateRange', { start: formatDate(range.startDate), end: formatDate(range.endDate) })
      : t(`list.periods.${period}`)

  function selectPeriod(selectedPeriod: Period) {
    if (selectedPeriod === 'custom') {
      rangeSheet.open()
    } else {
      onChange(selectedPeriod === 'all' ? undefined : getDateRange(today, selectedPeriod))
    }
  }

  function selectRange(selectedRange: DateRange) {
    rangeSheet.close()
    onChange(selectedRange)
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('list.period')}: ${label}`}
        trailingIcon='chevron-down'
        isSelected={range !== undefined}
        onPress={periodSheet.open}
      />
      <OptionSheet
        {...periodSheet.props}
        title={t('list.period')}
        options={PERIODS.map(value => ({ value, label: t(`list.periods.${value}`) }))}
        value={period}
        onChange={selectPeriod}
      />
      <Sheet {...rangeSheet.props} title={t('list.periods.custom')}>
        <DateRangeForm initialRange={range ?? getDateRange(today, 'month')} onSubmit={selectRange} />
      </Sheet>
    </>
  )
}
