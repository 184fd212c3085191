import { styled } from 'styled-components/native'
import { radius, spacing, type Tone } from '@/shared/theme'
import { Icon, type IconName } from '../Icon'
import { Row } from '../layout/Stack'
import { Text } from '../Text'

const Container = styled(Row)<{ $tone: Tone }>`
  flex-shrink: 1;
  padding: 3px ${spacing.sm}px;
  border-radius: ${radius.badge}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`

export interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <Container gap='xs' $tone={tone}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant='captionMedium' color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Container>
  )
}
