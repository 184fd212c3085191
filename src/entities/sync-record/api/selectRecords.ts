import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { SyncRecord } from '@/shared/database'
import type { ChildType } from '../model/recordTypes'
import { getApiColumns, getItemColumns } from './columns'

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

/** Returns a select of `records` as rows of `table`. */
export function selectRecords(table: SQLiteTable, records: SyncRecord[]): SQL {
  const fields = Object.keys(getApiColumns(table))
  return selectRows(
    table,
    fields,
    records.map(record => fields.map(field => record[field])),
  )
}

/** Returns a select of the `child` lists of `parents` as rows of its table, or null if all are empty. */
export function selectChildren(child: ChildType, parents: SyncRecord[]): SQL | null {
  const { table, parentKey, inheritedFields = [] } = child
  const itemFields = Object.keys(getItemColumns(child))
  const rows = parents.flatMap(parent => {
    const parentValues = ['id', ...inheritedFields].map(field => parent[field])
    const items = (parent[child.field] ?? []) as SyncRecord[]
    return items.map(item => parentValues.concat(itemFields.map(field => item[field])))
  })
  return rows.length > 0 ? selectRows(table, [parentKey, ...inheritedFields, ...itemFields], rows) : null
}
