import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { styled, useTheme } from 'styled-components/native'
import { MAX_BAR_FONT_SCALE, radius, useIsLargeText } from '@/shared/theme'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'
import { ProgressRing } from './ProgressRing'

const Container = styled.View`
  overflow: hidden;
  border-radius: ${radius.hero}px;
  background-color: ${({ theme }) => theme.colors.heroEnd};
`

interface HeroCardProps {
  caption: string
  headline: string
  detail: string
  /** Repeats `headline` as a ring, unless the text is large. */
  fraction?: number
}

export function HeroCard({ caption, headline, detail, fraction }: HeroCardProps) {
  const { colors } = useTheme()
  const gradientId = useId()
  const hasRing = !useIsLargeText() && fraction !== undefined
  return (
    <Container>
      <Svg aria-hidden width='100%' height='100%' style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={colors.heroStart} />
            <Stop offset={1} stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${gradientId})`} />
      </Svg>
      <Row gap='md' padding='lg'>
        <Column flex={1} gap='xxs'>
          <Text color='onHero'>{caption}</Text>
          <Text variant='figure' color='onHero' maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {headline}
          </Text>
          <Text color='onHero'>{detail}</Text>
        </Column>
        {hasRing && <ProgressRing fraction={fraction} color='onHero' textColor='onHero' />}
      </Row>
    </Container>
  )
}
