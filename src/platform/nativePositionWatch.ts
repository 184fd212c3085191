import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation'
import { Platform } from 'react-native'
import BackgroundTimer from 'react-native-background-timer'
import type { Position, PositionWatch } from '@/shared/services'

const HIGH_ACCURACY_INTERVAL_MS = 1000
const BALANCED_INTERVAL_MS = 30_000
const REGISTRATION_TIMEOUT_MS = 1000

interface NativeWatchRequest {
  accuracy: PositionWatch['accuracy']
  /** Requires the background permission. Without it, iOS would display a prompt. */
  allowsBackgroundUpdates: boolean
  onPosition(position: Position): void
  onError(): void
}

function getWatchOptions(accuracy: PositionWatch['accuracy']): GeolocationOptions {
  const isHigh = accuracy === 'high'
  return {
    // On Android, false selects city-level accuracy, so `balanced` saves power through its interval.
    enableHighAccuracy: isHigh || Platform.OS === 'android',
    interval: isHigh ? HIGH_ACCURACY_INTERVAL_MS : BALANCED_INTERVAL_MS,
    maximumAge: isHigh ? 0 : BALANCED_INTERVAL_MS,
    // With a filter, a stationary device would receive no fresh position after a cached one.
    distanceFilter: 0,
  }
}

/**
 * Starts the library's single watch and returns the function that stops it.
 * `getCurrentPosition` must not be used: it ends the watch on iOS, and concurrent calls crash on Android.
 */
export function startNativeWatch(request: NativeWatchRequest): () => Promise<void> {
  Geolocation.setRNConfiguration({
    locationProvider: 'playServices',
    // The iOS module drops `enableBackgroundLocationUpdates`. Only its request for `always` enables them.
    skipPermissionRequests: !(Platform.OS === 'ios' && request.allowsBackgroundUpdates),
    authorizationLevel: 'always',
  })
  let isRegistered = Platform.OS !== 'android'
  const watchId = Geolocation.watchPosition(
    ({ coords, timestamp }) => {
      isRegistered = true
      // Core Location marks invalid coordinates with a negative accuracy.
      if (coords.accuracy >= 0) {
        request.onPosition({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
        })
      }
    },
    request.onError,
    getWatchOptions(request.accuracy),
  )

  return async () => {
    // Android registers the watch asynchronously. Clearing it earlier would leave the GPS on.
    if (!isRegistered) {
      await new Promise<void>(resolve => BackgroundTimer.setTimeout(resolve, REGISTRATION_TIMEOUT_MS))
    }
    Geolocation.clearWatch(watchId)
  }
}
