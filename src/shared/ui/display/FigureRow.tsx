import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'

export function FigureRow({ figures }: { figures: { value: string; label: string }[] }) {
  return (
    <Row gap='xs' align='flex-start'>
      {figures.map(({ value, label }) => (
        <Column key={label} accessible flex={1} gap='xxs'>
          <Text variant='heading' align='center'>
            {value}
          </Text>
          <Text variant='caption' color='textSecondary' align='center'>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  )
}
