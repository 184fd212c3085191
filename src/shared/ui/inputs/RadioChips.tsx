import { Chip, ChipGroup } from './Chip'

interface RadioChipsProps<Value> {
  /** The accessible name of the group. */
  label: string
  options: { value: Value; label: string }[]
  value: Value | null
  onChange: (value: Value) => void
}

export function RadioChips<Value>({ label, options, value, onChange }: RadioChipsProps<Value>) {
  return (
    <ChipGroup role='radiogroup' aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role='radio'
          label={option.label}
          trailingIcon={option.value === value ? 'check' : undefined}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  )
}
