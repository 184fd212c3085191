import { StyleSheet } from 'react-native'
import { MAX_BAR_FONT_SCALE, useIsLargeText } from '@/shared/theme'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'

const MAX_LARGE_TEXT_COLUMN_COUNT = 3

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
})

export function FigureRow({ figures }: { figures: { value: string; label: string }[] }) {
  const hasTwoColumns = useIsLargeText() && figures.length > MAX_LARGE_TEXT_COLUMN_COUNT
  return (
    <Row gap={hasTwoColumns ? 'md' : 'xs'} align='flex-start' wrap={hasTwoColumns}>
      {figures.map(({ value, label }) => (
        <Column key={label} accessible gap='xxs' style={hasTwoColumns ? styles.halfWidth : styles.equalWidth}>
          <Text variant='heading' align='center' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {value}
          </Text>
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
    </Row>
  )
}
