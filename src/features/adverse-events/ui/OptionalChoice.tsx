import { Column, RadioChips, Text, type FieldInputProps } from '@/shared/ui'

interface OptionalChoiceProps<Value> extends FieldInputProps<Value | null> {
  label: string
  hidesLabel?: boolean
  options: readonly Value[]
  getOptionLabel: (option: Value) => string
}

/** Radio chips. Pressing the selected chip clears the value. */
export function OptionalChoice<Value extends string | boolean>(props: OptionalChoiceProps<Value>) {
  const { label, hidesLabel, options, getOptionLabel, value, onChange } = props
  return (
    <Column gap='sm'>
      {!hidesLabel && (
        <Text variant='label' color='textSecondary'>
          {label}
        </Text>
      )}
      <RadioChips
        label={label}
        options={options.map(option => ({ value: option, label: getOptionLabel(option) }))}
        value={value}
        onChange={option => onChange(option === value ? null : option)}
      />
    </Column>
  )
}
