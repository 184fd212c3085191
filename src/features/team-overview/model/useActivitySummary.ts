import { formatRelativeDay, formatTime, formatTimeAgo, i18n } from '@/shared/i18n'
import { getToday, joinDetails, toDateString, useCurrentTime } from '@/shared/lib'
import type { MemberDay } from '../api/listMemberDays'

const REFRESH_INTERVAL_MS = 60_000
const STALE_SYNC_AGE_MS = 24 * 3_600_000

function formatLastCall(lastCallAt: string | null): string {
  if (lastCallAt === null) {
    return i18n.t('team:day.noCalls')
  }
  return toDateString(lastCallAt) === getToday()
    ? i18n.t('team:day.lastCall', { time: formatTime(lastCallAt) })
    : i18n.t('team:day.lastCallDay', { day: formatRelativeDay(lastCallAt) })
}

function formatLastSync(lastSyncAt: string | null, isSyncStale: boolean): string {
  if (lastSyncAt === null) {
    return i18n.t('team:day.neverSynced')
  }
  // A stale sync is dated in calendar days, as the last call is.
  return isSyncStale
    ? i18n.t('team:day.lastSyncDay', { day: formatRelativeDay(lastSyncAt) })
    : i18n.t('team:day.synced', { timeAgo: formatTimeAgo(lastSyncAt) })
}

/** Returns a text such as "Last call 9:20 · synced 4 min ago", and re-renders every minute. */
export function useActivitySummary({ lastCallAt, lastSyncAt, unplannedCallCount }: MemberDay): {
  text: string
  isSyncStale: boolean
} {
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS)
  const isSyncStale = lastSyncAt === null || currentTime - Date.parse(lastSyncAt) > STALE_SYNC_AGE_MS
  return {
    text: joinDetails(
      formatLastCall(lastCallAt),
      unplannedCallCount > 0 && i18n.t('team:day.unplanned', { count: unplannedCallCount }),
      formatLastSync(lastSyncAt, isSyncStale),
    ),
    isSyncStale,
  }
}
