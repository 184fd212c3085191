import { Mutex } from 'async-mutex'
import { Linking, Platform } from 'react-native'
import * as NativePermissions from 'react-native-permissions'
import type { PermissionName, Permissions, PermissionStatus } from '@/shared/services'

type NativeStatus = NativePermissions.PermissionStatus

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'ConfirmLocation'

function listNativePermissions(name: 'location' | 'backgroundLocation'): NativePermissions.Permission[] {
  const { ANDROID, IOS } = NativePermissions.PERMISSIONS
  if (Platform.OS !== 'android') {
    return [name === 'location' ? IOS.LOCATION_WHEN_IN_USE : IOS.LOCATION_ALWAYS]
  }
  // Before API level 29, the foreground permission also covers the background.
  return name === 'backgroundLocation' && Platform.Version >= 29
    ? [ANDROID.ACCESS_BACKGROUND_LOCATION]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
}

/**
 * Android's approximate location is not a grant. It is accurate to kilometers and updated every ten minutes,
 * so no feature could use it. A further request offers the upgrade to precise location.
 */
function toPermissionStatus(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.every(status => status === 'granted' || status === 'limited')) {
    return 'granted'
  }
  return statuses.includes('denied') ? 'requestable' : 'denied'
}

async function checkNativeStatus(name: PermissionName): Promise<PermissionStatus> {
  return toPermissionStatus(
    name === 'notifications'
      ? [(await NativePermissions.checkNotifications()).status]
      : Object.values(await NativePermissions.checkMultiple(listNativePermissions(name))),
  )
}

async function requestNativeStatus(name: PermissionName): Promise<PermissionStatus> {
  // Both systems offer background access only after foreground access was granted.
  const prerequisiteStatus = name === 'backgroundLocation' ? await requestNativeStatus('location') : 'granted'
  if (prerequisiteStatus !== 'granted') {
    return prerequisiteStatus
  }
  // On Android, even a request without a prompt can move the app to the background.
  if ((await checkNativeStatus(name)) === 'granted') {
    return 'granted'
  }
  if (name === 'notifications') {
    return toPermissionStatus([(await NativePermissions.requestNotifications(['alert', 'sound'])).status])
  }
  return toPermissionStatus(
    Object.values(await NativePermissions.requestMultiple(listNativePermissions(name))),
  )
}

/** Rejects without the location permission. */
async function hasReducedAccuracy(): Promise<boolean> {
  return Platform.OS === 'ios' && (await NativePermissions.checkLocationAccuracy()) === 'reduced'
}

/** On iOS, asks a user who granted approximate location for temporary full accuracy. */
export async function requestPreciseLocation(): Promise<void> {
  if (await hasReducedAccuracy()) {
    await NativePermissions.requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY })
  }
}

export function createPermissions(): Permissions {
  // Android displays one prompt at a time and cancels a concurrent request.
  const requestMutex = new Mutex()
  // Android reports a permanent denial only as the result of a request, never of a check.
  const lastRequestResults = new Map<PermissionName, PermissionStatus>()

  return {
    async checkPermission(name) {
      const status = await checkNativeStatus(name)
      // iOS grants full accuracy temporarily to the visible app, but only the settings grant it for reminders.
      if (name === 'backgroundLocation' && status === 'granted' && (await hasReducedAccuracy())) {
        return 'denied'
      }
      const isBlocked = Platform.OS === 'android' && lastRequestResults.get(name) === 'denied'
      return status === 'requestable' && isBlocked ? 'denied' : status
    },
    async requestPermission(name) {
      const status = await requestMutex.runExclusive(() => requestNativeStatus(name))
      lastRequestResults.set(name, status)
      return status
    },
    // iOS has no public link to the Location Services page.
    openSettings: page =>
      page === 'location' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : NativePermissions.openSettings('application'),
  }
}
