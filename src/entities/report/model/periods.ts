import moment from 'moment'
import { formatDate, formatDay, i18n } from '@/shared/i18n'
import { addDays, countDaysBetween, getDateRange, toDateString, type DateRange } from '@/shared/lib'

const CALENDAR_UNITS = ['day', 'isoWeek', 'month', 'quarter'] as const

const DAYS_PER_WEEK = 7
const MAX_DAYS_IN_WEEKLY_BUCKETS = 42
const MAX_DAYS_IN_MONTHLY_BUCKETS = 366

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.startDate === right.startDate && left.endDate === right.endDate
}

export function filterByRange<Row extends { date: string }>(rows: Row[], range: DateRange): Row[] {
  return rows.filter(({ date }) => date >= range.startDate && date <= range.endDate)
}

/** Returns undefined for a custom range. */
function findCalendarUnit(range: DateRange) {
  return CALENDAR_UNITS.find(unit => isSameRange(range, getDateRange(range.startDate, unit)))
}

const countDays = (range: DateRange) => countDaysBetween(range.startDate, range.endDate) + 1

/** Moves `range` by `offset` calendar months or quarters if it is one, and by its own length otherwise. */
export function shiftPeriod(range: DateRange, offset: number): DateRange {
  const unit = findCalendarUnit(range)
  if (unit === 'month' || unit === 'quarter') {
    return getDateRange(toDateString(moment(range.startDate).add(offset, unit)), unit)
  }
  const dayOffset = offset * countDays(range)
  return { startDate: addDays(range.startDate, dayOffset), endDate: addDays(range.endDate, dayOffset) }
}

export function getPresetRanges(today: string) {
  const week = getDateRange(today, 'isoWeek')
  const month = getDateRange(today, 'month')
  return {
    day: getDateRange(today, 'day'),
    week,
    previousWeek: shiftPeriod(week, -1),
    month,
    previousMonth: shiftPeriod(month, -1),
    quarter: getDateRange(today, 'quarter'),
  }
}

/** "4 Jan", "4 Jan – 10 Jan", "January 2027" or "Jan – Mar 2027". */
export function formatPeriod(range: DateRange): string {
  const { startDate, endDate } = range
  switch (findCalendarUnit(range)) {
    case 'day':
      return formatDate(startDate)
    case 'month':
      return moment(startDate).format('MMMM YYYY')
    case 'quarter':
      return i18n.t('reports:period.range', {
        start: moment(startDate).format('MMM'),
        end: moment(endDate).format('MMM YYYY'),
      })
    default:
      return i18n.t('reports:period.range', { start: formatDate(startDate), end: formatDate(endDate) })
  }
}

/** Like `formatPeriod`, with "Today", "Yesterday" and "Jan 2027". */
export function formatCompactPeriod(range: DateRange): string {
  switch (findCalendarUnit(range)) {
    case 'day':
      return formatDay(range.startDate)
    case 'month':
      return moment(range.startDate).format('MMM YYYY')
    default:
      return formatPeriod(range)
  }
}

/** Formats the start of `range` for a chart's axis: "4 Jan", "Jan" for a month, or "Jan ’27" for a quarter. */
export function formatAxisPeriod(range: DateRange): string {
  const formats = { day: 'D MMM', isoWeek: 'D MMM', month: 'MMM', quarter: 'MMM ’YY' }
  return moment(range.startDate).format(formats[findCalendarUnit(range) ?? 'day'])
}

function getBucketRule(dayCount: number): { format: string; getEndDate: (startDate: string) => string } {
  if (dayCount <= DAYS_PER_WEEK) {
    return { format: 'ddd', getEndDate: date => date }
  }
  if (dayCount <= MAX_DAYS_IN_WEEKLY_BUCKETS) {
    return { format: 'D MMM', getEndDate: date => addDays(date, DAYS_PER_WEEK - 1) }
  }
  return dayCount <= MAX_DAYS_IN_MONTHLY_BUCKETS
    ? { format: 'MMM', getEndDate: date => getDateRange(date, 'month').endDate }
    : { format: 'YYYY', getEndDate: date => getDateRange(date, 'year').endDate }
}

/** Partitions `range` into days, seven-day intervals, months or years, depending on its length. */
export function splitIntoBuckets(range: DateRange): (DateRange & { label: string })[] {
  const { format, getEndDate } = getBucketRule(countDays(range))
  const buckets = []
  let { startDate } = range
  while (startDate <= range.endDate) {
    const endDate = getEndDate(startDate) < range.endDate ? getEndDate(startDate) : range.endDate
    buckets.push({ startDate, endDate, label: moment(startDate).format(format) })
    startDate = addDays(endDate, 1)
  }
  return buckets
}
