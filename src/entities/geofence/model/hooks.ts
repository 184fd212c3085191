import { useDatabaseQuery } from '@/shared/database'
import { findGeofence, listGeofences } from '../api/queries'

export function useGeofences() {
  return useDatabaseQuery(['geofences'], executor => listGeofences(executor))
}

export function useGeofence(geofenceId: string) {
  return useDatabaseQuery(['geofence', geofenceId], executor => findGeofence(executor, geofenceId))
}
