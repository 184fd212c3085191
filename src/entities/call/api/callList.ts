import { and, between, count, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import { calls, type Executor } from '@/shared/database'
import { filterBySearchText, normalizeText, type DateRange } from '@/shared/lib'

/** An omitted or false field does not restrict the list. */
export interface CallFilter {
  repId?: string
  /** Restricts the list to a team. */
  repIds?: string[]
  doctorId?: string
  range?: DateRange
  product?: string
  isOffLocation?: boolean
  isLate?: boolean
  isUnplanned?: boolean
  /** Matches the doctor's name, a discussed product or the note. */
  searchText?: string
}

const NO_LIMIT = -1

const isVoided = sql`calls.id in (select call_id from call_voids)`

const summaryColumns = {
  id: calls.id,
  repId: calls.repId,
  doctorName: calls.doctorName,
  doctorClass: calls.doctorClass,
  doctorSpecialty: calls.doctorSpecialty,
  callDate: calls.callDate,
  checkInAt: calls.checkInAt,
  checkOutAt: calls.checkOutAt,
  distanceM: calls.distanceM,
  offLocation: calls.offLocation,
  isLate: calls.isLate,
  lacksPosition: sql`(calls.lat is null and not calls.is_late)`.mapWith(Boolean),
  productsDiscussed: calls.productsDiscussed,
  feedbackScore: calls.feedbackScore,
  note: calls.note,
  nextVisit: calls.nextVisit,
  syncState: calls.syncState,
  isVoided: sql`${isVoided}`.mapWith(Boolean),
  repName: sql<string | null>`(select name from users where users.id = calls.rep_id)`,
  sampleCount: sql<number>`(select coalesce(sum(qty), 0) from sample_lines where call_id = calls.id)`,
}

async function createSearchCondition(executor: Executor, searchText = ''): Promise<SQL | undefined> {
  if (normalizeText(searchText) === '') {
    return undefined
  }
  // SQLite folds neither accents nor non-ASCII case, so the names are matched here.
  const rows = await executor.selectDistinct({ name: calls.doctorName }).from(calls)
  const names = filterBySearchText(rows, searchText, row => row.name).map(row => row.name)
  const pattern = `%${searchText.trim().replace(/[!%_]/g, '!$&')}%`
  return sql`(
    ${calls.doctorName} in (select value from json_each(${JSON.stringify(names)}))
    or ${calls.productsDiscussed} like ${pattern} escape '!'
    or ${calls.note} like ${pattern} escape '!'
  )`
}

async function createFilterCondition(executor: Executor, filter: CallFilter): Promise<SQL | undefined> {
  const { repId, repIds, doctorId, range, product, isOffLocation, isLate, isUnplanned, searchText } = filter
  return and(
    sql`calls.status = 'submitted'`,
    repId ? eq(calls.repId, repId) : undefined,
    repIds && inArray(calls.repId, repIds),
    doctorId ? eq(calls.doctorId, doctorId) : undefined,
    range && between(calls.callDate, range.startDate, range.endDate),
    product ? sql`${product} in (select value from json_each(${calls.productsDiscussed}))` : undefined,
    isOffLocation ? eq(calls.offLocation, true) : undefined,
    isLate ? eq(calls.isLate, true) : undefined,
    isUnplanned ? isNull(calls.planId) : undefined,
    await createSearchCondition(executor, searchText),
  )
}

/** Returns the submitted calls that match `filter`, newest first. Voided calls are included and marked. */
export async function listCalls(executor: Executor, filter: CallFilter, limit = NO_LIMIT) {
  return executor
    .select(summaryColumns)
    .from(calls)
    .where(await createFilterCondition(executor, filter))
    .orderBy(desc(calls.callDate), desc(calls.checkInAt))
    .limit(limit)
}

export type CallSummary = Awaited<ReturnType<typeof listCalls>>[number]

/** `callCount` excludes voided calls, so that it equals the figure in the reports. */
export async function countCalls(
  executor: Executor,
  filter: CallFilter,
): Promise<{ callCount: number; voidedCount: number }> {
  const totals = await executor
    .select({ rowCount: count(), voidedCount: sql<number>`count(*) filter (where ${isVoided})` })
    .from(calls)
    .where(await createFilterCondition(executor, filter))
    .get()
  const { rowCount, voidedCount } = totals!
  return { callCount: rowCount - voidedCount, voidedCount }
}
