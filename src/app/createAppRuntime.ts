import { SessionManager, type Session } from '@/entities/session'
import { ReminderMonitor } from '@/features/geofence-reminders'
import { startSyncTriggers, SyncRunner } from '@/features/sync'
import type { DeviceServices } from '@/shared/services'

/** The part of the app that runs without React. The entry point creates one per process. */
export interface AppRuntime {
  services: DeviceServices
  sessionManager: SessionManager
  getSyncRunner(session: Session): SyncRunner
  getReminderMonitor(session: Session): ReminderMonitor
  /** Restores the session if necessary and resolves after one sync. Does nothing when signed out. Never rejects. */
  runBackgroundSync(): Promise<void>
}

export function createAppRuntime(services: DeviceServices): AppRuntime {
  const sessionManager = new SessionManager(services)
  const syncRunners = new WeakMap<Session, SyncRunner>()
  const getSyncRunner = (session: Session) => syncRunners.get(session)!
  const reminderMonitors = new WeakMap<Session, ReminderMonitor>()
  const getReminderMonitor = (session: Session) => reminderMonitors.get(session)!

  sessionManager.store.subscribe(state => {
    if (state.status === 'signedIn') {
      const runner = new SyncRunner(state.session, services.network)
      syncRunners.set(state.session, runner)
      startSyncTriggers(runner, state.session, services)

      const monitor = new ReminderMonitor(state.session, services)
      reminderMonitors.set(state.session, monitor)
      void monitor.startMonitoring()
    }
  })

  async function runBackgroundSync(): Promise<void> {
    await sessionManager.restoreSession()
    const state = sessionManager.store.getState()
    if (state.status === 'signedIn') {
      await getSyncRunner(state.session).requestSync()
    }
  }

  return { services, sessionManager, getSyncRunner, getReminderMonitor, runBackgroundSync }
}
