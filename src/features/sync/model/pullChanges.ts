import { eq, ne, not, sql } from 'drizzle-orm'
import type { Session } from '@/entities/session'
import { matchIds, recordTypes, storeRecords } from '@/entities/sync-record'
import { syncCursors, userSyncTimes, type Executor, type SyncScope } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import { updateRejectedCopies } from '../api/rejections'
import { deleteStaleRows, markRowsStale } from '../api/resets'
import { getSyncMeta, storeServerState, updateSyncMeta } from '../api/syncMeta'
import { requestPull, type PullResponse } from '../api/syncRequests'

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

async function storePage(executor: Executor, scope: SyncScope, page: PullResponse): Promise<void> {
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

/** Stores the `page` that follows the cursor `since`. Returns false if that is no longer the stored cursor. */
async function commitPage(
  { database, userId }: Session,
  scope: SyncScope,
  since: string | undefined,
  page: PullResponse,
): Promise<boolean> {
  // The user's own time changes with every run, and would refresh the team's screens each time.
  page.userSyncTimes = page.userSyncTimes.filter(time => time.userId !== userId)
  await database.waitUntilIdle()
  return database.runTransaction(
    async executor => {
      // A discard can delete the cursor during the request. `page` would then pass for the whole scope.
      if ((await findCursor(executor, scope))?.cursor !== since) {
        return false
      }
      await storePage(executor, scope, page)
      return true
    },
    { isDurable: false },
  )
}

interface PageRequest {
  scope: SyncScope
  since: string | undefined
  response: Promise<PullResponse>
}

function requestPage(
  session: Session,
  scope: SyncScope,
  since: string | undefined,
  databaseId: string | null,
): PageRequest {
  const response = requestPull(session, scope, since, databaseId)
  // The response is awaited only after the earlier pages are stored, which rethrows its error.
  response.catch(() => undefined)
  return { scope, since, response }
}

async function requestFirstPage(
  session: Session,
  scope: SyncScope,
  databaseId: string | null,
): Promise<PageRequest> {
  const storedCursor = await findCursor(session.database.reader, scope)
  return requestPage(session, scope, storedCursor?.cursor, databaseId)
}

/** Stores the page of `firstRequest` and the rest of its scope. The next two pages download meanwhile. */
async function storePages(session: Session, firstRequest: PageRequest): Promise<void> {
  const { scope } = firstRequest
  let request: PageRequest | undefined = firstRequest
  let prefetch: PageRequest | undefined
  while (request) {
    const { since } = request
    const page: PullResponse = await request.response
    const { cursor, prefetchCursor, databaseId } = page
    if (page.hasMore) {
      request = prefetch?.since === cursor ? prefetch : requestPage(session, scope, cursor, databaseId)
    } else {
      request = undefined
    }
    prefetch = prefetchCursor ? requestPage(session, scope, prefetchCursor, databaseId) : undefined
    if (!(await commitPage(session, scope, since, page))) {
      request = await requestFirstPage(session, scope, databaseId)
    }
  }
}

/** Pulls `master`, then `tx`. Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullChanges(session: Session): Promise<void> {
  const storedMeta = await getSyncMeta(session.database.reader)
  const masterRequest = await requestFirstPage(session, 'master', storedMeta.databaseId)
  // A new device has no databaseId yet, and both cursors must come from one database.
  const { databaseId } = await masterRequest.response
  const txRequest = await requestFirstPage(session, 'tx', databaseId)
  await storePages(session, masterRequest)
  await storePages(session, txRequest)
}
