import { eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import {
  adverseEvents,
  callPlans,
  calls,
  callVoids,
  catalogEntries,
  chemists,
  collateral,
  collateralVersions,
  doctors,
  formAnswers,
  geofences,
  rcpaEntries,
  rcpaLines,
  replaceViewSummaries,
  sampleFlags,
  sampleLines,
  sampleReviews,
  slides,
  stockMovements,
  territories,
  users,
  viewEvents,
  type EditableTable,
  type Executor,
  type PushedTable,
  type SyncScope,
  type User,
} from '@/shared/database'

/** Rows that travel as the list `field` of their parent. */
export interface ChildType {
  field: string
  table: SQLiteTable
  /** The field that holds the parent's ID. The list's items omit it. */
  parentKey: string
  /** Fields that equal the parent's field of the same name. The list's items omit them. */
  inheritedFields?: string[]
}

export interface RecordType {
  /** The key in the API's request and response bodies. */
  name: string
  scope: SyncScope
  table: SQLiteTable & Record<'id' | 'isStale', SQLiteColumn>
  children?: ChildType[]
  /** Columns that exist on the device only, besides the sync columns. */
  localFields?: string[]
  /** Updates derived rows after the records with `ids` and their children were written. */
  afterStore?(executor: Executor, ids: string[]): Promise<void>
}

export type PushedTypeName =
  | 'adverseEvents'
  | 'doctors'
  | 'chemists'
  | 'callPlans'
  | 'geofences'
  | 'calls'
  | 'rcpaEntries'
  | 'viewEvents'
  | 'callVoids'
  | 'stockMovements'
  | 'sampleReviews'

export interface PushedType extends RecordType {
  name: PushedTypeName
  table: PushedTable
  /** The name, the time of the change and any scheduled date, which identify a row to the user. */
  summary: { label: SQLWrapper; time: SQLiteColumn; date?: SQLiteColumn }
  /** The server updates fields of the otherwise immutable record. */
  hasServerFields?: boolean
  /** Matches the rows that are pushed as records of this type. The default is every row. */
  pushCondition?: SQL
  /** Matches the pending rows that count as an action of the user. The default is every row. */
  countCondition?: SQL
  /** Matches the rows that `user` may write. The default is every row. */
  getWriteCondition?(user: User): SQL
}

/** In push order: a type comes after the types that it refers to. */
export const pushedTypes: PushedType[] = [
  // First, so that a short connection carries the most urgent records.
  {
    name: 'adverseEvents',
    scope: 'tx',
    table: adverseEvents,
    summary: { label: adverseEvents.product, time: adverseEvents.reportedAt },
    hasServerFields: true,
    getWriteCondition: user => eq(adverseEvents.repId, user.id),
  },
  {
    name: 'doctors',
    scope: 'master',
    table: doctors,
    summary: { label: doctors.name, time: doctors.updatedAt },
  },
  {
    name: 'chemists',
    scope: 'master',
    table: chemists,
    summary: { label: chemists.name, time: chemists.updatedAt },
  },
  {
    name: 'callPlans',
    scope: 'master',
    table: callPlans,
    localFields: ['sourceCallId'],
    summary: {
      label: sql`(select name from doctors where doctors.id = call_plans.doctor_id)`,
      time: callPlans.updatedAt,
      date: callPlans.date,
    },
    countCondition: sql`not exists (select 1 from calls where calls.id = call_plans.source_call_id and calls.sync_state <> 'synced')`,
    getWriteCondition: user => (user.role === 'manager' ? sql`true` : eq(callPlans.repId, user.id)),
  },
  {
    name: 'geofences',
    scope: 'master',
    table: geofences,
    summary: { label: geofences.label, time: geofences.updatedAt },
    getWriteCondition: user => (user.role === 'manager' ? sql`true` : sql`false`),
  },
  {
    name: 'stockMovements',
    scope: 'master',
    table: stockMovements,
    summary: { label: stockMovements.lotNumber, time: stockMovements.createdAt },
    getWriteCondition: user => eq(stockMovements.createdBy, user.id),
  },
  {
    name: 'calls',
    scope: 'tx',
    table: calls,
    children: [
      { field: 'sampleLines', table: sampleLines, parentKey: 'callId', inheritedFields: ['repId'] },
      { field: 'viewEvents', table: viewEvents, parentKey: 'callId', inheritedFields: ['repId'] },
      { field: 'formAnswers', table: formAnswers, parentKey: 'callId' },
    ],
    afterStore: replaceViewSummaries,
    summary: { label: calls.doctorName, time: calls.checkInAt },
    pushCondition: eq(calls.status, 'submitted'),
    getWriteCondition: user => eq(calls.repId, user.id),
  },
  {
    name: 'rcpaEntries',
    scope: 'tx',
    table: rcpaEntries,
    children: [{ field: 'lines', table: rcpaLines, parentKey: 'entryId' }],
    summary: { label: rcpaEntries.chemistName, time: rcpaEntries.updatedAt },
    getWriteCondition: user => eq(rcpaEntries.repId, user.id),
  },
  {
    name: 'viewEvents',
    scope: 'tx',
    table: viewEvents,
    summary: {
      label: sql`(select title from collateral where collateral.id = view_events.collateral_id)`,
      time: viewEvents.startedAt,
    },
    pushCondition: isNull(viewEvents.callId),
    countCondition: sql`false`,
    getWriteCondition: user => eq(viewEvents.repId, user.id),
  },
  {
    name: 'callVoids',
    scope: 'tx',
    table: callVoids,
    summary: {
      label: sql`(select doctor_name from calls where calls.id = call_voids.call_id)`,
      time: callVoids.createdAt,
    },
    getWriteCondition: user => eq(callVoids.createdBy, user.id),
  },
  {
    name: 'sampleReviews',
    scope: 'tx',
    table: sampleReviews,
    summary: {
      label: sql`(select doctor_name from calls where calls.id = sample_reviews.call_id)`,
      time: sampleReviews.createdAt,
    },
    getWriteCondition: user => eq(sampleReviews.createdBy, user.id),
  },
]

export const recordTypes: RecordType[] = [
  { name: 'users', scope: 'master', table: users },
  { name: 'territories', scope: 'master', table: territories },
  { name: 'catalogEntries', scope: 'master', table: catalogEntries },
  {
    name: 'collateral',
    scope: 'master',
    table: collateral,
    children: [
      { field: 'versions', table: collateralVersions, parentKey: 'collateralId' },
      { field: 'slides', table: slides, parentKey: 'collateralId' },
    ],
  },
  { name: 'sampleFlags', scope: 'tx', table: sampleFlags },
  ...pushedTypes,
]

export function isPushedType(type: RecordType): type is PushedType {
  return 'syncState' in type.table
}

export function isEditableTable(table: SQLiteTable): table is EditableTable {
  return 'changedFields' in table
}

export function getPushedType(name: PushedTypeName): PushedType {
  return pushedTypes.find(type => type.name === name)!
}
