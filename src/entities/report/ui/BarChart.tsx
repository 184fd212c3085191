import { ScrollView, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import { MAX_BAR_FONT_SCALE, radius, spacing, typography, useFontScale, type ColorName } from '@/shared/theme'
import { Column, Row, Text } from '@/shared/ui'

const MAX_BAR_HEIGHT = 96
const MIN_BAR_HEIGHT = 2
const CHARACTER_WIDTH = (typography.caption.fontSize * 2) / 3

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, alignItems: 'flex-end' },
  group: { flexGrow: 1 },
  bars: { minHeight: MAX_BAR_HEIGHT + typography.caption.lineHeight + spacing.xxs },
  barColumn: { flexGrow: 1, maxWidth: 40 },
})

const Bar = styled.View<{ $color: ColorName; $isMuted?: boolean }>`
  border-radius: ${radius.badge}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
  opacity: ${({ $isMuted }) => ($isMuted ? 0.5 : 1)};
`

const Swatch = styled(Bar)`
  width: 10px;
  height: 10px;
`

interface BarGroup {
  label: string
  /** The text alternative, which states the label and every value. */
  description: string
  bars: { value: number; valueText: string; color: ColorName; isMuted?: boolean }[]
}

/** Vertical bars from a zero baseline, each with its value. Scrolls horizontally if `groups` overflow. */
export function BarChart({ groups }: { groups: BarGroup[] }) {
  const allBars = groups.flatMap(group => group.bars)
  const maxValue = Math.max(...allBars.map(bar => bar.value)) || 1
  const fontScale = Math.min(useFontScale(), MAX_BAR_FONT_SCALE)
  // Equal widths, sized for the longest value.
  const minWidth = Math.max(...allBars.map(bar => bar.valueText.length)) * CHARACTER_WIDTH * fontScale
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
      {groups.map(({ label, description, bars }, groupIndex) => (
        <Column key={groupIndex} accessible role='img' aria-label={description} gap='xs' style={styles.group}>
          <Row gap='xxs' align='flex-end' justify='center' style={styles.bars}>
            {bars.map(({ value, valueText, color, isMuted }, barIndex) => (
              <Column key={barIndex} gap='xxs' style={[styles.barColumn, { minWidth }]}>
                <Text variant='captionMedium' align='center' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {valueText}
                </Text>
                <Bar
                  $color={color}
                  $isMuted={isMuted}
                  style={{ height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) }}
                />
              </Column>
            ))}
          </Row>
          <Text
            variant='caption'
            color='textSecondary'
            align='center'
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </Text>
        </Column>
      ))}
    </ScrollView>
  )
}

export function ChartLegend({ series }: { series: { label: string; color: ColorName }[] }) {
  return (
    <Row aria-hidden gap='md' wrap>
      {series.map(({ label, color }) => (
        <Row key={label} gap='xs'>
          <Swatch $color={color} />
          <Text variant='caption' color='textSecondary'>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  )
}
