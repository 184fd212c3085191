import { useEffect } from 'react'
import { useSessionManager, useSessionState } from '@/entities/session'
import { useDeviceServices } from '@/shared/services'
import { ErrorState, Screen } from '@/shared/ui'
import type { AppRuntime } from './createAppRuntime'
import { SignedInNavigator } from './navigation/SignedInNavigator'
import { SignedOutNavigator } from './navigation/SignedOutNavigator'
import { AppProviders } from './providers/AppProviders'
import { QueryProvider } from './providers/QueryProvider'
import { SessionProviders } from './providers/SessionProviders'

function SessionSwitch() {
  const { display } = useDeviceServices()
  const sessionManager = useSessionManager()
  const state = useSessionState()

  useEffect(() => {
    void sessionManager.restoreSession().then(display.hideSplashScreen)
  }, [sessionManager, display])

  switch (state.status) {
    case 'restoring':
      return <Screen />
    case 'restoreFailed':
      return (
        <Screen>
          <ErrorState error={state.error} onRetry={() => sessionManager.restoreSession()} />
        </Screen>
      )
    case 'signedOut':
      return (
        <QueryProvider>
          <SignedOutNavigator />
        </QueryProvider>
      )
    case 'signedIn':
      return (
        <SessionProviders key={state.session.userId} session={state.session}>
          <SignedInNavigator />
        </SessionProviders>
      )
  }
}

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <AppProviders runtime={runtime}>
      <SessionSwitch />
    </AppProviders>
  )
}
