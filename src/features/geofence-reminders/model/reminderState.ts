import { isInsideCircle } from '@/entities/geofence'
import { isFreshPosition } from '@/shared/location'
import type { Circle } from '@/shared/map'
import type { PermissionName, PermissionStatus, Position } from '@/shared/services'
import type { Reminder } from '../api/listReminders'
import type { ReminderPreferences } from '../api/reminderPreferences'

const MAX_ACCURACY_M = 200

/** In the order of their requests: both systems offer background location only after foreground location. */
export const REQUIRED_PERMISSIONS: PermissionName[] = ['location', 'backgroundLocation', 'notifications']

export interface ReminderState {
  date: string
  /** The reminders of `date`, including the delivered ones. */
  reminders: Reminder[]
  preferences: ReminderPreferences
  permissions: Record<PermissionName, PermissionStatus>
}

export function findMissingPermission({ permissions }: ReminderState): PermissionName | undefined {
  return REQUIRED_PERMISSIONS.find(name => permissions[name] !== 'granted')
}

export function listDeliveredGeofenceIds({ date, preferences: { deliveries } }: ReminderState): string[] {
  return deliveries?.date === date ? deliveries.geofenceIds : []
}

export function listUndeliveredReminders(state: ReminderState): Reminder[] {
  const deliveredIds = listDeliveredGeofenceIds(state)
  return state.reminders.filter(({ geofence }) => !deliveredIds.includes(geofence.id))
}

export function shouldWatchPosition(state: ReminderState): boolean {
  return (
    state.preferences.isEnabled && !findMissingPermission(state) && listUndeliveredReminders(state).length > 0
  )
}

/** A stale position, or one that is too coarse for `geofence`, never counts as an entry. */
export function isGeofenceEntry(position: Position, geofence: Circle): boolean {
  return (
    isFreshPosition(position) &&
    position.accuracyM <= Math.min(MAX_ACCURACY_M, geofence.radiusM) &&
    isInsideCircle(position, geofence)
  )
}
