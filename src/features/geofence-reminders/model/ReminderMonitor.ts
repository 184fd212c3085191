import { Mutex } from 'async-mutex'
import { createStore } from 'zustand'
import type { Session } from '@/entities/session'
import { i18n } from '@/shared/i18n'
import { getToday } from '@/shared/lib'
import type { DeviceServices, LocationErrorCode, Position, Unsubscribe } from '@/shared/services'
import { listReminders, REMINDER_TABLE_NAMES, type Reminder } from '../api/listReminders'
import { loadPreferences, savePreferences, type ReminderPreferences } from '../api/reminderPreferences'
import { buildNotification } from './notification'
import {
  isGeofenceEntry,
  listDeliveredGeofenceIds,
  listUndeliveredReminders,
  REQUIRED_PERMISSIONS,
  shouldWatchPosition,
  type ReminderState,
} from './reminderState'

const DATE_CHECK_INTERVAL_MS = 5 * 60_000

export interface MonitorSnapshot {
  /** Null until the first load succeeds. */
  state: ReminderState | null
  /** Known only while the position is watched. */
  isLocationDisabled: boolean
  /** The failure of the last task. The next trigger retries. */
  error: unknown
}

/** Displays one reminder per geofence and date. It does not use React, so it also runs in the background. */
export class ReminderMonitor {
  readonly store = createStore<MonitorSnapshot>(() => ({
    state: null,
    isLocationDisabled: false,
    error: null,
  }))
  private readonly session: Session
  private readonly services: DeviceServices
  private readonly mutex = new Mutex()
  private stopWatch: Unsubscribe | undefined

  constructor(session: Session, services: DeviceServices) {
    this.session = session
    this.services = services
  }

  /** Follows plans, geofences, permissions and the date until the session closes. Never rejects. */
  startMonitoring(): Promise<void> {
    const { database, signal } = this.session
    const { backgroundScheduler, lifecycle } = this.services
    const subscriptions = [
      database.addChangeListener(changedTables => {
        if (REMINDER_TABLE_NAMES.some(name => changedTables.has(name))) {
          void this.refreshState()
        }
      }),
      lifecycle.addForegroundListener(isInForeground => {
        if (isInForeground) {
          // On each return to the foreground, the watch reports its error again if it still applies.
          this.store.setState({ isLocationDisabled: false })
          void this.refreshState()
        }
      }),
      backgroundScheduler.scheduleTask(
        () => this.runTask(() => this.getCurrentState()),
        DATE_CHECK_INTERVAL_MS,
      ),
    ]
    signal.addEventListener('abort', () => {
      subscriptions.forEach(unsubscribe => unsubscribe())
      this.setWatching(false)
      // A reminder names the user's doctors, which the next user must not see.
      void this.runTask(() => this.services.notifications.dismissNotifications())
    })
    return this.refreshState()
  }

  refreshState(): Promise<void> {
    return this.runTask(() => this.loadState())
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    return this.mutex.runExclusive(() => this.updatePreferences({ isEnabled }))
  }

  /** Prompts for each missing permission, and stops at the first refusal. */
  async requestPermissions(): Promise<void> {
    for (const name of REQUIRED_PERMISSIONS) {
      if ((await this.services.permissions.requestPermission(name)) !== 'granted') {
        break
      }
    }
    await this.refreshState()
  }

  private runTask(task: () => Promise<unknown>): Promise<void> {
    return this.mutex.runExclusive(task).then(
      () => this.store.setState({ error: null }),
      error => this.store.setState({ error }),
    )
  }

  private async loadState(): Promise<ReminderState> {
    const { database, userId } = this.session
    const { permissions, preferences } = this.services
    const date = getToday()
    const state: ReminderState = {
      date,
      reminders: await listReminders(database.reader, userId, date),
      preferences: this.store.getState().state?.preferences ?? (await loadPreferences(preferences, userId)),
      permissions: {
        location: await permissions.checkPermission('location'),
        backgroundLocation: await permissions.checkPermission('backgroundLocation'),
        notifications: await permissions.checkPermission('notifications'),
      },
    }
    this.applyState(state)
    return state
  }

  /** Loads the state again if the date has changed. */
  private async getCurrentState(): Promise<ReminderState> {
    const { state } = this.store.getState()
    return state?.date === getToday() ? state : this.loadState()
  }

  private applyState(state: ReminderState): void {
    this.store.setState({ state })
    this.setWatching(shouldWatchPosition(state) && !this.session.signal.aborted)
  }

  /** Applies `changes` in memory first, so that a failed write cannot repeat a reminder. */
  private async updatePreferences(changes: Partial<ReminderPreferences>): Promise<void> {
    const state = await this.getCurrentState()
    const preferences = { ...state.preferences, ...changes }
    this.applyState({ ...state, preferences })
    await savePreferences(this.services.preferences, this.session.userId, preferences)
  }

  private setWatching(isWatching: boolean): void {
    if (isWatching) {
      this.stopWatch ??= this.services.location.watchPosition({
        accuracy: 'balanced',
        backgroundNotice: {
          title: i18n.t('geofences:backgroundNotice.title'),
          body: i18n.t('geofences:backgroundNotice.body'),
        },
        onPosition: position => this.runTask(() => this.handlePosition(position)),
        onError: code => this.handleLocationError(code),
      })
    } else {
      this.stopWatch?.()
      this.stopWatch = undefined
      this.store.setState({ isLocationDisabled: false })
    }
  }

  private handleLocationError(code: LocationErrorCode): void {
    this.store.setState({ isLocationDisabled: code === 'location_disabled' })
    void this.refreshState()
  }

  private async handlePosition(position: Position): Promise<void> {
    this.store.setState({ isLocationDisabled: false })
    for (const reminder of listUndeliveredReminders(await this.getCurrentState())) {
      // The watch may have stopped while this position was queued.
      if (this.stopWatch && isGeofenceEntry(position, reminder.geofence)) {
        await this.deliverReminder(reminder)
      }
    }
  }

  private async deliverReminder(reminder: Reminder): Promise<void> {
    const state = await this.getCurrentState()
    await this.services.notifications.displayNotification(buildNotification(reminder))
    const geofenceIds = [...listDeliveredGeofenceIds(state), reminder.geofence.id]
    await this.updatePreferences({ deliveries: { date: state.date, geofenceIds } })
  }
}
