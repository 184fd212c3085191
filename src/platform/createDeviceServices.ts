import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import type { DeviceServices } from '@/shared/services'
import { backgroundScheduler } from './backgroundScheduler'
import { hasMapsApiKey, readConfig } from './config'
import { databaseDriver } from './databaseDriver'
import { createDisplay } from './display'
import { filePicker } from './filePicker'
import { fileSystem } from './fileSystem'
import { lifecycle } from './lifecycle'
import { createLinks, type NativeLinks } from './links'
import { createLocationService } from './location'
import { createNetwork } from './network'
import { notifications } from './notifications'
import { createPermissions } from './permissions'
import { createSecureStorage } from './secureStorage'
import { sharing } from './sharing'
import { DatePicker } from './views/DatePicker'
import { MapView } from './views/MapView'
import { PdfView } from './views/PdfView'
import { VideoView } from './views/VideoView'
import { WebView } from './views/WebView'

/** Registers process-wide handlers, so the entry point calls it once. */
export function createDeviceServices(): DeviceServices & { links: NativeLinks } {
  const config = readConfig()
  const permissions = createPermissions()
  return {
    config,
    databaseDriver,
    secureStorage: createSecureStorage(),
    preferences: createAsyncStorage('preferences'),
    fileSystem,
    filePicker,
    sharing,
    location: createLocationService(permissions),
    permissions,
    network: createNetwork(config.apiUrl),
    notifications,
    links: createLinks(),
    backgroundScheduler,
    lifecycle,
    display: createDisplay(),
    views: {
      // The Google Maps SDK crashes the process if a map mounts without a key.
      MapView: hasMapsApiKey() ? MapView : null,
      VideoView,
      PdfView,
      WebView,
      DatePicker,
      SheetTextInput: BottomSheetTextInput,
      SafeAreaProvider,
    },
  }
}
