import { and, count, desc, eq, sql } from 'drizzle-orm'
import { isLineOfEntry, sumUnits, sumUnitsByBrand, unitTotalColumns } from '@/entities/rcpa'
import { filterByRange, PREVIEW_ROW_COUNT, shiftPeriod } from '@/entities/report'
import { catalogEntries, doctors, rcpaEntries, rcpaLines, type Executor } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'
import { isEntryInScope } from './entries'

const TREND_OFFSETS = [-5, -4, -3, -2, -1, 0]

const competitorUnits = sql`${unitTotalColumns.totalUnits} - ${unitTotalColumns.ownUnits}`
// Division by zero yields null.
const ownShare = sql`1.0 * ${unitTotalColumns.ownUnits} / ${unitTotalColumns.totalUnits}`

const DOCTOR_ORDERS = {
  competitorUnits: desc(competitorUnits),
  highestShare: sql`${ownShare} desc nulls last`,
  lowestShare: sql`${ownShare} asc nulls last`,
}

export type DoctorOrder = keyof typeof DOCTOR_ORDERS

export function listDoctorShares(
  executor: Executor,
  { scope, order = 'competitorUnits' }: { scope: ReportScope; order?: DoctorOrder },
) {
  const name = sql<string>`coalesce(${doctors.name}, max(${rcpaEntries.doctorName}))`
  return executor
    .select({ id: rcpaEntries.doctorId, name, class: doctors.class, ...unitTotalColumns })
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .leftJoin(doctors, eq(doctors.id, rcpaEntries.doctorId))
    .where(isEntryInScope(scope))
    .groupBy(rcpaEntries.doctorId)
    .orderBy(DOCTOR_ORDERS[order], desc(unitTotalColumns.totalUnits), name)
}

export type DoctorShare = Awaited<ReturnType<typeof listDoctorShares>>[number]

/** Returns the totals of the five preceding periods and of `scope.range`, oldest first. */
async function readTrend(executor: Executor, scope: ReportScope) {
  const ranges = TREND_OFFSETS.map(offset => shiftPeriod(scope.range, offset))
  const days = await executor
    .select({ date: rcpaEntries.date, ...unitTotalColumns })
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .where(isEntryInScope({ ...scope, range: { ...scope.range, startDate: ranges[0]!.startDate } }))
    .groupBy(rcpaEntries.repId, rcpaEntries.date)
  return ranges.map(range => ({
    range,
    ownUnits: sumBy(filterByRange(days, range), day => day.ownUnits),
    totalUnits: sumBy(filterByRange(days, range), day => day.totalUnits),
  }))
}

function listBrandUnits(executor: Executor, scope: ReportScope) {
  const { product, brand, isOwn } = rcpaLines
  return executor
    .select({ product, brand, isOwn, units: unitTotalColumns.totalUnits })
    .from(rcpaEntries)
    .innerJoin(rcpaLines, isLineOfEntry)
    .where(isEntryInScope(scope))
    .groupBy(product, brand, isOwn)
}

type BrandRows = Awaited<ReturnType<typeof listBrandUnits>>

const rankCompetitors = (rows: BrandRows) => sumUnitsByBrand(rows.filter(row => !row.isOwn && row.units > 0))

/** Returns the audited products and those of the catalog, most units first. */
async function listProducts(executor: Executor, brandRows: BrandRows) {
  const catalogRows = await executor
    .select({ product: catalogEntries.name })
    .from(catalogEntries)
    .where(and(eq(catalogEntries.kind, 'product'), eq(catalogEntries.isRetired, false)))
    .orderBy(catalogEntries.name)
  return [...new Set([...brandRows, ...catalogRows].map(row => row.product))]
    .map(product => {
      const rows = brandRows.filter(row => row.product === product)
      return { product, ...sumUnits(rows), topCompetitor: rankCompetitors(rows)[0]?.brand }
    })
    .sort((left, right) => right.totalUnits - left.totalUnits)
}

export async function readRcpaData(executor: Executor, scope: ReportScope) {
  const trend = await readTrend(executor, scope)
  const brandRows = await listBrandUnits(executor, scope)
  const entries = await executor
    .select({ entryCount: count() })
    .from(rcpaEntries)
    .where(isEntryInScope(scope))
    .get()
  return {
    entryCount: entries!.entryCount,
    totals: trend.at(-1)!,
    previousTotals: trend.at(-2)!,
    trend,
    products: await listProducts(executor, brandRows),
    competitors: rankCompetitors(brandRows),
    topDoctors: await listDoctorShares(executor, { scope }).limit(PREVIEW_ROW_COUNT),
  }
}

export type RcpaData = Awaited<ReturnType<typeof readRcpaData>>
