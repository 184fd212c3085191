// Replaces each library that src/platform wraps. Import this module before the code under test.
import { AppState, Platform } from 'react-native'

jest.mock('@dr.pogodin/react-native-fs', () => require('./storageMocks').fileSystemMock)
jest.mock('@op-engineering/op-sqlite', () => require('./storageMocks').sqliteMock)
jest.mock('react-native-keychain', () => require('./storageMocks').keychainMock)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
)
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  cancelDisplayedNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}))
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}))
jest.mock('@react-native-community/netinfo', () => {
  const getState = async () => ({ type: 'wifi', details: { isConnectionExpensive: false } })
  return {
    configure: jest.fn(),
    fetch: jest.fn(getState),
    refresh: jest.fn(getState),
    addEventListener: jest.fn(() => jest.fn()),
  }
})
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}))
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))
jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}))
jest.mock('react-native-background-timer', () => ({
  setTimeout: jest.fn(callback => callback()),
  setInterval: jest.fn(() => 1),
  clearInterval: jest.fn(),
}))
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }))
jest.mock('react-native-config', () => ({
  API_URL: 'https://callora.invalid',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  GOOGLE_MAPS_IOS_API_KEY: '',
}))
jest.mock('react-native-device-info', () => ({
  getVersion: () => '0.1.0',
  isLocationEnabled: jest.fn(async () => true),
}))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('react-native-zip-archive', () => ({ listContents: jest.fn(async () => []), unzip: jest.fn() }))

jest.mock('@react-native-community/datetimepicker', () => ({
  ...require('./createViewMock').createViewMock('DateTimePicker'),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))
jest.mock('react-native-maps', () => ({
  ...require('./createViewMock').createViewMock('MapView', ['animateToRegion']),
  Marker: require('./createViewMock').createViewMock('Marker').default,
  Circle: require('./createViewMock').createViewMock('Circle').default,
  PROVIDER_GOOGLE: 'google',
}))
jest.mock('react-native-pdf', () => require('./createViewMock').createViewMock('Pdf'))
jest.mock('react-native-video', () => require('./createViewMock').createViewMock('Video', ['seek']))
jest.mock('react-native-webview', () =>
  require('./createViewMock').createViewMock('WebView', ['injectJavaScript']),
)

const appStateListeners = new Set()

export function setAppState(state) {
  AppState.currentState = state
  appStateListeners.forEach(listener => listener(state))
}

export function setPlatform(name, version = 37) {
  Platform.OS = name
  Object.defineProperty(Platform, 'Version', { value: version, configurable: true })
}

export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate)
}

beforeEach(() => {
  jest.clearAllMocks()
  require('./storageMocks').clearDeviceStorage()
  appStateListeners.clear()
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
  setAppState('active')
  setPlatform('ios')
})
