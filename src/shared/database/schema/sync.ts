import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { booleanColumn, listColumn } from './columns'

/** A record in the shape of the API, with its children as lists. */
export type SyncRecord = { id: string } & Record<string, unknown>

/** Device only. Holds exactly one row. */
export const syncMeta = sqliteTable('sync_meta', {
  id: integer().primaryKey(),
  /** On the device's clock, like `lastTxSync`. */
  lastMasterSync: text(),
  lastTxSync: text(),
  /** The error code of the last run, or null if it finished. */
  lastError: text(),
  /** The server's clock minus the device's clock at the last response. */
  clockOffsetMs: integer().notNull().default(0),
  serverTime: text(),
  databaseId: text(),
})

/** Device only: the pull position of each scope. */
export const syncCursors = sqliteTable('sync_cursors', {
  scope: text({ enum: ['master', 'tx'] }).primaryKey(),
  cursor: text().notNull(),
  /** True from the first page of a reset until its last. */
  isResetting: booleanColumn().notNull(),
  /** The progress of an unfinished pull, in records. Both are 0 after the last page. */
  receivedCount: integer().notNull(),
  remainingCount: integer().notNull(),
})
export type SyncScope = (typeof syncCursors.$inferSelect)['scope']

const recordKeyColumns = { recordType: text().notNull(), recordId: text().notNull() }

/** Device only: the server's last answer for each rejected record. */
export const syncRejections = sqliteTable(
  'sync_rejections',
  {
    ...recordKeyColumns,
    code: text().notNull(),
    invalidFields: listColumn(),
    /** The copy that a discard restores. Null if the server has none that the user may see. */
    serverRecord: text({ mode: 'json' }).$type<SyncRecord>(),
  },
  table => [primaryKey({ columns: [table.recordType, table.recordId] })],
)

/** Device only: the user's values that a newer edit replaced. */
export const supersededEdits = sqliteTable(
  'superseded_edits',
  {
    ...recordKeyColumns,
    localValues: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  },
  table => [primaryKey({ columns: [table.recordType, table.recordId] })],
)

/** The last sync of each user whom the signed-in manager can see. */
export const userSyncTimes = sqliteTable('user_sync_times', {
  userId: text().primaryKey(),
  lastSyncAt: text().notNull(),
})
