import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { radius, shadows, spacing } from '@/shared/theme'
import { Icon } from '../Icon'
import { Row } from '../layout/Stack'
import { Text } from '../Text'
import { useToastStore } from './toastStore'

const SUCCESS_DURATION_MS = 3000
const ERROR_DURATION_MS = 6000
const FOOTER_CLEARANCE = 84

const Anchor = styled(KeyboardStickyView)`
  position: absolute;
  left: ${spacing.lg}px;
  right: ${spacing.lg}px;
  align-items: center;
  pointer-events: none;
`

const Container = styled(Row)`
  max-width: 100%;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.text};
`

const clearToast = () => useToastStore.setState({ toast: null })

export function ToastHost() {
  const toast = useToastStore(state => state.toast)
  const isAtTop = useToastStore(state => state.openSheetCount > 0)
  const insets = useSafeAreaInsets()

  useEffect(() => clearToast, [])
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message)
      const timeout = setTimeout(clearToast, toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS)
      return () => clearTimeout(timeout)
    }
  }, [toast])

  return (
    toast && (
      <Anchor
        enabled={!isAtTop}
        style={isAtTop ? { top: insets.top + spacing.lg } : { bottom: insets.bottom + FOOTER_CLEARANCE }}
      >
        <Container accessible role='alert' gap='sm' paddingX='lg' paddingY='md' style={shadows.floating}>
          <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} size={18} color='background' />
          <Text variant='label' color='background'>
            {toast.message}
          </Text>
        </Container>
      </Anchor>
    )
  )
}
