import type { LocationService, PositionWatch } from '@/shared/services'
import { deviceStore, processStore, subscribeToField } from '../device/deviceStore'

function deliverReading(watch: PositionWatch): void {
  const { permissions, isLocationEnabled, position } = deviceStore.getState()
  const runsInBackground = watch.backgroundNotice && permissions.backgroundLocation === 'granted'
  if (!processStore.getState().isInForeground && !runsInBackground) {
    return
  }
  if (permissions.location !== 'granted') {
    watch.onError('permission_denied')
  } else if (!isLocationEnabled) {
    watch.onError('location_disabled')
  } else if (position) {
    const { ageMs, ...reading } = position
    watch.onPosition({ ...reading, timestamp: Date.now() - ageMs })
  }
}

export const locationService: LocationService = {
  watchPosition(watch) {
    let isActive = true
    const scheduleReading = () => queueMicrotask(() => isActive && deliverReading(watch))
    const subscriptions = [
      subscribeToField(deviceStore, 'position', scheduleReading),
      subscribeToField(deviceStore, 'permissions', scheduleReading),
      subscribeToField(deviceStore, 'isLocationEnabled', scheduleReading),
      subscribeToField(processStore, 'isInForeground', scheduleReading),
    ]
    scheduleReading()
    return () => {
      isActive = false
      subscriptions.forEach(unsubscribe => unsubscribe())
    }
  },
}
