import { styled } from 'styled-components/native'
import { sizes, type ColorName } from '@/shared/theme'
import { Icon, type IconName } from '../Icon'
import { Touchable } from './Touchable'
import { useExclusiveAction } from './useExclusiveAction'

const Container = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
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
}

export function IconButton({ icon, label, onPress, color, size = 22, isDisabled }: IconButtonProps) {
  const { runAction } = useExclusiveAction(onPress)
  return (
    <Container aria-label={label} disabled={isDisabled} onPress={runAction}>
      <Icon name={icon} size={size} color={color} />
    </Container>
  )
}
