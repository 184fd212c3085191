import type { KeyValueStorage } from '@/shared/services'

/** Stored outside the database, so that the user's choice outlives a sign-out. */
export interface ReminderPreferences {
  isEnabled: boolean
  /** The geofences whose reminders were displayed on the most recent date that had any. */
  deliveries: { date: string; geofenceIds: string[] } | null
}

const getStorageKey = (userId: string) => `geofenceReminders.${userId}`

export async function loadPreferences(
  storage: KeyValueStorage,
  userId: string,
): Promise<ReminderPreferences> {
  const json = await storage.getItem(getStorageKey(userId))
  return json === null ? { isEnabled: true, deliveries: null } : JSON.parse(json)
}

export function savePreferences(
  storage: KeyValueStorage,
  userId: string,
  preferences: ReminderPreferences,
): Promise<void> {
  return storage.setItem(getStorageKey(userId), JSON.stringify(preferences))
}
