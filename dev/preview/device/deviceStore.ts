import { persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'
import type {
  ColorScheme,
  ConnectionType,
  Coordinates,
  LocalNotification,
  PermissionName,
  PermissionStatus,
  Unsubscribe,
} from '@/shared/services'

export interface SimulatedPosition extends Coordinates {
  accuracyM: number
  /** Subtracted from the current time to give the timestamp of each reading. */
  ageMs: number
}

export interface SharedFile {
  name: string
  mimeType: string
  content: string
}

export type SettingsPage = 'app' | 'location'

export interface DeviceState {
  connectionType: ConnectionType
  /** Null while the receiver has no fix. */
  position: SimulatedPosition | null
  isLocationEnabled: boolean
  permissions: Record<PermissionName, PermissionStatus>
  /** `system` follows the browser's `prefers-color-scheme`. */
  colorScheme: ColorScheme | 'system'
  formFactor: 'phone' | 'tablet'
  isRotated: boolean
  /** False simulates a build without a Google Maps key, from the next launch. */
  hasMapsKey: boolean
  /** Null reports the browser's remaining quota. */
  freeBytes: number | null
  /** The link that the next launch receives. */
  launchUrl: string | null
  notifications: LocalNotification[]
}

export interface ProcessState {
  isInForeground: boolean
  isSplashVisible: boolean
  appColorScheme: ColorScheme | 'system'
  wakeLockCount: number
  /** A new object for each link, so that listeners also receive a repeated URL. */
  incomingLink: { url: string } | null
  lastNotification: LocalNotification | null
  permissionPrompt: PermissionName | null
  settingsPage: SettingsPage | null
  openedSettings: SettingsPage[]
  openedUrls: string[]
  sharedTexts: string[]
  sharedFiles: SharedFile[]
}

export const DEFAULT_POSITION: SimulatedPosition = { lat: 12.9784, lng: 77.6408, accuracyM: 10, ageMs: 0 }

/** The state that persists across reloads. */
export const deviceStore = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      connectionType: 'wifi',
      position: DEFAULT_POSITION,
      isLocationEnabled: true,
      permissions: { location: 'granted', backgroundLocation: 'granted', notifications: 'granted' },
      colorScheme: 'system',
      formFactor: 'phone',
      isRotated: false,
      hasMapsKey: true,
      freeBytes: null,
      launchUrl: null,
      notifications: [],
    }),
    { name: 'device' },
  ),
)

/** The state that a reload resets. */
export const processStore = createStore<ProcessState>(() => ({
  isInForeground: true,
  isSplashVisible: true,
  appColorScheme: 'system',
  wakeLockCount: 0,
  incomingLink: null,
  lastNotification: null,
  permissionPrompt: null,
  settingsPage: null,
  openedSettings: [],
  openedUrls: [],
  sharedTexts: [],
  sharedFiles: [],
}))

export function subscribeToField<State, Key extends keyof State>(
  store: { subscribe(listener: (state: State, previousState: State) => void): Unsubscribe },
  key: Key,
  listener: (value: State[Key]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key])
    }
  })
}
