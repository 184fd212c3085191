import { eq } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import {
  isEditableTable,
  matchIds,
  storeRecords,
  type LocalRecord,
  type PushedType,
} from '@/entities/sync-record'
import { syncRejections, type Chemist, type Executor, type SyncRecord } from '@/shared/database'
import { matchRejections, storeRejection } from './rejections'
import { updateSupersededEdits } from './supersededEdits'
import type { PushResult } from './syncRequests'

/** A record as it was sent, with the server's answer. */
export interface PushOutcome extends LocalRecord {
  result: PushResult
}

export async function deleteRows(executor: Executor, type: PushedType, ids: string[]): Promise<void> {
  await executor.delete(type.table).where(matchIds(type.table.id, ids))
  await executor.delete(syncRejections).where(matchRejections(type, ids))
}

/** Marks the rows with `ids` as synced and overwrites them with `serverRecords`. */
export async function markRowsSynced(
  executor: Executor,
  type: PushedType,
  ids: string[],
  serverRecords: SyncRecord[],
): Promise<void> {
  const { table } = type
  await executor
    .update<SQLiteTable>(table)
    .set({ syncState: 'synced', isStale: false, ...(isEditableTable(table) && { changedFields: null }) })
    .where(matchIds(table.id, ids))
  await executor.delete(syncRejections).where(matchRejections(type, ids))
  await storeRecords(executor, type, serverRecords)
}

/** Applies each outcome whose row still has the revision that was sent. A row edited since stays pending. */
export async function storePushResults(
  executor: Executor,
  type: PushedType,
  outcomes: PushOutcome[],
): Promise<void> {
  const { table } = type
  const ids = outcomes.map(({ record }) => record.id)
  const rows = await executor
    .select({ id: table.id, revision: table.revision, isRequeued: table.isStale })
    .from(table)
    .where(matchIds(table.id, ids))
  const rowsById = new Map(rows.map(row => [row.id, row]))
  const deletedIds: string[] = []
  const syncedOutcomes: PushOutcome[] = []

  for (const outcome of outcomes) {
    const { result, revision } = outcome
    const row = rowsById.get(result.id)
    if (row?.revision !== revision) {
      continue
    }
    const isRejected = result.status === 'rejected'
    // The server omits its copy of an accepted editable record only if the user may no longer see it.
    const isInaccessible = isRejected
      ? row.isRequeued && result.code === 'forbidden'
      : isEditableTable(table) && !result.record
    if (isInaccessible) {
      deletedIds.push(result.id)
    } else if (isRejected) {
      await storeRejection(executor, type, result)
    } else {
      syncedOutcomes.push(outcome)
    }
  }

  const syncedIds = syncedOutcomes.map(({ result }) => result.id)
  const serverRecords = syncedOutcomes.flatMap(({ result }) => result.record ?? [])
  const edits = syncedOutcomes
    .filter(({ result }) => !rowsById.get(result.id)!.isRequeued)
    .map(({ record, result }) => ({ sentRecord: record, supersededFields: result.supersededFields ?? [] }))
  await deleteRows(executor, type, deletedIds)
  await markRowsSynced(executor, type, syncedIds, serverRecords)
  await updateSupersededEdits(executor, type, edits)
}

/** Moves the timestamps of an editable row that are after `serverTime` to 1 ms after `previousServerTime`. */
export async function restampRow(
  executor: Executor,
  { table }: PushedType,
  id: string,
  { serverTime, previousServerTime }: { serverTime: string; previousServerTime: string },
): Promise<void> {
  const row = (await executor.select().from<SQLiteTable>(table).where(eq(table.id, id)).get()) as
    Pick<Chemist, 'updatedAt' | 'fieldUpdatedAt' | 'deletedAt'> | undefined
  if (!row) {
    return
  }
  const correctedTime = new Date(Date.parse(previousServerTime) + 1).toISOString()
  const correctTime = (time: string) => (Date.parse(time) > Date.parse(serverTime) ? correctedTime : time)
  await executor
    .update<SQLiteTable>(table)
    .set({
      updatedAt: correctTime(row.updatedAt),
      deletedAt: row.deletedAt && correctTime(row.deletedAt),
      fieldUpdatedAt: Object.fromEntries(
        Object.entries(row.fieldUpdatedAt).map(([field, time]) => [field, correctTime(time)]),
      ),
    })
    .where(eq(table.id, id))
}
