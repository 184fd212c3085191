import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Device only. Holds exactly one row. */
export const syncMeta = sqliteTable('sync_meta', {
  id: integer().primaryKey(),
  lastMasterSync: text(),
  lastTxSync: text(),
  lastError: text(),
  /** The server's clock minus the device's clock at the last response. */
  clockOffsetMs: integer().notNull().default(0),
})

/** The last sync of each user whom the signed-in manager can see. */
export const userSyncTimes = sqliteTable('user_sync_times', {
  userId: text().primaryKey(),
  lastSyncAt: text().notNull(),
})
