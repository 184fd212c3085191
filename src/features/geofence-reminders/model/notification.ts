import { i18n } from '@/shared/i18n'
import type { LocalNotification } from '@/shared/services'
import type { Reminder } from '../api/listReminders'

export function formatDoctorNames({ doctors }: Reminder): string {
  return doctors.map(doctor => doctor.name).join(', ')
}

/** A tap opens the first doctor in visiting order. */
export function buildNotification(reminder: Reminder): LocalNotification {
  const { geofence, doctors } = reminder
  return {
    id: `geofence-${geofence.id}`,
    title: i18n.t('geofences:notification.title', { count: doctors.length, label: geofence.label }),
    body: formatDoctorNames(reminder),
    url: `callora://doctors/${doctors[0]!.id}`,
  }
}
