import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { ChildType } from '../model/recordTypes'

const SYNC_FIELDS = ['isStale', 'syncState', 'revision', 'changedFields']

/** Returns the columns of `table` that are fields in the API. */
export function getApiColumns(
  table: SQLiteTable,
  omittedFields: string[] = [],
): Record<string, SQLiteColumn> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([field]) => !SYNC_FIELDS.includes(field) && !omittedFields.includes(field),
    ),
  )
}

export function getParentColumn({ table, parentKey }: ChildType): SQLiteColumn {
  return getTableColumns(table)[parentKey]!
}

/** Returns the columns of `child` that the items of its list hold. */
export function getItemColumns({
  table,
  parentKey,
  inheritedFields = [],
}: ChildType): Record<string, SQLiteColumn> {
  return getApiColumns(table, [parentKey, ...inheritedFields])
}

/** Like `inArray`, with one parameter for any number of `ids`. */
export function matchIds(column: SQLiteColumn, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`
}
