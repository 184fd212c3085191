import { eq, ne, not, sql } from 'drizzle-orm'
import { matchIds, recordTypes, storeRecords } from '@/entities/sync-record'
import { syncCursors, userSyncTimes, type Executor, type SyncScope } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import { updateRejectedCopies } from './rejections'
import { deleteStaleRows, markRowsStale } from './resets'
import { storeServerState, updateSyncMeta } from './syncMeta'
import type { PullResponse } from './syncRequests'

const LAST_SYNC_FIELDS = { master: 'lastMasterSync', tx: 'lastTxSync' } as const

export function findCursor(
  executor: Executor,
  scope: SyncScope,
): Promise<typeof syncCursors.$inferSelect | undefined> {
  return executor.select().from(syncCursors).where(eq(syncCursors.scope, scope)).get()
}

async function replaceUserSyncTimes(executor: Executor, times: PullResponse['userSyncTimes']): Promise<void> {
  const userIds = times.map(time => time.userId)
  await executor.delete(userSyncTimes).where(not(matchIds(userSyncTimes.userId, userIds)))
  if (times.length > 0) {
    const lastSyncAt = sql`excluded.last_sync_at`
    await executor
      .insert(userSyncTimes)
      .values(times)
      .onConflictDoUpdate({
        target: userSyncTimes.userId,
        set: { lastSyncAt },
        setWhere: ne(userSyncTimes.lastSyncAt, lastSyncAt),
      })
  }
}

export async function storePage(executor: Executor, scope: SyncScope, page: PullResponse): Promise<void> {
  const storedCursor = await findCursor(executor, scope)
  const startsReset = page.isReset || !storedCursor
  const isResetting = startsReset || storedCursor.isResetting

  for (const type of recordTypes.filter(candidate => candidate.scope === scope)) {
    const records = page.records[type.name]
    if (startsReset) {
      await markRowsStale(executor, type)
    }
    if (records?.length) {
      await storeRecords(executor, type, records)
      await updateRejectedCopies(executor, type, records)
    }
    if (isResetting && !page.hasMore) {
      await deleteStaleRows(executor, type)
    }
  }

  const receivedCount =
    (startsReset ? 0 : storedCursor.receivedCount) +
    sumBy(Object.values(page.records), records => records.length)
  const position = {
    cursor: page.cursor,
    isResetting: isResetting && page.hasMore,
    receivedCount: page.hasMore ? receivedCount : 0,
    remainingCount: page.remainingCount,
  }
  await executor
    .insert(syncCursors)
    .values({ scope, ...position })
    .onConflictDoUpdate({ target: syncCursors.scope, set: position })
  if (scope === 'tx' && !page.hasMore) {
    await replaceUserSyncTimes(executor, page.userSyncTimes)
  }
  await storeServerState(executor, page)
  if (!page.hasMore) {
    await updateSyncMeta(executor, { [LAST_SYNC_FIELDS[scope]]: new Date().toISOString() })
  }
}
