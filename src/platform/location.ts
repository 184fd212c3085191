import { Mutex } from 'async-mutex'
import { isLocationEnabled } from 'react-native-device-info'
import type { LocationErrorCode, LocationService, Permissions, PositionWatch } from '@/shared/services'
import { createForegroundService } from './foregroundService'
import { lifecycle } from './lifecycle'
import { startNativeWatch } from './nativePositionWatch'
import { requestPreciseLocation } from './permissions'

/** The library applies only its first watcher's options, so all subscribers share one native watch. */
export function createLocationService(permissions: Permissions): LocationService {
  const watches = new Set<PositionWatch>()
  const foregroundService = createForegroundService()
  const mutex = new Mutex()
  let stopNativeWatch: (() => Promise<void>) | undefined
  let isRestartQueued = false

  const listActiveWatches = () =>
    [...watches].filter(watch => lifecycle.isInForeground() || watch.backgroundNotice)

  /** The library's error codes do not distinguish disabled location from a temporary loss of signal. */
  async function findErrorCode(): Promise<LocationErrorCode | undefined> {
    if (!(await isLocationEnabled())) {
      return 'location_disabled'
    }
    return (await permissions.checkPermission('location')) === 'granted' ? undefined : 'permission_denied'
  }

  function reportError(errorCode: LocationErrorCode | undefined): void {
    if (errorCode) {
      listActiveWatches().forEach(watch => watch.onError(errorCode))
    }
  }

  async function restartNativeWatch(): Promise<void> {
    await stopNativeWatch?.()
    stopNativeWatch = undefined
    isRestartQueued = false

    // Without the permission, starting the watch or the service crashes on Android.
    const activeWatches = listActiveWatches()
    const errorCode = activeWatches.length > 0 ? await findErrorCode() : undefined
    if (errorCode || activeWatches.length === 0) {
      reportError(errorCode)
      return foregroundService.stopService()
    }

    const notice = activeWatches.find(watch => watch.backgroundNotice)?.backgroundNotice
    stopNativeWatch = startNativeWatch({
      accuracy: activeWatches.some(watch => watch.accuracy === 'high') ? 'high' : 'balanced',
      allowsBackgroundUpdates:
        notice !== undefined && (await permissions.checkPermission('backgroundLocation')) === 'granted',
      onPosition: position => listActiveWatches().forEach(watch => watch.onPosition(position)),
      onError: () => findErrorCode().then(reportError),
    })
    return notice ? foregroundService.startService(notice) : foregroundService.stopService()
  }

  function queueRestart(): void {
    if (!isRestartQueued) {
      isRestartQueued = true
      void mutex.runExclusive(restartNativeWatch)
    }
  }

  // A restart also applies changed permissions and resumes updates that iOS paused.
  lifecycle.addForegroundListener(queueRestart)

  return {
    watchPosition(watch) {
      if (watch.accuracy === 'high') {
        // This rejects without the location permission, which the restart reports.
        requestPreciseLocation().catch(() => undefined)
      }
      watches.add(watch)
      queueRestart()
      return () => {
        watches.delete(watch)
        queueRestart()
      }
    },
  }
}
