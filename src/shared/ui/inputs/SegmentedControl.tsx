import { styled } from 'styled-components/native'
import { radius, sizes, spacing } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { Text } from '../Text'

/** Four one-word labels fit a 320-point screen up to this scale. */
const MAX_LABEL_FONT_SCALE = 1.25

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1 1 auto;
  min-height: ${sizes.touchTarget}px;
  padding: 0 ${spacing.xs}px;
  justify-content: center;
  border: 3px solid ${({ theme }) => theme.colors.neutralTint};
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.card : 'transparent')};
`

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role='tablist'>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Segment
            key={option.value}
            role='tab'
            aria-selected={isSelected}
            $isSelected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant='label'
              color={isSelected ? 'text' : 'textSecondary'}
              align='center'
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Segment>
        )
      })}
    </Track>
  )
}
