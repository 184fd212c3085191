import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { booleanColumn, createUnsentIndex, editableColumns } from './columns'

export const rcpaEntries = sqliteTable(
  'rcpa_entries',
  {
    ...editableColumns,
    repId: text().notNull(),
    territoryId: text(),
    chemistId: text().notNull(),
    chemistName: text().notNull(),
    doctorId: text().notNull(),
    doctorName: text().notNull(),
    date: text().notNull(),
  },
  table => [
    index('rcpa_entries_rep_date').on(table.repId, table.date),
    index('rcpa_entries_doctor').on(table.doctorId),
    index('rcpa_entries_chemist').on(table.chemistId),
    createUnsentIndex('rcpa_entries', table),
  ],
)
export type RcpaEntry = typeof rcpaEntries.$inferSelect

/** The lines of an entry sync as its field `lines`. */
export const rcpaLines = sqliteTable(
  'rcpa_lines',
  {
    id: text().primaryKey(),
    entryId: text()
      .notNull()
      .references(() => rcpaEntries.id, { onDelete: 'cascade' }),
    /** The own product that `brand` is compared with. */
    product: text(),
    brand: text().notNull(),
    isOwn: booleanColumn().notNull(),
    units: integer().notNull(),
  },
  table => [index('rcpa_lines_entry').on(table.entryId)],
)
export type RcpaLine = typeof rcpaLines.$inferSelect
