import { TextInput } from 'react-native'
import type { DeviceServices } from '@/shared/services'
import { version } from '../../../package.json'
import { API_PATH } from '../device/airplaneMode'
import { deviceStore } from '../device/deviceStore'
import { MapView } from '../map/MapView'
import { DatePicker } from '../views/DatePicker'
import { PdfView } from '../views/PdfView'
import { SafeAreaProvider } from '../views/SafeAreaProvider'
import { VideoView } from '../views/VideoView'
import { WebView } from '../views/WebView'
import { createDatabaseDriver } from './createDatabaseDriver'
import { createKeyValueStorage } from './createKeyValueStorage'
import { display } from './display'
import { filePicker } from './filePicker'
import { fileSystem } from './fileSystem'
import { locationService } from './locationService'
import { permissions } from './permissions'
import { sharing } from './sharing'
import { backgroundScheduler, createLinks, lifecycle, network, notifications } from './system'

export function createPreviewServices(): DeviceServices {
  return {
    config: { apiUrl: location.origin + API_PATH, appVersion: version },
    databaseDriver: createDatabaseDriver(),
    secureStorage: createKeyValueStorage('secureStorage'),
    preferences: createKeyValueStorage('preferences'),
    fileSystem,
    filePicker,
    sharing,
    location: locationService,
    permissions,
    network,
    notifications,
    links: createLinks(),
    backgroundScheduler,
    lifecycle,
    display,
    views: {
      MapView: deviceStore.getState().hasMapsKey ? MapView : null,
      VideoView,
      PdfView,
      WebView,
      DatePicker,
      SheetTextInput: TextInput,
      SafeAreaProvider,
    },
  }
}
