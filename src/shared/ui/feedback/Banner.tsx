import type { ReactNode } from 'react'
import { styled } from 'styled-components/native'
import { radius, useIsLargeText, type Tone } from '@/shared/theme'
import { Touchable } from '../buttons/Touchable'
import { Icon, type IconName } from '../Icon'
import { Column, Row } from '../layout/Stack'
import { Text } from '../Text'

const BORDER_ALPHA = '40'

const Container = styled(Row)<{ $tone: Tone }>`
  border: 1px solid ${({ theme, $tone }) => theme.colors[$tone] + BORDER_ALPHA};
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`

interface BannerProps {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  /** A `TextButton`, for a banner without `onPress`. */
  action?: ReactNode
  onPress?: () => unknown
}

export function Banner({ icon, title, message, tone = 'warning', action, onPress }: BannerProps) {
  const isLargeText = useIsLargeText()
  const content = (
    <Container gap='md' padding='md' $tone={tone}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <Column flex={1}>
        <Text variant='label' color={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant='caption' color={tone}>
            {message}
          </Text>
        )}
      </Column>
      {onPress ? <Icon name='chevron-right' color={tone} /> : action}
    </Container>
  )
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content
}
