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
function getApiColumns(table: SQLiteTable, omittedFields: string[] = []): Record<string, SQLiteColumn> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([field]) => !SYNC_FIELDS.includes(field) && !omittedFields.includes(field),
    ),
  )
}

/** Like `inArray`, with one parameter for any number of `ids`. */
export function matchIds(column: SQLiteColumn, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`
}

/** Returns a select of the columns of `table`, with one parameter. Each of `rows` holds the values of `fields`. */
function selectRows(table: SQLiteTable, fields: string[], rows: unknown[][]): SQL {
  const values = Object.entries(getTableColumns(table)).map(([field, column]) => {
    const defaultValue = sql`${column.default ?? null}`.inlineParams()
    const index = fields.indexOf(field)
    // `value ->> index` would build this path again for every row.
    const path = sql.raw(`'$[${index}]'`)
    return index === -1 ? defaultValue : sql`coalesce(json_extract(value, ${path}), ${defaultValue})`
  })
  // Without a where clause, SQLite parses the following `on conflict` as a join constraint.
  return sql`select ${sql.join(values, sql`, `)} from jsonb_each(${JSON.stringify(rows)}) where true`
}

function selectRecords(table: SQLiteTable, records: SyncRecord[]): SQL {
  const fields = Object.keys(getApiColumns(table))
  return selectRows(
    table,
    fields,
    records.map(record => fields.map(field => record[field])),
  )
}

function getParentColumn({ table, parentKey }: ChildType): SQLiteColumn {
  return getTableColumns(table)[parentKey]!
}

/** Returns the columns of `child` that the items of its list hold. */
function getItemColumns({ table, parentKey, inheritedFields = [] }: ChildType): Record<string, SQLiteColumn> {
  return getApiColumns(table, [parentKey, ...inheritedFields])
}

async function insertChildren(executor: Executor, child: ChildType, parents: SyncRecord[]): Promise<void> {
  const { table, parentKey, inheritedFields = [] } = child
  const itemFields = Object.keys(getItemColumns(child))
  const rows = parents.flatMap(parent => {
    const parentValues = ['id', ...inheritedFields].map(field => parent[field])
    const items = (parent[child.field] ?? []) as SyncRecord[]
    return items.map(item => parentValues.concat(itemFields.map(field => item[field])))
  })
  if (rows.length > 0) {
    const fields = [parentKey, ...inheritedFields, ...itemFields]
    await executor
      .insert(table)
      .select(selectRows(table, fields, rows))
      .onConflictDoNothing()
  }
}

/** Replaces the rows of `child` that belong to `parents` with the lists that `parents` hold. */
export async function replaceChildren(
  executor: Executor,
  child: ChildType,
  parents: SyncRecord[],
): Promise<void> {
  const parentIds = parents.map(parent => parent.id)
  await executor.delete(child.table).where(matchIds(getParentColumn(child), parentIds))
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
    .select(selectRecords(table, records))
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
  await type.afterStore?.(
    executor,
    writtenRecords.map(record => record.id),
  )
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
      .select({ parentId: getParentColumn(child), record: getItemColumns(child) })
      .from(child.table)
      .where(matchIds(getParentColumn(child), ids))
    const childRowsByParentId = groupBy(childRows, row => row.parentId)
    for (const row of rows) {
      row.record[child.field] = childRowsByParentId.get(row.record.id)?.map(childRow => childRow.record) ?? []
    }
  }
  return rows
}
