import { useEffect } from 'react'
import { useSessionManager, useSessionState } from '@/entities/session'
import { restoreAppearance } from '@/features/settings'
import { useHasMasterData } from '@/features/sync'
import { SessionRecoveryScreen } from '@/screens/SessionRecovery'
import { useDeviceServices } from '@/shared/services'
import { QueryView, Screen } from '@/shared/ui'
import type { AppRuntime } from './createAppRuntime'
import { ErrorBoundary } from './ErrorBoundary'
import { FirstSyncNavigator } from './navigation/FirstSyncNavigator'
import { NavigationRoot } from './navigation/NavigationRoot'
import { PendingLinkProvider } from './navigation/PendingLinkProvider'
import { SignedInNavigator } from './navigation/SignedInNavigator'
import { SignedOutNavigator } from './navigation/SignedOutNavigator'
import { AppProviders } from './providers/AppProviders'
import { QueryProvider } from './providers/QueryProvider'
import { SessionProviders } from './providers/SessionProviders'

/** Opens the app once master data is on the device. The call history continues to load behind it. */
function FirstSyncGate() {
  const query = useHasMasterData()
  return (
    <Screen>
      <QueryView query={query} skeleton={null}>
        {hasMasterData => (hasMasterData ? <SignedInNavigator /> : <FirstSyncNavigator />)}
      </QueryView>
    </Screen>
  )
}

function SessionSwitch({ runtime }: { runtime: AppRuntime }) {
  const services = useDeviceServices()
  const sessionManager = useSessionManager()
  const state = useSessionState()

  useEffect(() => {
    void restoreAppearance(services)
      .then(() => sessionManager.restoreSession())
      .then(services.display.hideSplashScreen)
  }, [sessionManager, services])

  switch (state.status) {
    case 'restoring':
      return <Screen />
    case 'restoreFailed':
      return (
        <NavigationRoot>
          <SessionRecoveryScreen canErase={state.userId !== undefined} />
        </NavigationRoot>
      )
    case 'signedOut':
      return (
        <QueryProvider>
          <SignedOutNavigator />
        </QueryProvider>
      )
    case 'signedIn':
      return (
        <SessionProviders
          key={state.session.userId}
          session={state.session}
          syncRunner={runtime.getSyncRunner(state.session)}
          reminderMonitor={runtime.getReminderMonitor(state.session)}
        >
          <FirstSyncGate />
        </SessionProviders>
      )
  }
}

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <AppProviders runtime={runtime}>
      <PendingLinkProvider>
        <ErrorBoundary>
          <SessionSwitch runtime={runtime} />
        </ErrorBoundary>
      </PendingLinkProvider>
    </AppProviders>
  )
}
