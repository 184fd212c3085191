import moment, { type MomentInput } from 'moment'

const MILLISECONDS_PER_DAY = 86_400_000

/** Returns the local calendar date of `time` as `YYYY-MM-DD`. */
export function toDateString(time: MomentInput): string {
  return moment(time).format('YYYY-MM-DD')
}

export function getToday(): string {
  return toDateString(Date.now())
}

export function addDays(date: string, dayCount: number): string {
  return toDateString(moment(date).add(dayCount, 'days'))
}

/** Both arguments are `YYYY-MM-DD`. The result is negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY
}

/** An item is still valid on its `expiryDate`. Null means that it does not expire. */
export function isExpired(expiryDate: string | null, date: string): boolean {
  return expiryDate !== null && expiryDate < date
}

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string
  endDate: string
}

export function getDateRange(
  date: string,
  unit: 'day' | 'isoWeek' | 'month' | 'quarter' | 'year',
): DateRange {
  return {
    startDate: toDateString(moment(date).startOf(unit)),
    endDate: toDateString(moment(date).endOf(unit)),
  }
}
