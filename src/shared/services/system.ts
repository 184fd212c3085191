export type Unsubscribe = () => void

export interface Coordinates {
  lat: number
  lng: number
}

export interface Position extends Coordinates {
  accuracyM: number
  /** Time of the measurement, in milliseconds since the epoch. */
  timestamp: number
}

export type LocationErrorCode = 'permission_denied' | 'location_disabled'

export interface PositionWatch {
  accuracy: 'high' | 'balanced'
  /** Keeps the watch running in the background. Android displays this text while it runs. */
  backgroundNotice?: { title: string; body: string }
  onPosition(position: Position): void
  onError(code: LocationErrorCode): void
}

export interface LocationService {
  /** Any number of watches may be active. A position may be cached, so check its `timestamp`. */
  watchPosition(watch: PositionWatch): Unsubscribe
}

export type PermissionName = 'location' | 'backgroundLocation' | 'notifications'

/** `requestable`: a request may display the system prompt. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied'

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  openSettings(page: 'app' | 'location'): Promise<void>
}

/** A metered Wi-Fi network is reported as `cellular`. */
export type ConnectionType = 'wifi' | 'cellular' | 'none'

export interface Network {
  getConnectionType(): Promise<ConnectionType>
  /** Calls `listener` after each change, and when the current connection becomes usable again. */
  addConnectionListener(listener: (connectionType: ConnectionType) => void): Unsubscribe
}

export interface LocalNotification {
  id: string
  title: string
  body: string
  /** A `callora://` link that `Links` reports when the user taps the notification. */
  url: string
}

export interface Notifications {
  displayNotification(notification: LocalNotification): Promise<void>
  dismissNotifications(): Promise<void>
}

/** Incoming links include those of tapped notifications. */
export interface Links {
  getInitialUrl(): Promise<string | null>
  addUrlListener(listener: (url: string) => void): Unsubscribe
  openUrl(url: string): Promise<void>
}

export interface BackgroundScheduler {
  /** Runs `task` about every `intervalMs` while the process lives, in the background too. */
  scheduleTask(task: () => Promise<void>, intervalMs: number): Unsubscribe
}

export interface Lifecycle {
  isInForeground(): boolean
  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe
}

export type ColorScheme = 'light' | 'dark'

export interface Display {
  getColorScheme(): ColorScheme
  /** Overrides the system's color scheme for this app. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void
  addColorSchemeListener(listener: () => void): Unsubscribe
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe
  hideSplashScreen(): Promise<void>
}
