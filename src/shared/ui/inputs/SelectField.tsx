import {
  getSelectedValues,
  OptionSheet,
  type Option,
  type OptionSheetProps,
  type Selection,
} from '../sheets/OptionSheet'
import { useSheet } from '../sheets/useSheet'
import { Chip } from './Chip'
import { PickerField } from './PickerField'

type SelectProps<Value extends string> = Selection<Value> & {
  label: string
  options: Option<Value>[]
  emptyMessage?: string
  addAction?: OptionSheetProps<Value>['addAction']
}

function getSelectedLabels<Value extends string>(props: SelectProps<Value>): string[] {
  const selectedValues = getSelectedValues(props)
  return props.options.filter(option => selectedValues.includes(option.value)).map(option => option.label)
}

/** `options` must include the current value, even if it is retired. */
export function SelectField<Value extends string>(props: SelectProps<Value> & { hasError?: boolean }) {
  const sheet = useSheet()
  return (
    <>
      <PickerField
        label={props.label}
        valueText={getSelectedLabels(props).join(', ')}
        hasError={props.hasError}
        onPress={sheet.open}
      />
      <OptionSheet {...props} {...sheet.props} title={props.label} />
    </>
  )
}

/** A filter chip that displays its selection and opens its options in a sheet. */
export function SelectChip<Value extends string>(props: SelectProps<Value>) {
  const sheet = useSheet()
  const labels = getSelectedLabels(props)
  return (
    <>
      <Chip
        label={labels.length > 1 ? `${props.label} · ${labels.length}` : (labels[0] ?? props.label)}
        accessibilityLabel={labels.length > 0 ? `${props.label}: ${labels.join(', ')}` : props.label}
        trailingIcon='chevron-down'
        isSelected={labels.length > 0}
        onPress={sheet.open}
      />
      <OptionSheet {...props} {...sheet.props} title={props.label} />
    </>
  )
}
