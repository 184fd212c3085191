import { Touchable } from '../buttons/Touchable'
import { Icon, type IconName } from '../Icon'
import { Column } from '../layout/Stack'
import { Text } from '../Text'
import { FieldFrame } from './FieldFrame'

interface PickerFieldProps {
  label: string
  valueText: string
  icon?: IconName
  hasError?: boolean
  onPress: () => void
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  icon = 'chevron-down',
  hasError,
  onPress,
}: PickerFieldProps) {
  return (
    <Touchable aria-label={valueText ? `${label}: ${valueText}` : label} onPress={onPress}>
      <FieldFrame gap='sm' paddingX='lg' paddingY='xs' $borderColor={hasError ? 'error' : 'fieldBorder'}>
        <Column flex={1}>
          <Text variant={valueText ? 'caption' : 'bodyLarge'} color={hasError ? 'error' : 'textSecondary'}>
            {label}
          </Text>
          {!!valueText && (
            <Text variant='bodyLarge' numberOfLines={3}>
              {valueText}
            </Text>
          )}
        </Column>
        <Icon name={icon} color='textSecondary' />
      </FieldFrame>
    </Touchable>
  )
}
