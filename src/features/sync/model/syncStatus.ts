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
  const { isSyncing, lastMasterSync, lastError, pendingCount } = progress
  if (isSyncing) {
    return 'syncing'
  }
  const isOutdated = lastMasterSync !== null && currentTime - Date.parse(lastMasterSync) > MAX_MASTER_AGE_MS
  if (lastError || isOutdated) {
    return 'failed'
  }
  return pendingCount > 0 ? 'pending' : 'synced'
}

/** `lastError` is `record_rejected` while a record is rejected, unless the last run failed. */
export function getSyncStatus(progress: SyncProgress, currentTime: number): SyncStatus {
  const lastError = progress.lastError ?? (progress.rejectedCount > 0 ? 'record_rejected' : null)
  return { ...progress, lastError, state: getSyncState({ ...progress, lastError }, currentTime) }
}
