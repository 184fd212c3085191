import { styled } from 'styled-components/native'
import { sizes, spacing, type ColorName } from '@/shared/theme'
import { Icon } from '../Icon'
import { Text } from '../Text'
import type { ButtonProps } from './Button'
import { Touchable } from './Touchable'
import { useExclusiveAction } from './useExclusiveAction'

// The negative margin keeps a full touch target without adding height to the line.
const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  min-width: ${sizes.touchTarget}px;
  padding: ${spacing.md}px 0;
  margin: -${spacing.md}px 0;
  opacity: ${({ disabled }) => (disabled ? 0.5 : 1)};
`

type TextButtonProps = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'isDisabled' | 'accessibilityLabel'
> & { color?: ColorName }

export function TextButton({
  label,
  onPress,
  icon,
  isDisabled,
  accessibilityLabel = label,
  color = 'primary',
}: TextButtonProps) {
  const { runAction, isPending } = useExclusiveAction(onPress)
  return (
    <Container aria-label={accessibilityLabel} disabled={isDisabled || isPending} onPress={runAction}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant='label' color={color}>
        {label}
      </Text>
    </Container>
  )
}
