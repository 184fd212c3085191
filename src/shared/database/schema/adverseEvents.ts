import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { booleanColumn, createUnsentIndex, pushedColumns } from './columns'

/** Null and an empty string mean that the author did not know the value. */
export const adverseEvents = sqliteTable(
  'adverse_events',
  {
    ...pushedColumns,
    repId: text().notNull(),
    territoryId: text(),
    /** Not a foreign key, so that the event outlives a discarded call. */
    callId: text(),
    reportedAt: text().notNull(),
    product: text().notNull().default(''),
    description: text().notNull().default(''),
    isSerious: booleanColumn(),
    reporterType: text({ enum: ['doctor', 'pharmacist', 'nurse', 'patient', 'other'] }),
    reporterName: text().notNull().default(''),
    reporterContact: text().notNull().default(''),
    patientAgeGroup: text({ enum: ['infant', 'child', 'adolescent', 'adult', 'elderly'] }),
    patientSex: text({ enum: ['female', 'male', 'other'] }),
    // The server sets these two.
    receivedAt: text(),
    forwardedAt: text(),
  },
  table => [index('adverse_events_call').on(table.callId), createUnsentIndex('adverse_events', table)],
)
export type AdverseEvent = typeof adverseEvents.$inferSelect
