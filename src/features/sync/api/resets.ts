import { and, eq, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { isEditableTable, isPushedType, pushedTypes, type RecordType } from '@/entities/sync-record'
import { isUnsent, syncCursors, syncRejections, type Executor, type User } from '@/shared/database'
import { updateSyncMeta } from './syncMeta'

function matchSynced(type: RecordType): SQL | undefined {
  return isPushedType(type) ? and(eq(type.table.syncState, 'synced'), type.pushCondition) : undefined
}

export async function markRowsStale(executor: Executor, type: RecordType): Promise<void> {
  await executor.update<SQLiteTable>(type.table).set({ isStale: true }).where(matchSynced(type))
  // A discard must not restore a record that is no longer visible. The reset delivers the visible ones again.
  await executor
    .update(syncRejections)
    .set({ serverRecord: null })
    .where(eq(syncRejections.recordType, type.name))
}

export async function deleteStaleRows(executor: Executor, type: RecordType): Promise<void> {
  await executor.delete(type.table).where(and(eq(type.table.isStale, true), matchSynced(type)))
}

/**
 * Queues every row that `user` may write for the restored server database `databaseId`.
 * A queued row is stale until the user edits it, which distinguishes it from unsent work.
 */
export async function requeueWritableRows(executor: Executor, user: User, databaseId: string): Promise<void> {
  await updateSyncMeta(executor, { databaseId })
  await executor.delete(syncCursors)
  for (const type of pushedTypes) {
    await executor
      .update<SQLiteTable>(type.table)
      .set({ syncState: 'pending', isStale: true })
      .where(and(matchSynced(type), type.getWriteCondition?.(user)))
    if (isEditableTable(type.table)) {
      await executor.update<SQLiteTable>(type.table).set({ changedFields: null }).where(isUnsent(type.table))
    }
  }
}
