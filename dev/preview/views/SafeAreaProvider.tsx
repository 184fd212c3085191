import type { ReactNode } from 'react'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { useScreenMetrics } from '../device/useScreenMetrics'

export function SafeAreaProvider({ children }: { children: ReactNode }) {
  const { frame, insets } = useScreenMetrics()
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}
