import moment from 'moment'
import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { formatDate, formatLongDate } from '@/shared/i18n'
import { addDays, toDateString, useToday } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import {
  Chip,
  ChipGroup,
  Column,
  FormField,
  Row,
  SectionHeader,
  Text,
  TextButton,
  type FieldInputProps,
} from '@/shared/ui'
import { getEarliestNextVisit, type ReportValues } from '../model/reportSchema'

function NextVisitInput({ value, onChange }: FieldInputProps<string | null>) {
  const { t } = useTranslation(['calls', 'common'])
  const { DatePicker } = useDeviceServices().views
  // `setFocus` scrolls the form to the field, which reveals the inline calendar of iOS.
  const { setFocus } = useFormContext<ReportValues>()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const today = useToday()
  const presets = [
    { label: t('report.oneWeek'), date: addDays(today, 7) },
    { label: t('report.twoWeeks'), date: addDays(today, 14) },
    { label: t('report.oneMonth'), date: toDateString(moment(today).add(1, 'month')) },
  ]
  const isCustomDate = value !== null && presets.every(({ date }) => date !== value)

  function selectDate(date: string | null) {
    setIsPickerOpen(false)
    onChange(date)
  }

  return (
    <>
      <ChipGroup>
        {presets.map(({ label, date }) => (
          <Chip
            key={label}
            role='radio'
            label={label}
            isSelected={date === value}
            onPress={() => selectDate(date)}
          />
        ))}
        <Chip
          icon='calendar'
          label={isCustomDate ? formatDate(value) : ''}
          accessibilityLabel={t('report.chooseDate')}
          isSelected={isCustomDate}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <Column onLayout={() => setFocus('nextVisit')}>
          <DatePicker
            value={value ?? getEarliestNextVisit()}
            minimumDate={getEarliestNextVisit()}
            onSelect={selectDate}
            onDismiss={() => setIsPickerOpen(false)}
          />
        </Column>
      )}
      {value !== null && (
        <Row gap='sm' paddingY='xs'>
          <Text color='textSecondary' flex={1}>
            {t('report.nextVisitHint', { date: formatLongDate(value) })}
          </Text>
          <TextButton
            label={t('common:actions.clear')}
            accessibilityLabel={t('report.clearNextVisit')}
            onPress={() => selectDate(null)}
          />
        </Row>
      )}
    </>
  )
}

export function NextVisitField() {
  const { t } = useTranslation('calls')
  const { control } = useFormContext<ReportValues>()
  return (
    <>
      <SectionHeader title={t('report.nextVisit')} />
      <FormField control={control} name='nextVisit'>
        {input => <NextVisitInput {...input} />}
      </FormField>
    </>
  )
}
