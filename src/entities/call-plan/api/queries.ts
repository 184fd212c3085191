import { and, between, count, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm'
import { callPlans, doctors, type CallPlan, type Doctor, type Executor } from '@/shared/database'
import { getToday, type DateRange } from '@/shared/lib'
import { getPlanStatus } from '../model/planStatus'

export type DayPlan = Pick<CallPlan, 'id' | 'status'> & {
  doctor: Pick<Doctor, 'id' | 'name' | 'specialty' | 'clinic' | 'class' | 'lat' | 'lng'>
}

export interface PlanCounts {
  date: string
  planCount: number
  doneCount: number
}

export const isActiveDoctor = and(eq(doctors.active, true), isNull(doctors.deletedAt))

/** False if the plan's doctor does not sync to its representative. A manager reads the whole team's doctors. */
const isDoctorReadable = sql`not exists (
  select 1 from users as rep
  where rep.id = call_plans.rep_id and rep.role = 'rep'
    and rep.id <> doctors.owner_id and rep.territory_id is not doctors.territory_id
)`

/**
 * Excludes tombstones, and pending plans whose doctor can no longer be called. A done or missed plan counts
 * regardless of later changes to its doctor. The query must join `doctors`.
 */
export function isCountedPlan(): SQL | undefined {
  return and(
    isNull(callPlans.deletedAt),
    or(
      ne(callPlans.status, 'planned'),
      lt(callPlans.date, getToday()),
      and(isActiveDoctor, isDoctorReadable),
    ),
  )
}

/** Returns the day's plans in visiting order, each with the status from `getPlanStatus`. */
export async function listDayPlans(executor: Executor, repId: string, date: string): Promise<DayPlan[]> {
  const { id, name, specialty, clinic, lat, lng } = doctors
  const plans = await executor
    .select({
      id: callPlans.id,
      status: callPlans.status,
      doctor: { id, name, specialty, clinic, class: doctors.class, lat, lng },
    })
    .from(callPlans)
    .innerJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .where(and(eq(callPlans.repId, repId), eq(callPlans.date, date), isCountedPlan()))
    .orderBy(callPlans.sortOrder, callPlans.id)
  const today = getToday()
  return plans.map(plan => ({ ...plan, status: getPlanStatus({ status: plan.status, date }, today) }))
}

/** Returns one row for each date of `range` that has a plan. */
export function countPlansByDate(executor: Executor, repId: string, range: DateRange): Promise<PlanCounts[]> {
  return executor
    .select({
      date: callPlans.date,
      planCount: count(),
      doneCount: sql<number>`count(*) filter (where ${callPlans.status} = 'done')`,
    })
    .from(callPlans)
    .innerJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .where(
      and(
        eq(callPlans.repId, repId),
        between(callPlans.date, range.startDate, range.endDate),
        isCountedPlan(),
      ),
    )
    .groupBy(callPlans.date)
}
