import { getDaysOverdue } from '@/entities/doctor'
import type { PlannableDoctor } from '../api/listPlannableDoctors'

export interface DueDoctor extends PlannableDoctor {
  /** Infinity if the doctor has neither a call nor a pending plan. */
  daysOverdue: number
}

function compareUrgency(left: DueDoctor, right: DueDoctor): number {
  if (left.class !== right.class) {
    return left.class < right.class ? -1 : 1
  }
  return left.daysOverdue === right.daysOverdue ? 0 : right.daysOverdue - left.daysOverdue
}

/**
 * Returns the doctors owned by `repId` that are due on `date`, sorted by class and then by days overdue.
 * A pending plan counts as a call on its date, so consecutive days do not propose the same doctors.
 */
export function selectDueDoctors(doctors: PlannableDoctor[], repId: string, date: string): DueDoctor[] {
  return doctors
    .filter(doctor => doctor.ownerId === repId)
    .map(doctor => {
      const lastCallDate = doctor.pendingDates.at(-1) ?? doctor.lastCallDate
      return { ...doctor, daysOverdue: getDaysOverdue({ ...doctor, lastCallDate }, date) }
    })
    .filter(doctor => doctor.daysOverdue > 0)
    .sort(compareUrgency)
}
