import { and, between, count, desc, eq, inArray, lte, sql } from 'drizzle-orm'
import { getPlanStatus, isCountedPlan } from '@/entities/call-plan'
import { countWhere } from '@/entities/report'
import { callPlans, doctors, isCountedCall, users, type Executor } from '@/shared/database'
import { getToday } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'

/** Matches a plan whose every call was voided. Its stored status remains `done`. */
const isVoidedPlan = sql`(call_plans.id in (
  select voided.plan_id from call_voids cross join calls as voided on voided.id = call_voids.call_id
  where voided.plan_id is not null and not exists (
    select 1 from calls
    where calls.doctor_id = voided.doctor_id and calls.plan_id = voided.plan_id and ${isCountedCall}
  )
))`

/** The query must left-join `doctors` and `users`: a doctor who changed territory may have no row. */
function isPlanInScope({ repIds, range }: ReportScope) {
  return and(
    inArray(callPlans.repId, repIds),
    between(callPlans.date, range.startDate, range.endDate),
    lte(callPlans.date, getToday()),
    isCountedPlan(),
  )
}

export function countDuePlansByDate(executor: Executor, scope: ReportScope) {
  return executor
    .select({
      date: callPlans.date,
      planCount: count(),
      doneCount: countWhere(sql`${callPlans.status} = 'done' and not ${isVoidedPlan}`),
    })
    .from(callPlans)
    .leftJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .leftJoin(users, eq(users.id, callPlans.repId))
    .where(isPlanInScope(scope))
    .groupBy(callPlans.date)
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
  return plans.map(plan => ({ ...plan, status: plan.isVoided ? 'missed' : getPlanStatus(plan, today) }))
}
