import { useEffect, type ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled, ThemeProvider } from 'styled-components/native'
import { useDeviceServices } from '@/shared/services'
import { themes } from '@/shared/theme'
import { Column, Screen } from '@/shared/ui'

const Backdrop = styled(Screen)`
  overflow: hidden;
`

function SafeArea({ children }: { children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets()
  return (
    <Backdrop style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}>
      <Column flex={1}>{children}</Column>
    </Backdrop>
  )
}

/** The dark surface of the presenter. It keeps the screen on, and measures the safe area of its own screen. */
export function PresenterFrame({ children }: { children: ReactNode }) {
  const { display, views } = useDeviceServices()
  useEffect(() => display.acquireWakeLock(), [display])
  return (
    <views.SafeAreaProvider>
      <ThemeProvider theme={themes.dark}>
        <SafeArea>{children}</SafeArea>
      </ThemeProvider>
    </views.SafeAreaProvider>
  )
}
