import { getDateRange, getToday } from '@/shared/lib'
import { USER_ID } from './database'

/** Returns the scope of the month that contains `date`. */
export function createMonthScope({ date = getToday(), repIds = [USER_ID] } = {}) {
  return { range: getDateRange(date, 'month'), repIds, personLabel: 'Asha Verma' }
}
