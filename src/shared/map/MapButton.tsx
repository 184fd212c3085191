import { ActivityIndicator } from 'react-native'
import { styled, useTheme } from 'styled-components/native'
import { radius, shadows, sizes } from '@/shared/theme'
import { Icon, Touchable, useExclusiveAction, type IconName } from '@/shared/ui'

const Container = styled(Touchable)`
  width: ${sizes.button}px;
  height: ${sizes.button}px;
  align-items: center;
  justify-content: center;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
`

interface MapButtonProps {
  icon: IconName
  label: string
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown
}

export function MapButton({ icon, label, onPress }: MapButtonProps) {
  const { colors } = useTheme()
  const { runAction, isPending } = useExclusiveAction(onPress)
  return (
    <Container aria-label={label} aria-busy={isPending} onPress={runAction} style={shadows.floating}>
      {isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color='primary' />
      )}
    </Container>
  )
}
