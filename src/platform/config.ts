import { Platform } from 'react-native'
import Config from 'react-native-config'
import { getVersion } from 'react-native-device-info'
import type { DeviceServices } from '@/shared/services'

export function readConfig(): DeviceServices['config'] {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set: copy .env.example to .env and rebuild the native app')
  }
  return { apiUrl: Config.API_URL.replace(/\/+$/, ''), appVersion: getVersion() }
}

export function hasMapsApiKey(): boolean {
  return Boolean(Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_API_KEY : Config.GOOGLE_MAPS_ANDROID_API_KEY)
}
