import { TextInput } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { createStore } from 'zustand'
import type {
  ColorScheme,
  ConnectionType,
  DeviceServices,
  KeyValueStorage,
  PermissionName,
  PermissionStatus,
  Position,
} from '@/shared/services'
import { createMemoryDatabaseDriver } from './createMemoryDatabaseDriver'

export interface FakeDeviceState {
  connectionType: ConnectionType
  isInForeground: boolean
  colorScheme: ColorScheme
  position: Position | null
  /** An omitted permission is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>
  url: string | null
}

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>()
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value)
    },
    async removeItem(key) {
      items.delete(key)
    },
  }
}

const createAsyncMock = (result?: unknown) => jest.fn(async () => result)

/** The device starts offline. Change it with `deviceStore.setState`. Its commands are Jest mocks. */
export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}) {
  const deviceStore = createStore<FakeDeviceState>(() => ({
    connectionType: 'none',
    isInForeground: true,
    colorScheme: 'light',
    position: null,
    permissions: {},
    url: null,
    ...initialState,
  }))
  const { getState } = deviceStore
  const createSubscriber = key => listener =>
    deviceStore.subscribe((state, previousState) => state[key] !== previousState[key] && listener(state[key]))
  const checkPermission = async (name: PermissionName) => getState().permissions[name] ?? 'granted'

  const services: DeviceServices = {
    config: { apiUrl: 'http://callora.invalid', appVersion: '0.1.0' },
    databaseDriver: createMemoryDatabaseDriver(),
    secureStorage: createMemoryStorage(),
    preferences: createMemoryStorage(),
    fileSystem: {
      downloadFile: createAsyncMock({ statusCode: 404 }),
      getFileSize: createAsyncMock(0),
      computeSha256: createAsyncMock(''),
      extractZip: createAsyncMock(0),
      movePath: createAsyncMock(),
      deletePath: createAsyncMock(),
      listDirectory: createAsyncMock([]),
      getFreeBytes: createAsyncMock(1e10),
      getFileUri: path => `file:///content/${path}`,
    },
    filePicker: { pickDocument: createAsyncMock(null), pickMedia: createAsyncMock(null) },
    sharing: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    location: {
      watchPosition: jest.fn(({ onPosition }) => {
        const { position } = getState()
        queueMicrotask(() => position && onPosition(position))
        return createSubscriber('position')(onPosition)
      }),
    },
    permissions: {
      checkPermission,
      requestPermission: jest.fn(checkPermission),
      openSettings: createAsyncMock(),
    },
    network: {
      getConnectionType: async () => getState().connectionType,
      addConnectionListener: createSubscriber('connectionType'),
    },
    notifications: { displayNotification: createAsyncMock(), dismissNotifications: createAsyncMock() },
    links: {
      getInitialUrl: async () => getState().url,
      addUrlListener: createSubscriber('url'),
      openUrl: createAsyncMock(),
    },
    backgroundScheduler: { scheduleTask: jest.fn(() => jest.fn()) },
    lifecycle: {
      isInForeground: () => getState().isInForeground,
      addForegroundListener: createSubscriber('isInForeground'),
    },
    display: {
      getColorScheme: () => getState().colorScheme,
      setColorScheme: jest.fn(),
      addColorSchemeListener: createSubscriber('colorScheme'),
      acquireWakeLock: jest.fn(() => jest.fn()),
      hideSplashScreen: createAsyncMock(),
    },
    views: {
      MapView: 'MapView',
      VideoView: 'VideoView',
      PdfView: 'PdfView',
      WebView: 'WebView',
      DatePicker: 'DatePicker',
      SheetTextInput: TextInput,
      SafeAreaProvider,
    },
  }
  return { services, deviceStore }
}
