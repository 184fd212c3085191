import { and, between, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import { rcpaEntries, rcpaLines, type Executor } from '@/shared/database'
import type { DateRange } from '@/shared/lib'
import type { UnitTotals } from '../model/share'

/** An omitted field does not restrict the entries. */
export interface RcpaFilter {
  repId?: string
  doctorId?: string
  chemistId?: string
  range?: DateRange
}

/** The SQL form of `sumUnits`, for the select list of a query on `rcpa_lines`. */
export const unitTotalColumns = {
  ownUnits: sql<number>`coalesce(sum(rcpa_lines.units) filter (where rcpa_lines.is_own), 0)`,
  totalUnits: sql<number>`coalesce(sum(rcpa_lines.units), 0)`,
}

export const isLineOfEntry = eq(rcpaLines.entryId, rcpaEntries.id)

/** Matches the rows of `rcpa_entries` that pass `filter` and are not deleted. */
export function createRcpaCondition({ repId, doctorId, chemistId, range }: RcpaFilter): SQL | undefined {
  return and(
    isNull(rcpaEntries.deletedAt),
    repId === undefined ? undefined : eq(rcpaEntries.repId, repId),
    doctorId === undefined ? undefined : eq(rcpaEntries.doctorId, doctorId),
    chemistId === undefined ? undefined : eq(rcpaEntries.chemistId, chemistId),
    range && between(rcpaEntries.date, range.startDate, range.endDate),
  )
}

/** Returns the newest `limit` entries with their unit totals. */
export function listRcpaEntries(executor: Executor, filter: RcpaFilter, limit: number) {
  const { id, date, chemistName, doctorName, updatedAt } = rcpaEntries
  const newestFirst = [desc(date), desc(updatedAt)]
  const newestIds = executor
    .select({ id })
    .from(rcpaEntries)
    .where(createRcpaCondition(filter))
    .orderBy(...newestFirst)
    .limit(limit)
  const products = sql`json_group_array(distinct rcpa_lines.product) filter (where rcpa_lines.product is not null)`
  return executor
    .select({
      id,
      date,
      chemistName,
      doctorName,
      products: products.mapWith((json: string) => (JSON.parse(json) as string[]).sort()),
      ...unitTotalColumns,
    })
    .from(rcpaEntries)
    .leftJoin(rcpaLines, isLineOfEntry)
    .where(inArray(id, newestIds))
    .groupBy(id)
    .orderBy(...newestFirst)
}

export type RcpaEntrySummary = Awaited<ReturnType<typeof listRcpaEntries>>[number]

export async function readUnitTotals(executor: Executor, filter: RcpaFilter): Promise<UnitTotals> {
  const totals = await executor
    .select(unitTotalColumns)
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .where(createRcpaCondition(filter))
    .get()
  return totals!
}

/** `product` is null for the lines that are compared with no product. The largest total comes first. */
export function listProductTotals(executor: Executor, filter: RcpaFilter) {
  return executor
    .select({ product: rcpaLines.product, ...unitTotalColumns })
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .where(createRcpaCondition(filter))
    .groupBy(rcpaLines.product)
    .orderBy(desc(unitTotalColumns.totalUnits), rcpaLines.product)
}

export function listDoctorTotals(executor: Executor, filter: RcpaFilter) {
  return executor
    .select({ doctorId: rcpaEntries.doctorId, ...unitTotalColumns })
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .where(createRcpaCondition(filter))
    .groupBy(rcpaEntries.doctorId)
}
