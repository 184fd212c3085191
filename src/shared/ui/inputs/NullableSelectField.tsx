import type { FieldInputProps } from '../form/FormField'
import type { Option } from '../sheets/OptionSheet'
import { SelectField } from './SelectField'

const NULL_OPTION = 'null'

interface NullableSelectFieldProps extends FieldInputProps<string | null> {
  label: string
  options: Option[]
  /** Adds an option with this label that selects null. */
  nullLabel?: string
  emptyMessage?: string
}

/** Selects one ID, or null. */
export function NullableSelectField({
  options,
  nullLabel,
  value,
  onChange,
  ...fieldProps
}: NullableSelectFieldProps) {
  return (
    <SelectField
      {...fieldProps}
      options={nullLabel ? [{ value: NULL_OPTION, label: nullLabel }, ...options] : options}
      value={value ?? NULL_OPTION}
      onChange={(id: string) => onChange(id === NULL_OPTION ? null : id)}
    />
  )
}
