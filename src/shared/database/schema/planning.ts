import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { createUnsentIndex, editableColumns } from './columns'

export const callPlans = sqliteTable(
  'call_plans',
  {
    ...editableColumns,
    repId: text().notNull(),
    territoryId: text(),
    doctorId: text().notNull(),
    date: text().notNull(),
    status: text({ enum: ['planned', 'done', 'missed'] })
      .notNull()
      .default('planned'),
    sortOrder: integer().notNull().default(0),
    /** Device only: the call that completed or created the plan. While it is unsent, the two count as one item. */
    sourceCallId: text(),
  },
  table => [
    index('call_plans_rep_date').on(table.repId, table.date),
    index('call_plans_doctor_date').on(table.doctorId, table.date),
    createUnsentIndex('call_plans', table),
  ],
)
export type CallPlan = typeof callPlans.$inferSelect

export const geofences = sqliteTable('geofences', {
  ...editableColumns,
  createdBy: text().notNull(),
  territoryId: text(),
  lat: real().notNull(),
  lng: real().notNull(),
  radiusM: integer().notNull(),
  label: text().notNull(),
  doctorId: text(),
})
export type Geofence = typeof geofences.$inferSelect
