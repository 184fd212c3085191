import moment from 'moment'
import { useState } from 'react'
import { getToday } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { PickerField } from './PickerField'

interface DateFieldProps {
  label: string
  value: string | null
  onChange: (date: string) => void
  minimumDate?: string
  maximumDate?: string
  hasError?: boolean
}

export function DateField({ label, value, onChange, minimumDate, maximumDate, hasError }: DateFieldProps) {
  const { DatePicker } = useDeviceServices().views
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function selectDate(date: string) {
    setIsPickerOpen(false)
    onChange(date)
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value ? moment(value).format('ddd, D MMMM YYYY') : ''}
        icon='calendar'
        hasError={hasError}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ?? minimumDate ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
