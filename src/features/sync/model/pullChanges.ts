import type { Session } from '@/entities/session'
import type { SyncScope } from '@/shared/database'
import { findCursor, storePage } from '../api/storePage'
import { getSyncMeta } from '../api/syncMeta'
import { requestPull, type PullQuery, type PullResponse } from '../api/syncRequests'

interface PageRequest extends PullQuery {
  response: Promise<PullResponse>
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

function requestPage(session: Session, query: PullQuery): PageRequest {
  const response = requestPull(session, query)
  // The response is awaited only after the earlier pages are stored, which rethrows its error.
  response.catch(() => undefined)
  return { ...query, response }
}

async function requestFirstPage(session: Session, query: Omit<PullQuery, 'since'>): Promise<PageRequest> {
  const storedCursor = await findCursor(session.database.reader, query.scope)
  return requestPage(session, { ...query, since: storedCursor?.cursor })
}

/** Stores the page of `firstRequest` and the rest of its scope. The next two pages download meanwhile. */
async function storePages(session: Session, firstRequest: PageRequest): Promise<void> {
  const { scope, signal } = firstRequest
  let request = firstRequest
  let prefetch: PageRequest | undefined
  while (true) {
    const page = await request.response
    const query = { scope, signal, databaseId: page.databaseId }
    let nextRequest: PageRequest | undefined
    if (page.hasMore) {
      const isPrefetched = prefetch?.since === page.cursor
      nextRequest = isPrefetched ? prefetch : requestPage(session, { ...query, since: page.cursor })
    }
    prefetch = page.prefetchCursor
      ? requestPage(session, { ...query, since: page.prefetchCursor })
      : undefined

    if (!(await commitPage(session, scope, request.since, page))) {
      request = await requestFirstPage(session, query)
    } else if (nextRequest) {
      request = nextRequest
    } else {
      return
    }
  }
}

async function pullScopes(session: Session, signal: AbortSignal): Promise<void> {
  const storedMeta = await getSyncMeta(session.database.reader)
  const masterRequest = await requestFirstPage(session, {
    scope: 'master',
    databaseId: storedMeta.databaseId,
    signal,
  })
  // A new device has no databaseId yet, and both cursors must come from one database.
  const { databaseId } = await masterRequest.response
  const txRequest = await requestFirstPage(session, { scope: 'tx', databaseId, signal })
  await storePages(session, masterRequest)
  await storePages(session, txRequest)
}

/** Pulls `master`, then `tx`. Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullChanges(session: Session): Promise<void> {
  const controller = new AbortController()
  const cancelRequests = () => controller.abort()
  session.signal.addEventListener('abort', cancelRequests)
  try {
    await pullScopes(session, controller.signal)
  } finally {
    // After a failure, the prefetched pages would compete with the next run for the connection.
    cancelRequests()
    session.signal.removeEventListener('abort', cancelRequests)
  }
}
