import { StyleSheet } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useTheme } from 'styled-components/native'
import { formatPercent } from '@/shared/i18n'
import type { ColorName } from '@/shared/theme'
import { Column } from '../layout/Stack'
import { Text } from '../Text'

const STROKE_WIDTH = 9

interface ProgressRingProps {
  fraction: number
  size?: number
  color?: ColorName
  textColor?: ColorName
}

export function ProgressRing({ fraction, size = 76, color = 'brand', textColor }: ProgressRingProps) {
  const { colors } = useTheme()
  const center = size / 2
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE_WIDTH,
  }
  const circumference = 2 * Math.PI * circle.r
  return (
    <Column align='center' justify='center' style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} strokeOpacity={0.2} />
        {fraction > 0 && (
          <Circle
            {...circle}
            strokeLinecap='round'
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text variant={size > 80 ? 'title' : 'heading'} color={textColor} allowFontScaling={false}>
        {formatPercent(fraction)}
      </Text>
    </Column>
  )
}
