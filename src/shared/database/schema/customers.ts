import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { booleanColumn, createUnsentIndex, editableColumns, listColumn } from './columns'

export const DOCTOR_CLASSES = ['A', 'B', 'C'] as const
export type DoctorClass = (typeof DOCTOR_CLASSES)[number]

const customerColumns = {
  ...editableColumns,
  ownerId: text().notNull(),
  territoryId: text(),
  name: text().notNull(),
  address: text().notNull().default(''),
  phone: text(),
  lat: real(),
  lng: real(),
  taggedAt: text(),
}

export const doctors = sqliteTable(
  'doctors',
  {
    ...customerColumns,
    registryId: text(),
    specialty: text().notNull(),
    clinic: text().notNull().default(''),
    class: text({ enum: DOCTOR_CLASSES }).notNull(),
    /** Null selects the default of the class. */
    monthlyCallTarget: integer(),
    interests: listColumn(),
    active: booleanColumn().notNull().default(true),
    /** Tags that were replaced before a push, for the audit trail. Storing the server's copy clears them. */
    replacedTags: listColumn<{ lat: number; lng: number; taggedAt: string; editedAt: string }>(),
  },
  table => [index('doctors_owner').on(table.ownerId), createUnsentIndex('doctors', table)],
)
export type Doctor = typeof doctors.$inferSelect

export const chemists = sqliteTable('chemists', customerColumns, table => [
  createUnsentIndex('chemists', table),
])
export type Chemist = typeof chemists.$inferSelect
