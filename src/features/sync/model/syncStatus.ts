const MAX_MASTER_AGE_MS = 24 * 3_600_000

export type SyncState = 'synced' | 'pending' | 'syncing' | 'failed'

interface SyncProgress {
  isSyncing: boolean
  lastMasterSync: string | null
  /** Null until the call history has been pulled to its last page. */
  lastTxSync: string | null
  lastError: string | null
  pendingCount: number
  rejectedCount: number
}

export interface SyncStatus extends SyncProgress {
  state: SyncState
}

function getSyncState(progress: SyncProgress, currentTime: number): SyncState {
  const { isSyncing, lastMasterSync, lastError, pendingCount, rejectedCount } = progress
  if (isSyncing) {
    return 'syncing'
  }
  const isOutdated = lastMasterSync !== null && currentTime - Date.parse(lastMasterSync) > MAX_MASTER_AGE_MS
  if (lastError || rejectedCount > 0 || isOutdated) {
    return 'failed'
  }
  return pendingCount > 0 ? 'pending' : 'synced'
}

export function getSyncStatus(progress: SyncProgress, currentTime: number): SyncStatus {
  return { ...progress, state: getSyncState(progress, currentTime) }
}
