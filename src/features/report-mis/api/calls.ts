import { and, count, desc, eq, isNull, sql } from 'drizzle-orm'
import { countWhere, isCallInScope } from '@/entities/report'
import { calls, sampleLines, type Executor } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'

const repName = sql<string | null>`(select name from users where users.id = calls.rep_id)`

/** Returns one row per representative and date with a call, newest first. */
export function listWorkingDays(executor: Executor, scope: ReportScope) {
  return executor
    .select({
      repId: calls.repId,
      repName,
      date: calls.callDate,
      callCount: count(),
      unplannedCount: countWhere(isNull(calls.planId)),
    })
    .from(calls)
    .where(isCallInScope(scope))
    .groupBy(calls.repId, calls.callDate)
    .orderBy(desc(calls.callDate), repName)
}

export async function countCallsByProduct(executor: Executor, scope: ReportScope) {
  // Few distinct lists exist, so grouping first avoids parsing the JSON of each call.
  const lists = await executor
    .select({ products: calls.productsDiscussed, callCount: count() })
    .from(calls)
    .where(isCallInScope(scope))
    .groupBy(calls.productsDiscussed)
  return [...new Set(lists.flatMap(list => list.products))]
    .sort()
    .map(product => ({
      product,
      callCount: sumBy(lists, list => (list.products.includes(product) ? list.callCount : 0)),
    }))
    .sort((left, right) => right.callCount - left.callCount)
}

export function sumSamplesByProduct(executor: Executor, scope: ReportScope) {
  const sampleCount = sql<number>`sum(${sampleLines.qty})`
  return executor
    .select({ product: sampleLines.product, sampleCount })
    .from(calls)
    .innerJoin(sampleLines, eq(sampleLines.callId, calls.id))
    .where(isCallInScope(scope))
    .groupBy(sampleLines.product)
    .orderBy(desc(sampleCount), sampleLines.product)
}

export function listIssuedSamples(
  executor: Executor,
  { scope, product }: { scope: ReportScope; product?: string },
) {
  const { id, callId, qty } = sampleLines
  return executor
    .select({
      id,
      callId,
      qty,
      product: sampleLines.product,
      date: calls.callDate,
      doctorName: calls.doctorName,
      repName,
    })
    .from(calls)
    .innerJoin(sampleLines, eq(callId, calls.id))
    .where(and(isCallInScope(scope), product === undefined ? undefined : eq(sampleLines.product, product)))
    .orderBy(desc(calls.callDate), desc(calls.checkInAt))
}
