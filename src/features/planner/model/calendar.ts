import moment from 'moment'
import { i18n } from '@/shared/i18n'
import { addDays, countDaysBetween, getDateRange, getToday, toDateString, type DateRange } from '@/shared/lib'

export type CalendarUnit = 'week' | 'month'

const DAYS_PER_WEEK = 7
const RELATIVE_DATE_KEYS = ['planner:dates.today', 'planner:dates.tomorrow'] as const

export function getCalendarRange(date: string, unit: CalendarUnit): DateRange {
  return getDateRange(date, unit === 'week' ? 'isoWeek' : 'month')
}

/** Returns the dates, Monday to Sunday, of each week that overlaps `range`. */
export function listWeeks(range: DateRange): string[][] {
  const weeks: string[][] = []
  let monday = getDateRange(range.startDate, 'isoWeek').startDate
  while (monday <= range.endDate) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index)))
    monday = addDays(monday, DAYS_PER_WEEK)
  }
  return weeks
}

export function shiftDate(date: string, offset: number, unit: CalendarUnit): string {
  return toDateString(moment(date).add(offset, unit))
}

/** "today", "tomorrow" or "Wed 13 Jan" with no-break spaces, for use inside a sentence. */
export function formatPlanDate(date: string): string {
  const key = RELATIVE_DATE_KEYS[countDaysBetween(getToday(), date)]
  return key ? i18n.t(key) : moment(date).format('ddd\u00a0D\u00a0MMM')
}
