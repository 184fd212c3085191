import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'
import { booleanColumn, createUnsentIndex, listColumn, pushedColumns } from './columns'
import { DOCTOR_CLASSES } from './customers'

export const calls = sqliteTable(
  'calls',
  {
    ...pushedColumns,
    repId: text().notNull(),
    territoryId: text(),
    doctorId: text().notNull(),
    doctorName: text().notNull(),
    doctorClass: text({ enum: DOCTOR_CLASSES }).notNull(),
    doctorSpecialty: text().notNull(),
    planId: text(),
    /** The local date at check-in. */
    callDate: text().notNull(),
    checkInAt: text().notNull(),
    checkOutAt: text(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    distanceM: real(),
    /** Null if the position or the doctor's tag is missing, or the position is too coarse to decide. */
    offLocation: booleanColumn(),
    isLate: booleanColumn().notNull().default(false),
    productsDiscussed: listColumn(),
    feedbackScore: integer(),
    note: text().notNull().default(''),
    nextVisit: text(),
    /** SVG path data of the doctor's signature for the samples. */
    signature: text(),
    /** A draft is never pushed. */
    status: text({ enum: ['draft', 'submitted'] }).notNull(),
  },
  table => [
    index('calls_rep_date').on(table.repId, table.callDate),
    index('calls_doctor_date').on(table.doctorId, table.callDate, table.feedbackScore),
    index('calls_date').on(table.callDate, table.checkInAt),
    index('calls_doctor_name').on(table.doctorName),
    uniqueIndex('calls_single_draft')
      .on(table.status)
      .where(sql`status = 'draft'`),
    createUnsentIndex('calls', table),
  ],
)
export type Call = typeof calls.$inferSelect

const callIdColumn = () => text().references(() => calls.id, { onDelete: 'cascade' })

export const sampleLines = sqliteTable(
  'sample_lines',
  {
    id: text().primaryKey(),
    callId: callIdColumn().notNull(),
    /** A copy of the call's `repId`, so that a lot's balance is a sum over one index. */
    repId: text().notNull(),
    product: text().notNull(),
    qty: integer().notNull(),
    lotNumber: text(),
  },
  table => [
    index('sample_lines_call').on(table.callId),
    index('sample_lines_lot').on(table.product, table.lotNumber, table.repId, table.qty),
  ],
)
export type SampleLine = typeof sampleLines.$inferSelect

/** An event with a `callId` travels with its call and leaves the sync columns at their defaults. */
export const viewEvents = sqliteTable(
  'view_events',
  {
    ...pushedColumns,
    callId: callIdColumn(),
    repId: text().notNull(),
    collateralId: text().notNull(),
    collateralVersion: integer(),
    slideIndex: integer().notNull(),
    startedAt: text().notNull(),
    seconds: integer().notNull(),
    liked: booleanColumn().notNull().default(false),
  },
  table => [
    index('view_events_call').on(table.callId),
    index('view_events_liked')
      .on(table.callId, table.collateralId, table.collateralVersion, table.slideIndex)
      .where(sql`liked = 1`),
    createUnsentIndex('view_events', table),
  ],
)
export type ViewEvent = typeof viewEvents.$inferSelect

/**
 * Device only: the view events of a call, with one row per version of an item. A team's month has
 * too many events to group them in SQL. `replaceViewSummaries` writes the rows.
 */
export const viewSummaries = sqliteTable(
  'view_summaries',
  {
    callId: callIdColumn().notNull(),
    collateralId: text().notNull(),
    collateralVersion: integer(),
    /** Comma-separated, with one element per event, in the order of `seconds`. */
    slideIndexes: text().notNull(),
    seconds: text().notNull(),
  },
  table => [index('view_summaries_call').on(table.callId)],
)

export const formAnswers = sqliteTable(
  'form_answers',
  {
    id: text().primaryKey(),
    callId: callIdColumn().notNull(),
    collateralId: text().notNull(),
    collateralVersion: integer().notNull(),
    question: text().notNull(),
    /** One element, or one per selected option of a multiple-choice question. */
    answers: listColumn(),
    answeredAt: text().notNull(),
  },
  table => [index('form_answers_call').on(table.callId)],
)
export type FormAnswer = typeof formAnswers.$inferSelect

/** Device only: the ordered playlist of the open call. */
export const playlistItems = sqliteTable('playlist_items', {
  collateralId: text().primaryKey(),
  callId: callIdColumn().notNull(),
  sortOrder: integer().notNull(),
})

/** Device only: the open call's report form. A keystroke that wrote to `calls` would refresh every list. */
export const reportDrafts = sqliteTable('report_drafts', {
  callId: callIdColumn().primaryKey(),
  formValues: text({ mode: 'json' }).$type<object>().notNull(),
})

export const callVoids = sqliteTable(
  'call_voids',
  {
    ...pushedColumns,
    callId: text().notNull(),
    repId: text().notNull(),
    territoryId: text(),
    createdBy: text().notNull(),
    createdAt: text().notNull(),
    reason: text().notNull(),
  },
  table => [index('call_voids_call').on(table.callId)],
)
export type CallVoid = typeof callVoids.$inferSelect
