import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { createUnsentIndex, pulledColumns, pushedColumns } from './columns'

/** Units of a lot that the manager `createdBy` issued to `repId` or took back. */
export const stockMovements = sqliteTable(
  'stock_movements',
  {
    ...pushedColumns,
    repId: text().notNull(),
    territoryId: text(),
    kind: text({ enum: ['issue', 'return'] }).notNull(),
    product: text().notNull(),
    lotNumber: text().notNull(),
    expiryDate: text().notNull(),
    qty: integer().notNull(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [
    index('stock_movements_lot').on(table.repId, table.product, table.lotNumber, table.createdAt),
    createUnsentIndex('stock_movements', table),
  ],
)
export type StockMovement = typeof stockMovements.$inferSelect

/** Created by the server for a call that took part in exceeding a limit. */
export const sampleFlags = sqliteTable(
  'sample_flags',
  {
    ...pulledColumns,
    callId: text().notNull(),
    kind: text({ enum: ['yearly_limit', 'lot_balance'] }).notNull(),
    product: text().notNull(),
    /** Null for a yearly limit. */
    lotNumber: text(),
    allowedQty: integer().notNull(),
    givenQty: integer().notNull(),
  },
  table => [index('sample_flags_call').on(table.callId)],
)
export type SampleFlag = typeof sampleFlags.$inferSelect

/** Closes the flags of a call. */
export const sampleReviews = sqliteTable(
  'sample_reviews',
  {
    ...pushedColumns,
    callId: text().notNull(),
    repId: text().notNull(),
    territoryId: text(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
  },
  table => [index('sample_reviews_call').on(table.callId)],
)
