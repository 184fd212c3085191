import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { alias, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Executor, SyncRecord } from '@/shared/database'
import { groupBy } from '@/shared/lib'
import {
  isEditableTable,
  isPushedType,
  type ChildType,
  type PushedType,
  type RecordType,
} from '../model/recordTypes'

const SYNC_FIELDS = ['isStale', 'syncState', 'revision', 'changedFields']

/** Returns the columns of `table` that are fields in the API. */
function getApiColumns(table: SQLiteTable, localFields: string[] = []): Record<string, SQLiteColumn> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([field]) => !SYNC_FIELDS.includes(field) && !localFields.includes(field),
    ),
  )
}

/** Like `inArray`, with one parameter for any number of `ids`. */
export function matchIds(column: SQLiteColumn, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`
}

/** Returns a select of `records` as rows of `table`, with one parameter. An absent field takes its default. */
function selectRows(table: SQLiteTable, records: SyncRecord[]): SQL {
  const fields = Object.keys(getApiColumns(table))
  const values = Object.entries(getTableColumns(table)).map(([field, column]) => {
    const defaultValue = sql`${column.default ?? null}`.inlineParams()
    const index = fields.indexOf(field)
    // `record ->> index` would build this path again for every row.
    const path = sql.raw(`'$[${index}]'`)
    return index === -1 ? defaultValue : sql`coalesce(json_extract(record, ${path}), ${defaultValue})`
  })
  const rows = records.map(record => fields.map(field => record[field]))
  // Without `materialized`, SQLite converts a record again for each of its fields.
  // Without a where clause, it parses the following `on conflict` as a join constraint.
  return sql`
    with records as materialized (select jsonb(value) as record from json_each(${JSON.stringify(rows)}))
    select ${sql.join(values, sql`, `)} from records where true`
}

async function insertChildren(executor: Executor, child: ChildType, parents: SyncRecord[]): Promise<void> {
  const rows = parents.flatMap(parent => (parent[child.field] ?? []) as SyncRecord[])
  if (rows.length > 0) {
    await executor.insert(child.table).select(selectRows(child.table, rows)).onConflictDoNothing()
  }
}

/** Replaces the rows of `child` that belong to `parents` with the lists that `parents` hold. */
export async function replaceChildren(
  executor: Executor,
  child: ChildType,
  parents: SyncRecord[],
): Promise<void> {
  const parentIds = parents.map(parent => parent.id)
  await executor.delete(child.table).where(matchIds(child.parentColumn, parentIds))
  await insertChildren(executor, child, parents)
}

/** Stores the server's `records` and clears their stale marks. Unsent rows and immutable rows keep their values. */
export async function storeRecords(
  executor: Executor,
  type: RecordType,
  records: SyncRecord[],
): Promise<void> {
  if (records.length === 0) {
    return
  }
  const { table, children = [], localFields } = type
  const isSynced = isPushedType(type) ? eq(type.table.syncState, 'synced') : undefined
  const isImmutable = isPushedType(type) && !isEditableTable(table) && !type.hasServerFields
  const excludedColumns = getApiColumns(alias(table, 'excluded'), ['id', ...(localFields ?? [])])
  const writtenRows = await executor
    .insert<SQLiteTable>(table)
    .select(selectRows(table, records))
    .onConflictDoUpdate({
      target: table.id,
      set: { ...excludedColumns, isStale: false },
      setWhere: isImmutable ? sql`false` : isSynced,
    })
    .returning({ id: table.id })

  const writtenIds = new Set(writtenRows.map(row => row.id))
  const writtenRecords = records.filter(record => writtenIds.has(record.id))
  // An immutable row is written only if it is new, so it has no children to replace.
  const storeChildren = isImmutable ? insertChildren : replaceChildren
  for (const child of children) {
    await storeChildren(executor, child, writtenRecords)
  }
  const unwrittenIds = records.map(record => record.id).filter(id => !writtenIds.has(id))
  if (unwrittenIds.length > 0) {
    await executor
      .update<SQLiteTable>(table)
      .set({ isStale: false })
      .where(and(matchIds(table.id, unwrittenIds), eq(table.isStale, true), isSynced))
  }
}

export interface LocalRecord {
  record: SyncRecord
  revision: number
}

/** Returns the rows that match `condition` in the shape of the API. */
export async function loadRecords(
  executor: Executor,
  type: PushedType,
  condition?: SQL,
): Promise<LocalRecord[]> {
  const { table, children = [], localFields } = type
  const record = {
    ...getApiColumns(table, localFields),
    ...(isEditableTable(table) && { changedFields: table.changedFields }),
  }
  const rows = (await executor
    .select({ record, revision: table.revision })
    .from(table)
    .where(condition)) as LocalRecord[]
  const ids = rows.map(row => row.record.id)
  for (const child of children) {
    const childRows = await executor
      .select({ parentId: child.parentColumn, record: getApiColumns(child.table) })
      .from(child.table)
      .where(matchIds(child.parentColumn, ids))
    const childRowsByParentId = groupBy(childRows, row => row.parentId)
    for (const row of rows) {
      row.record[child.field] = childRowsByParentId.get(row.record.id)?.map(childRow => childRow.record) ?? []
    }
  }
  return rows
}
