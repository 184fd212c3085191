import { setPlatform } from '@test/native'
import Config from 'react-native-config'
import { createDeviceServices } from './createDeviceServices'
import { MapView } from './views/MapView'

const defaultSettings = { ...Config }

afterEach(() => Object.assign(Config, defaultSettings))

test('has no default server address', () => {
  Config.API_URL = undefined

  expect(createDeviceServices).toThrow('API_URL is not set')
})

test('removes a trailing slash from the server address', () => {
  Config.API_URL = 'https://callora.invalid/api/'

  expect(createDeviceServices().config.apiUrl).toBe('https://callora.invalid/api')
})

test('provides the map with a key for the platform', () => {
  Config.GOOGLE_MAPS_IOS_API_KEY = 'key'

  expect(createDeviceServices().views.MapView).toBe(MapView)
})

test('provides no map without a key for the platform', () => {
  setPlatform('android')
  Config.GOOGLE_MAPS_IOS_API_KEY = 'key'

  expect(createDeviceServices().views.MapView).toBeNull()
})
