import { and, eq, type SQL } from 'drizzle-orm'
import { matchIds, type PushedType } from '@/entities/sync-record'
import { supersededEdits, type Executor, type SyncRecord } from '@/shared/database'

export function matchSupersededEdits(type: PushedType, ids: string[]): SQL {
  return and(eq(supersededEdits.recordType, type.name), matchIds(supersededEdits.recordId, ids))!
}

interface MergedEdit {
  sentRecord: SyncRecord
  supersededFields: string[]
}

/** Keeps the values of `edits` that lost, and drops the earlier values of the fields that `edits` changed again. */
export async function updateSupersededEdits(
  executor: Executor,
  type: PushedType,
  edits: MergedEdit[],
): Promise<void> {
  const ids = edits.map(edit => edit.sentRecord.id)
  const earlierEdits = await executor
    .delete(supersededEdits)
    .where(matchSupersededEdits(type, ids))
    .returning()
  for (const { sentRecord, supersededFields } of edits) {
    const changedFields = (sentRecord.changedFields ?? []) as string[]
    const earlierValues = earlierEdits.find(edit => edit.recordId === sentRecord.id)?.localValues ?? {}
    const entries = [
      ...Object.entries(earlierValues).filter(([field]) => !changedFields.includes(field)),
      ...supersededFields.map(field => [field, sentRecord[field]]),
    ]
    if (entries.length > 0) {
      await executor
        .insert(supersededEdits)
        .values({ recordType: type.name, recordId: sentRecord.id, localValues: Object.fromEntries(entries) })
    }
  }
}
