import type { ComponentProps, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/shared/theme'
import { ReadableColumn } from './Screen'
import { Column } from './Stack'
import { useRefreshControl } from './useRefreshControl'

/** Returns the padding that lets scrolled content clear the home indicator or the floating button. */
export function useBottomClearance(hasFloatingButton = false): number {
  const insets = useSafeAreaInsets()
  return insets.bottom + (hasFloatingButton ? sizes.floatingButton + spacing.lg : 0)
}

interface ScrollContentProps {
  ref?: ComponentProps<typeof ScrollView>['ref']
  children: ReactNode
  /** Uses the full width on a tablet. */
  isWide?: boolean
  hasFloatingButton?: boolean
  onRefresh?: () => Promise<unknown>
}

export function ScrollContent({ ref, children, isWide, hasFloatingButton, onRefresh }: ScrollContentProps) {
  const paddingBottom = useBottomClearance(hasFloatingButton)
  const refreshControl = useRefreshControl(onRefresh)
  const Container = isWide ? Column : ReadableColumn
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps='handled'
      tabIndex={0}
      refreshControl={refreshControl}
    >
      <Container padding='lg' gap='md'>
        {children}
      </Container>
    </ScrollView>
  )
}
