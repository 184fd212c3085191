import { notifyManager } from '@tanstack/react-query'
import { act, configure, renderAsync } from '@testing-library/react-native'
import { createAppRuntime } from '@/app'
import { MainStack } from '@/app/navigation/MainStack'
import { NavigationRoot } from '@/app/navigation/NavigationRoot'
import { PendingLinkProvider } from '@/app/navigation/PendingLinkProvider'
import { AppProviders } from '@/app/providers/AppProviders'
import { SessionProviders } from '@/app/providers/SessionProviders'
import { openSession } from '@/entities/session/model/openSession'
import { ReminderMonitor } from '@/features/geofence-reminders'
import { SyncRunner } from '@/features/sync'
import { createFakeDevice } from './createFakeDevice'
import { getUserDefaults, USER_ID } from './database'
import { ignoreLibraryWarnings } from './ignoreLibraryWarnings'

ignoreLibraryWarnings()
// With more workers than cores, a screen can take longer to load than the default of one second.
configure({ asyncUtilTimeout: 3000 })

// A query result arrives from SQLite between the steps of a test.
notifyManager.setNotifyFunction(notify => act(notify))

/** Opens a session on an offline fake device. Insert rows into `database`, then call `renderScreen`. */
export async function createTestApp({ user = {}, device = {} } = {}) {
  const { services, deviceStore } = createFakeDevice(device)
  const runtime = createAppRuntime(services)
  const session = await openSession(services, {
    credentials: { userId: USER_ID, accessToken: 'access', refreshToken: 'refresh' },
    profile: { id: USER_ID, ...getUserDefaults(), ...user },
    onSessionEnd: jest.fn(),
  })
  // Tests supply responses with jest.spyOn(session.api.http, 'get').
  session.api.http.defaults.adapter = ({ url }) => Promise.reject(new Error(`Unexpected request to ${url}`))
  // The runner has no triggers, so it runs only when a test or a screen requests it.
  const syncRunner = new SyncRunner(session, services.network)
  const reminderMonitor = new ReminderMonitor(session, services)

  /** Displays the stack screen `name`. For a tab, pass `'Tabs', { screen: 'Doctors' }`. */
  function renderScreen(name, params?) {
    const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }]
    return renderAsync(
      <AppProviders runtime={runtime}>
        <SessionProviders session={session} syncRunner={syncRunner} reminderMonitor={reminderMonitor}>
          <NavigationRoot initialState={{ routes }}>
            <PendingLinkProvider>
              <MainStack />
            </PendingLinkProvider>
          </NavigationRoot>
        </SessionProviders>
      </AppProviders>,
    )
  }

  return { services, deviceStore, session, database: session.database, renderScreen }
}
