import { MAX_BAR_FONT_SCALE } from '@/shared/theme'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'

export function FigureRow({ figures }: { figures: { value: string; label: string }[] }) {
  return (
    <Row gap='xs' align='flex-start'>
      {figures.map(({ value, label }) => (
        <Column key={label} accessible flex={1} gap='xxs'>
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
