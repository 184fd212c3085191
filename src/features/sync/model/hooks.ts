import type { UseQueryResult } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { countUnsentItems } from '@/entities/sync-record'
import { useDatabaseQuery, type SyncScope } from '@/shared/database'
import { useCurrentTime } from '@/shared/lib'
import { findCursor } from '../api/storePage'
import { getSyncMeta } from '../api/syncMeta'
import type { SyncRunner } from './SyncRunner'
import { getSyncStatus, type SyncStatus } from './syncStatus'

export const SyncRunnerContext = createContext<SyncRunner | null>(null)

export function useSyncRunner(): SyncRunner {
  const runner = use(SyncRunnerContext)
  if (!runner) {
    throw new Error('useSyncRunner was called outside SyncRunnerContext')
  }
  return runner
}

/** Returns undefined until the first read of the database finishes. */
export function useSyncStatus(): SyncStatus | undefined {
  const { isSyncing, hasStorageError } = useStore(useSyncRunner().store)
  const currentTime = useCurrentTime(60_000)
  const { data } = useDatabaseQuery(['sync', 'status'], async executor => {
    const { lastMasterSync, lastTxSync, lastError } = await getSyncMeta(executor)
    return { lastMasterSync, lastTxSync, lastError, ...(await countUnsentItems(executor)) }
  })
  return (
    data &&
    getSyncStatus(
      { ...data, isSyncing, lastError: hasStorageError ? 'storage_error' : data.lastError },
      currentTime,
    )
  )
}

/** Reports whether master data has been pulled to its last page at least once. */
export function useHasMasterData(): UseQueryResult<boolean> {
  return useDatabaseQuery(
    ['sync', 'hasMasterData'],
    async executor => (await getSyncMeta(executor)).lastMasterSync !== null,
  )
}

/** Returns the received fraction of an unfinished pull of `scope`, or null if there is none. */
export function usePullProgress(scope: SyncScope): number | null {
  const { data } = useDatabaseQuery(['sync', 'cursor', scope], executor => findCursor(executor, scope))
  return data?.remainingCount ? data.receivedCount / (data.receivedCount + data.remainingCount) : null
}
