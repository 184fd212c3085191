import moment from 'moment'
import { countDaysBetween, getToday, toDateString } from '@/shared/lib'
import { i18n } from './i18n'

const RELATIVE_DAY_LIMIT = 14
const ADJACENT_DAY_KEYS = ['dates.tomorrow', 'dates.today', 'dates.yesterday'] as const

const countDaysAgo = (time: string) => countDaysBetween(toDateString(time), getToday())

/** "31 Dec", with the year when `time` is six months away or more. */
export function formatDate(time: string): string {
  const isDistant = Math.abs(moment().diff(time, 'months')) >= 6
  return moment(time).format(isDistant ? 'D MMM YYYY' : 'D MMM')
}

/** "Tuesday, 12 January". */
export function formatLongDate(time: string): string {
  return moment(time).format('dddd, D MMMM')
}

/** "Today", "Yesterday", "Tomorrow" or "31 Dec". */
export function formatDay(time: string): string {
  const key = ADJACENT_DAY_KEYS[countDaysAgo(time) + 1]
  return key ? i18n.t(key) : formatDate(time)
}

/** Like `formatDay`, with "12 days ago" for the last two weeks. */
export function formatRelativeDay(time: string): string {
  const dayCount = countDaysAgo(time)
  return dayCount > 1 && dayCount <= RELATIVE_DAY_LIMIT
    ? i18n.t('dates.daysAgo', { count: dayCount })
    : formatDay(time)
}

/** "9:37". */
export function formatTime(time: string): string {
  return moment(new Date(time)).format('H:mm')
}

/** "Today, 9:43". */
export function formatDateTime(time: string): string {
  return `${formatDay(time)}, ${formatTime(time)}`
}

/** "just now", "4 min ago", "1 h ago" or "3 days ago". */
export function formatTimeAgo(time: string): string {
  const minuteCount = moment().diff(time, 'minutes')
  const hourCount = Math.floor(minuteCount / 60)
  const dayCount = Math.floor(hourCount / 24)
  if (dayCount >= 1) {
    return dayCount === 1 ? i18n.t('dates.dayAgo') : i18n.t('dates.daysAgo', { count: dayCount })
  }
  if (hourCount >= 1) {
    return i18n.t('dates.hoursAgo', { count: hourCount })
  }
  return minuteCount >= 1 ? i18n.t('dates.minutesAgo', { count: minuteCount }) : i18n.t('dates.justNow')
}
