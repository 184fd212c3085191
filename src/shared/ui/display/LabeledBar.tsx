import { sizes, useIsLargeText, type ColorName } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { Icon } from '../Icon'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'
import { ProgressBar } from './ProgressBar'

interface LabeledBarProps {
  label: string
  /** Secondary text after `label`. */
  detail?: string
  valueText: string
  /** Null means that there is no data. */
  fraction: number | null
  color?: ColorName
  onPress?: () => unknown
}

export function LabeledBar({ label, detail, valueText, fraction, color, onPress }: LabeledBarProps) {
  const isLargeText = useIsLargeText()
  const content = (
    <Column gap='xs' paddingY='xs' justify='center' style={onPress && { minHeight: sizes.touchTarget }}>
      <Row gap='xs'>
        <Text flex={1}>
          {label}
          {!!detail && !isLargeText && <Text color='textSecondary'>{` · ${detail}`}</Text>}
        </Text>
        <Text variant='label' color={fraction === null ? 'textSecondary' : 'text'}>
          {valueText}
        </Text>
        {onPress && <Icon name='chevron-right' size={16} color='textSecondary' />}
      </Row>
      {!!detail && isLargeText && <Text color='textSecondary'>{detail}</Text>}
      <ProgressBar fraction={fraction ?? 0} color={color} accessibilityLabel={`${label}: ${valueText}`} />
    </Column>
  )
  if (!onPress) {
    return content
  }
  return (
    <Touchable aria-label={[`${label}: ${valueText}`, detail].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  )
}
