import { sql } from 'drizzle-orm'
import { index, integer, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core'

export const booleanColumn = () => integer({ mode: 'boolean' })

export const listColumn = <Item = string>() =>
  text({ mode: 'json' })
    .$type<Item[]>()
    .notNull()
    .default(sql`'[]'`)

/** Columns of a table that the device pulls. */
export const pulledColumns = {
  id: text().primaryKey(),
  /** Set when a reset starts and cleared when the row arrives again. */
  isStale: booleanColumn().notNull().default(false),
}

/** Columns of a table that the device also pushes. */
export const pushedColumns = {
  ...pulledColumns,
  syncState: text({ enum: ['pending', 'synced', 'failed'] })
    .notNull()
    .default('synced'),
  /** Rises with each local write, so that a push acknowledges only the revision that it sent. */
  revision: integer().notNull().default(0),
}

/** Columns of a pushed table whose rows can change after their creation. */
export const editableColumns = {
  ...pushedColumns,
  updatedAt: text().notNull(),
  fieldUpdatedAt: text({ mode: 'json' })
    .$type<Record<string, string>>()
    .notNull()
    .default(sql`'{}'`),
  /** Fields edited since the server last accepted the row. On an unsent row, null means every field. */
  changedFields: text({ mode: 'json' }).$type<string[]>(),
  deletedAt: text(),
}

export function createUnsentIndex(tableName: string, table: { syncState: SQLiteColumn }) {
  return index(`${tableName}_unsent`)
    .on(table.syncState)
    .where(sql`sync_state <> 'synced'`)
}
