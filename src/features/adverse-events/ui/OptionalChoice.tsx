import { Chip, ChipGroup, Column, Text, type FieldInputProps } from '@/shared/ui'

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
      <ChipGroup role='radiogroup' aria-label={label}>
        {options.map(option => (
          <Chip
            key={String(option)}
            role='radio'
            label={getOptionLabel(option)}
            isSelected={option === value}
            trailingIcon={option === value ? 'check' : undefined}
            onPress={() => onChange(option === value ? null : option)}
          />
        ))}
      </ChipGroup>
    </Column>
  )
}
