import { and, eq, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { matchIds, type PushedType, type RecordType } from '@/entities/sync-record'
import { syncRejections, type Executor, type SyncRecord } from '@/shared/database'
import type { PushResult } from './syncRequests'

export function matchRejections(type: RecordType, ids: string[]): SQL {
  return and(eq(syncRejections.recordType, type.name), matchIds(syncRejections.recordId, ids))!
}

export async function storeRejection(
  executor: Executor,
  type: PushedType,
  result: PushResult,
): Promise<void> {
  const values = {
    code: result.code ?? 'unknown',
    invalidFields: Object.keys(result.fieldErrors ?? {}),
    serverRecord: result.record ?? null,
  }
  await executor
    .update<SQLiteTable>(type.table)
    .set({ syncState: 'failed' })
    .where(and(eq(type.table.id, result.id), eq(type.table.syncState, 'pending')))
  await executor
    .insert(syncRejections)
    .values({ recordType: type.name, recordId: result.id, ...values })
    .onConflictDoUpdate({ target: [syncRejections.recordType, syncRejections.recordId], set: values })
}

/** Keeps the copy that a discard restores equal to the pulled one. */
export async function updateRejectedCopies(
  executor: Executor,
  type: RecordType,
  records: SyncRecord[],
): Promise<void> {
  const rejections = await executor
    .select({ id: syncRejections.recordId })
    .from(syncRejections)
    .where(eq(syncRejections.recordType, type.name))
  const rejectedIds = new Set(rejections.map(rejection => rejection.id))
  for (const serverRecord of records.filter(record => rejectedIds.has(record.id))) {
    await executor
      .update(syncRejections)
      .set({ serverRecord })
      .where(matchRejections(type, [serverRecord.id]))
  }
}
