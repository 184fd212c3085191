import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'
import { styled, useTheme } from 'styled-components/native'
import { formatNumber } from '@/shared/i18n'
import { radius, sizes, type Tone } from '@/shared/theme'
import { Text } from '@/shared/ui'

const HALO_ALPHA = '40'
const LARGE_PIN_SIZE = 58
const PIN_PATH = 'M22 43C17 37 8 29 8 20a14 14 0 0 1 28 0c0 9-9 17-14 23z'

const Square = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`

const Halo = styled(Square)<{ $tone: Tone }>`
  border-radius: ${radius.pill}px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone] + HALO_ALPHA};
`

const Disc = styled(Halo)`
  border: 2px solid ${({ theme }) => theme.colors.card};
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`

const PinLetter = styled(Text)`
  position: absolute;
  padding-bottom: 4px;
`

export const PinMarker = memo(
  ({ letter, tone, isLarge }: { letter: string; tone: Tone; isLarge?: boolean }) => {
    const { colors } = useTheme()
    const size = isLarge ? LARGE_PIN_SIZE : sizes.touchTarget
    return (
      // Android measures a marker by its first native child, so this view must not be flattened.
      <Square $size={size} collapsable={false}>
        <Svg width={size} height={size} viewBox='0 0 44 44'>
          <Path
            d={PIN_PATH}
            fill={colors[tone]}
            stroke={colors.card}
            strokeWidth={2}
            strokeLinejoin='round'
          />
        </Svg>
        <PinLetter variant={isLarge ? 'heading' : 'label'} color='card' allowFontScaling={false}>
          {letter}
        </PinLetter>
      </Square>
    )
  },
)

export const ClusterMarker = memo(({ count }: { count: number }) => {
  const label = formatNumber(count)
  const discSize = 30 + label.length * 5
  return (
    <Halo $size={discSize + 10} $tone='primary'>
      <Disc $size={discSize} $tone='primary'>
        <Text variant='label' color='onPrimary' allowFontScaling={false}>
          {label}
        </Text>
      </Disc>
    </Halo>
  )
})

export function DotMarker({ tone }: { tone: Tone }) {
  return (
    <Halo $size={30} $tone={tone}>
      <Disc $size={18} $tone={tone} />
    </Halo>
  )
}
