import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday, type DateRange } from '@/shared/lib'
import { Button, Chip, DateField, OptionSheet, Sheet, useSheet } from '@/shared/ui'
import { formatCompactPeriod, getPresetRanges, isSameRange } from '../model/periods'

type RangePreset = keyof ReturnType<typeof getPresetRanges>
type Preset = RangePreset | 'all' | 'custom'

interface DateRangeFormProps {
  initialRange: DateRange
  onSubmit: (range: DateRange) => void
}

function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps) {
  const { t } = useTranslation('reports')
  const [range, setRange] = useState(initialRange)
  return (
    <>
      <DateField
        label={t('period.startDate')}
        value={range.startDate}
        onChange={startDate =>
          setRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate })
        }
      />
      <DateField
        label={t('period.endDate')}
        value={range.endDate}
        minimumDate={range.startDate}
        onChange={endDate => setRange({ ...range, endDate })}
      />
      <Button label={t('period.apply')} onPress={() => onSubmit(range)} />
    </>
  )
}

interface PeriodChipProps {
  range: DateRange | undefined
  onChange: (range: DateRange) => void
  /** Adds the option of no range. */
  onClear?: () => void
}

export function PeriodChip({ range, onChange, onClear }: PeriodChipProps) {
  const { t } = useTranslation('reports')
  const today = useToday()
  const presetSheet = useSheet()
  const rangeSheet = useSheet()
  const label = range ? formatCompactPeriod(range) : t('period.presets.all')
  const presetRanges = getPresetRanges(today)
  const rangePresets = Object.keys(presetRanges) as RangePreset[]
  const presets = (['all', ...rangePresets, 'custom'] as const).filter(preset => preset !== 'all' || onClear)

  function selectPreset(preset: Preset) {
    if (preset === 'custom') {
      rangeSheet.open()
    } else if (preset === 'all') {
      onClear?.()
    } else {
      onChange(presetRanges[preset])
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
        accessibilityLabel={`${t('period.title')}: ${label}`}
        trailingIcon='chevron-down'
        isSelected={range !== undefined}
        onPress={presetSheet.open}
      />
      <OptionSheet
        {...presetSheet.props}
        title={t('period.title')}
        options={presets.map(value => ({ value, label: t(`period.presets.${value}`) }))}
        value={range ? rangePresets.find(preset => isSameRange(range, presetRanges[preset])) : 'all'}
        onChange={selectPreset}
      />
      <Sheet {...rangeSheet.props} title={t('period.presets.custom')}>
        <DateRangeForm initialRange={range ?? presetRanges.month} onSubmit={selectRange} />
      </Sheet>
    </>
  )
}
