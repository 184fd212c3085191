import { createContext, use } from 'react'
import type { FilePicker, FileSystem, Sharing } from './files'
import type { DatabaseDriver, KeyValueStorage } from './storage'
import type {
  BackgroundScheduler,
  Display,
  Lifecycle,
  Links,
  LocationService,
  Network,
  Notifications,
  Permissions,
} from './system'
import type { NativeViews } from './views'

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface DeviceServices {
  config: { apiUrl: string; appVersion: string }
  databaseDriver: DatabaseDriver
  secureStorage: KeyValueStorage
  preferences: KeyValueStorage
  fileSystem: FileSystem
  filePicker: FilePicker
  sharing: Sharing
  location: LocationService
  permissions: Permissions
  network: Network
  notifications: Notifications
  links: Links
  backgroundScheduler: BackgroundScheduler
  lifecycle: Lifecycle
  display: Display
  views: NativeViews
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null)

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext)
  if (!services) {
    throw new Error('useDeviceServices was called outside DeviceServicesContext')
  }
  return services
}
