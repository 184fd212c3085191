import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import moment from 'moment'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useTheme } from 'styled-components/native'
import { toDateString } from '@/shared/lib'
import type { DatePickerProps } from '@/shared/services'
import { Row, TextButton } from '@/shared/ui'

/** `new Date('YYYY-MM-DD')` is midnight UTC, which is the previous day in time zones with a negative offset. */
function toLocalDates(value: string, minimumDate?: string, maximumDate?: string) {
  return {
    value: moment(value).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  }
}

/** The library's component resets the open dialog whenever a callback changes, so this uses its functions. */
function DateDialog({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const handleSelect = useEffectEvent(onSelect)
  const handleDismiss = useEffectEvent(onDismiss)

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...toLocalDates(value, minimumDate, maximumDate),
      onValueChange: (_event, date) => handleSelect(toDateString(date)),
      onDismiss: () => handleDismiss(),
    })
    return () => {
      void DateTimePickerAndroid.dismiss('date')
    }
  }, [value, minimumDate, maximumDate])

  return null
}

/** Needs a confirmation: iOS reports a change of month as a selection, and no tap on the preselected day. */
function InlineCalendar({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation()
  const { colors, colorScheme } = useTheme()
  const [selectedDate, setSelectedDate] = useState(value)

  return (
    <View>
      <Row justify='center'>
        <DateTimePicker
          mode='date'
          display='inline'
          {...toLocalDates(selectedDate, minimumDate, maximumDate)}
          accentColor={colors.primary}
          themeVariant={colorScheme}
          onValueChange={(_event, date) => setSelectedDate(toDateString(date))}
        />
      </Row>
      <Row justify='flex-end' gap='xl' paddingY='sm'>
        <TextButton label={t('actions.cancel')} onPress={onDismiss} />
        <TextButton label={t('actions.done')} onPress={() => onSelect(selectedDate)} />
      </Row>
    </View>
  )
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <InlineCalendar {...props} />
}
