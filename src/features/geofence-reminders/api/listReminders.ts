import { getTableName } from 'drizzle-orm'
import { listPendingPlans, type PlannedDoctor } from '@/entities/call-plan'
import { isInsideCircle, listGeofences, type GeofenceSummary } from '@/entities/geofence'
import { callPlans, calls, doctors, geofences, isDraftCall, type Executor } from '@/shared/database'
import { hasCoordinates } from '@/shared/lib'

export interface Reminder {
  geofence: GeofenceSummary
  /** In visiting order. Never empty. */
  doctors: PlannedDoctor[]
}

/** The tables whose changes can alter which reminders exist. */
export const REMINDER_TABLE_NAMES = [callPlans, calls, doctors, geofences].map(table => getTableName(table))

/** Returns a reminder for each geofence that contains a pending plan of `date` whose call has not started. */
export async function listReminders(executor: Executor, repId: string, date: string): Promise<Reminder[]> {
  const openCall = await executor.select({ doctorId: calls.doctorId }).from(calls).where(isDraftCall).get()
  const plannedDoctors = (await listPendingPlans(executor, repId, date))
    .filter(plan => plan.doctorId !== openCall?.doctorId)
    .map(plan => plan.doctor)
    .filter(hasCoordinates)
  return (await listGeofences(executor))
    .map(geofence => ({
      geofence,
      doctors: plannedDoctors.filter(doctor => isInsideCircle(doctor, geofence)),
    }))
    .filter(reminder => reminder.doctors.length > 0)
}
