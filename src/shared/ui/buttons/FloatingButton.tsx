import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { radius, shadows, sizes, spacing } from '@/shared/theme'
import { Icon } from '../Icon'
import { Touchable } from './Touchable'

const Container = styled(Touchable)`
  position: absolute;
  right: ${spacing.lg}px;
  width: ${sizes.floatingButton}px;
  height: ${sizes.floatingButton}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.pill}px;
  background-color: ${({ theme }) => theme.colors.primary};
`

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const bottom = useSafeAreaInsets().bottom + spacing.lg
  return (
    <Container aria-label={label} onPress={onPress} style={[shadows.floating, { bottom }]}>
      <Icon name='plus' size={26} color='onPrimary' />
    </Container>
  )
}
