import type { Doctor, DoctorClass } from '@/shared/database'
import { countDaysBetween } from '@/shared/lib'

const DAYS_PER_MONTH = 30
export const DEFAULT_CALL_TARGETS: Record<DoctorClass, number> = { A: 3, B: 2, C: 1 }

type Targeting = Pick<Doctor, 'class' | 'monthlyCallTarget'>
type CallHistory = Targeting & { lastCallDate: string | null }

export function getMonthlyCallTarget(doctor: Targeting): number {
  return doctor.monthlyCallTarget ?? DEFAULT_CALL_TARGETS[doctor.class]
}

/** Returns the days by which `date` exceeds the doctor's call interval, or Infinity if there is no call. */
export function getDaysOverdue(doctor: CallHistory, date: string): number {
  if (doctor.lastCallDate === null) {
    return Infinity
  }
  return countDaysBetween(doctor.lastCallDate, date) - DAYS_PER_MONTH / getMonthlyCallTarget(doctor)
}

export function isDoctorDue(doctor: CallHistory, date: string): boolean {
  return getDaysOverdue(doctor, date) > 0
}
