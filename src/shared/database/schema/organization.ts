import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { booleanColumn, listColumn, pulledColumns } from './columns'

export const users = sqliteTable('users', {
  ...pulledColumns,
  authId: text().notNull(),
  name: text().notNull(),
  email: text().notNull(),
  role: text({ enum: ['rep', 'manager', 'admin'] }).notNull(),
  managerId: text(),
  territoryId: text(),
  active: booleanColumn().notNull().default(true),
  /** Null once the user has a password. */
  invitationExpiresAt: text(),
})
export type User = typeof users.$inferSelect

export const territories = sqliteTable('territories', {
  ...pulledColumns,
  name: text().notNull(),
  parentId: text(),
  deletedAt: text(),
})
export type Territory = typeof territories.$inferSelect

export const catalogEntries = sqliteTable('catalog_entries', {
  ...pulledColumns,
  kind: text({ enum: ['product', 'topic', 'specialty'] }).notNull(),
  name: text().notNull(),
  isRetired: booleanColumn().notNull().default(false),
  competitorBrands: listColumn(),
  yearlySampleLimit: integer(),
  requiresSignature: booleanColumn().notNull().default(false),
})
export type CatalogEntry = typeof catalogEntries.$inferSelect
