import { and, eq, type SQL } from 'drizzle-orm'
import { alias, type SQLiteTable } from 'drizzle-orm/sqlite-core'
import { isUnsent, type Executor, type SyncRecord } from '@/shared/database'
import { isEditableTable, isPushedType, type ChildType, type RecordType } from '../model/recordTypes'
import { getApiColumns, getParentColumn, matchIds } from './columns'
import { selectChildren, selectRecords } from './selectRecords'

const listIds = (records: SyncRecord[]) => records.map(record => record.id)

function isImmutableType(type: RecordType): boolean {
  return isPushedType(type) && !isEditableTable(type.table) && !type.hasServerFields
}

async function deleteChildren(executor: Executor, child: ChildType, parents: SyncRecord[]): Promise<void> {
  await executor.delete(child.table).where(matchIds(getParentColumn(child), listIds(parents)))
}

async function insertChildren(executor: Executor, child: ChildType, select: SQL | null): Promise<void> {
  if (select) {
    await executor.insert(child.table).select(select).onConflictDoNothing()
  }
}

/** Replaces the rows of `child` that belong to `parents` with the lists that `parents` hold. */
export async function replaceChildren(
  executor: Executor,
  child: ChildType,
  parents: SyncRecord[],
): Promise<void> {
  await deleteChildren(executor, child, parents)
  await insertChildren(executor, child, selectChildren(child, parents))
}

/** Returns those of `ids` whose stored rows keep their values: unsent rows, and all rows of an immutable type. */
async function findProtectedIds(executor: Executor, type: RecordType, ids: string[]): Promise<Set<string>> {
  if (!isPushedType(type)) {
    return new Set()
  }
  const { table } = type
  const rows = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(matchIds(table.id, ids), isImmutableType(type) ? undefined : isUnsent(table)))
  return new Set(rows.map(row => row.id as string))
}

async function writeRecords(executor: Executor, type: RecordType, records: SyncRecord[]): Promise<void> {
  const { table, children = [], localFields = [] } = type
  const excludedColumns = getApiColumns(alias(table, 'excluded'), ['id', ...localFields])
  const upsert = executor
    .insert<SQLiteTable>(table)
    .select(selectRecords(table, records))
    .onConflictDoUpdate({ target: table.id, set: { ...excludedColumns, isStale: false } })
    .execute()
  // The children are serialized while the database thread runs `upsert`.
  const childSelects = children.map(child => ({ child, select: selectChildren(child, records) }))
  await upsert

  for (const { child, select } of childSelects) {
    // An immutable row is written only if it is new, so it has no children to replace.
    if (!isImmutableType(type)) {
      await deleteChildren(executor, child, records)
    }
    await insertChildren(executor, child, select)
  }
  await type.afterStore?.(executor, listIds(records))
}

/** Stores the server's `records` and clears their stale marks. Unsent rows and immutable rows keep their values. */
export async function storeRecords(
  executor: Executor,
  type: RecordType,
  records: SyncRecord[],
): Promise<void> {
  const protectedIds = await findProtectedIds(executor, type, listIds(records))
  const writableRecords = records.filter(record => !protectedIds.has(record.id))
  if (writableRecords.length > 0) {
    await writeRecords(executor, type, writableRecords)
  }
  if (isPushedType(type) && protectedIds.size > 0) {
    const { table } = type
    await executor
      .update<SQLiteTable>(table)
      .set({ isStale: false })
      .where(
        and(matchIds(table.id, [...protectedIds]), eq(table.isStale, true), eq(table.syncState, 'synced')),
      )
  }
}
