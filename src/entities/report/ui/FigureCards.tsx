import { StyleSheet } from 'react-native'
import { useIsLargeText } from '@/shared/theme'
import { Card, Column, Icon, Row, Text, Touchable } from '@/shared/ui'
import { formatFigure, type Figure } from '../model/figures'

const styles = StyleSheet.create({ fill: { flexGrow: 1 } })

type FigureCardProps = Figure & { onPress?: () => void }

function FigureCard({ onPress, ...figure }: FigureCardProps) {
  const description = `${figure.label}: ${formatFigure(figure)}, ${figure.detail}`
  const card = (
    <Card gap='xxs' style={styles.fill}>
      <Row>
        <Text variant='caption' color='textSecondary' flex={1}>
          {figure.label}
        </Text>
        {onPress && <Icon name='chevron-right' size={16} color='textSecondary' />}
      </Row>
      <Text
        variant='figure'
        color={figure.value === null ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {formatFigure(figure)}
      </Text>
      <Text variant='caption' color='textSecondary'>
        {figure.detail}
      </Text>
    </Card>
  )
  return onPress ? (
    <Touchable aria-label={description} style={styles.fill} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <Column accessible role='group' aria-label={description} style={styles.fill}>
      {card}
    </Column>
  )
}

export function FigureCards({ figures }: { figures: FigureCardProps[] }) {
  if (useIsLargeText()) {
    return figures.map(figure => <FigureCard key={figure.label} {...figure} />)
  }
  return (
    <Row gap='md' align='stretch'>
      {figures.map(figure => (
        <Column key={figure.label} flex={1}>
          <FigureCard {...figure} />
        </Column>
      ))}
    </Row>
  )
}
