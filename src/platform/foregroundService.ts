import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native'
import { Platform } from 'react-native'
import type { PositionWatch } from '@/shared/services'
import { lifecycle } from './lifecycle'
import { createAndroidOptions } from './notifications'

interface ForegroundService {
  startService(notice: NonNullable<PositionWatch['backgroundNotice']>): Promise<void>
  stopService(): Promise<void>
}

/** Keeps the Android process and its location updates running in the background. Does nothing on iOS. */
export function createForegroundService(): ForegroundService {
  let isRunning = false
  let finishTask: (() => void) | undefined
  notifee.registerForegroundService(() => new Promise(resolve => (finishTask = resolve)))

  return {
    async startService(notice) {
      if (Platform.OS !== 'android') {
        return
      }
      const androidOptions = await createAndroidOptions('backgroundLocation', AndroidImportance.LOW)
      // Android 12 and later refuse to start a foreground service from the background.
      if (!lifecycle.isInForeground()) {
        return
      }
      await notifee.displayNotification({
        id: 'backgroundLocation',
        ...notice,
        android: {
          ...androidOptions,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
        },
      })
      isRunning = true
    },

    async stopService() {
      if (isRunning) {
        isRunning = false
        finishTask?.()
        await notifee.stopForegroundService()
      }
    },
  }
}
