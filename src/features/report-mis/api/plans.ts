import { and, between, count, desc, eq, inArray, lte, sql } from 'drizzle-orm'
import { getPlanStatus, isCountedPlan, isDonePlan, isVoidedPlan } from '@/entities/call-plan'
import { countWhere } from '@/entities/report'
import { callPlans, doctors, users, type Executor } from '@/shared/database'
import { getToday } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'

function isPlanInScope({ repIds, range }: ReportScope) {
  return and(
    inArray(callPlans.repId, repIds),
    between(callPlans.date, range.startDate, range.endDate),
    lte(callPlans.date, getToday()),
    isCountedPlan(),
  )
}

/** Returns one row per representative and date. That is the index order, so SQLite does not sort. */
export function countDuePlansByDate(executor: Executor, scope: ReportScope) {
  return executor
    .select({
      date: callPlans.date,
      planCount: count(),
      doneCount: countWhere(isDonePlan),
    })
    .from(callPlans)
    .where(isPlanInScope(scope))
    .groupBy(callPlans.repId, callPlans.date)
}

export async function listDuePlans(executor: Executor, scope: ReportScope) {
  const { id, repId, date, status } = callPlans
  const plans = await executor
    .select({
      id,
      repId,
      date,
      status,
      doctorName: doctors.name,
      specialty: doctors.specialty,
      repName: users.name,
      isVoided: sql`${isVoidedPlan}`.mapWith(Boolean),
    })
    .from(callPlans)
    .leftJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .leftJoin(users, eq(users.id, repId))
    .where(isPlanInScope(scope))
    .orderBy(desc(date), users.name, callPlans.sortOrder)
  const today = getToday()
  return plans.map(plan => ({ ...plan, status: getPlanStatus(plan, today) }))
}
