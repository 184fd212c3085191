import { styled } from 'styled-components/native'
import { sizes, spacing, type ColorName } from '@/shared/theme'
import { Icon, type IconName } from '../Icon'
import { Touchable } from './Touchable'
import { useExclusiveAction } from './useExclusiveAction'

const Container = styled(Touchable)<{ $isTrailing: boolean }>`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  margin-right: ${({ $isTrailing }) => ($isTrailing ? -spacing.md : 0)}px;
  align-items: center;
  justify-content: center;
  opacity: ${({ disabled }) => (disabled ? 0.35 : 1)};
`

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => unknown
  color?: ColorName
  size?: number
  isDisabled?: boolean
  /** Aligns the icon, rather than its touch target, with the right padding of its row. */
  isTrailing?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  isDisabled,
  isTrailing = false,
}: IconButtonProps) {
  const { runAction } = useExclusiveAction(onPress)
  return (
    <Container aria-label={label} disabled={isDisabled} onPress={runAction} $isTrailing={isTrailing}>
      <Icon name={icon} size={size} color={color} />
    </Container>
  )
}
