import { memo } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'
import { styled, useTheme } from 'styled-components/native'
import { formatNumber } from '@/shared/i18n'
import { sumBy } from '@/shared/lib'
import { radius, sizes, type Tone } from '@/shared/theme'
import { Text } from '@/shared/ui'

const HALO_ALPHA = '40'
const LARGE_PIN_SIZE = 58
const RING_WIDTH = 6
const RING_MARGIN = 2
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

const ClusterLabel = styled(Text)`
  position: absolute;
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

interface ClusterSegment {
  tone: Tone
  count: number
}

/** Displays the total of `segments` inside a ring that they divide. */
export function ClusterMarker({ segments }: { segments: ClusterSegment[] }) {
  const { colors } = useTheme()
  const sumCounts = (items: ClusterSegment[]) => sumBy(items, segment => segment.count)
  const totalCount = sumCounts(segments)
  const label = formatNumber(totalCount)
  const size = Math.max(sizes.touchTarget, 34 + label.length * 5)
  const center = size / 2
  const ringRadius = center - RING_MARGIN - RING_WIDTH / 2
  const circumference = 2 * Math.PI * ringRadius
  return (
    <Square $size={size} collapsable={false}>
      <Svg width={size} height={size}>
        <Circle cx={center} cy={center} r={center} fill={colors.card} />
        {segments.map(({ tone, count }, index) => (
          <Circle
            key={tone}
            cx={center}
            cy={center}
            r={ringRadius}
            fill='none'
            stroke={colors[tone]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[(circumference * count) / totalCount, circumference]}
            transform={`rotate(${(360 * sumCounts(segments.slice(0, index))) / totalCount - 90} ${center} ${center})`}
          />
        ))}
      </Svg>
      <ClusterLabel variant='label' allowFontScaling={false}>
        {label}
      </ClusterLabel>
    </Square>
  )
}

export function DotMarker({ tone }: { tone: Tone }) {
  return (
    <Halo $size={30} $tone={tone}>
      <Disc $size={18} $tone={tone} />
    </Halo>
  )
}
