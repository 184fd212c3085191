import { useSyncExternalStore, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ThemeProvider } from 'styled-components/native'
import { SessionManagerContext } from '@/entities/session'
import { i18n } from '@/shared/i18n'
import { ConnectionTypeProvider, DeviceServicesContext } from '@/shared/services'
import { themes } from '@/shared/theme'
import type { AppRuntime } from '../createAppRuntime'

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
  const { services, sessionManager } = runtime
  const { SafeAreaProvider } = services.views
  const colorScheme = useSyncExternalStore(
    services.display.addColorSchemeListener,
    services.display.getColorScheme,
  )
  return (
    <DeviceServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider theme={themes[colorScheme]}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <ConnectionTypeProvider>{children}</ConnectionTypeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </SessionManagerContext>
    </DeviceServicesContext>
  )
}
