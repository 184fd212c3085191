import Svg, { Polygon } from 'react-native-svg'
import { styled, useTheme } from 'styled-components/native'
import { MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { Row } from '../layout/Stack'
import { Text } from '../Text'

const SCORES = [1, 2, 3, 4, 5]
const STAR_POINTS = '12,2.5 14.9,8.6 21.5,9.4 16.7,14 17.9,20.6 12,17.4 6.1,20.6 7.3,14 2.5,9.4 9.1,8.6'

const ScoreButton = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  flex-flow: row wrap;
  align-items: center;
  align-content: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  min-height: ${sizes.button}px;
  border: 1px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.border)};
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primaryTint : theme.colors.card)};
`

// The icon font has no filled star.
function Star({ isFilled }: { isFilled: boolean }) {
  const { colors } = useTheme()
  return (
    <Svg width={18} height={18} viewBox='0 0 24 24'>
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? colors.rating : 'none'}
        stroke={isFilled ? colors.rating : colors.textSecondary}
        strokeWidth={1.8}
        strokeLinejoin='round'
      />
    </Svg>
  )
}

interface RatingInputProps {
  label: string
  getScoreLabel: (score: number) => string
  value: number | null
  onChange: (score: number) => void
}

/** A choice of one to five stars. Both labels are for screen readers only. */
export function RatingInput({ label, getScoreLabel, value, onChange }: RatingInputProps) {
  return (
    <Row role='radiogroup' aria-label={label} gap='sm'>
      {SCORES.map(score => (
        <ScoreButton
          key={score}
          role='radio'
          aria-label={getScoreLabel(score)}
          aria-checked={score === value}
          $isSelected={score === value}
          onPress={() => onChange(score)}
        >
          <Star isFilled={value !== null && score <= value} />
          <Text
            variant='rowTitle'
            color={score === value ? 'primary' : 'text'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {score}
          </Text>
        </ScoreButton>
      ))}
    </Row>
  )
}
