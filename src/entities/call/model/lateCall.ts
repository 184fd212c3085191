import { addDays, getToday } from '@/shared/lib'

const MAX_DAYS_LATE = 7

export function getEarliestLateCallDate(): string {
  return addDays(getToday(), -MAX_DAYS_LATE)
}
