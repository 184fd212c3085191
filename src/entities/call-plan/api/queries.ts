import { and, between, count, eq, sql } from 'drizzle-orm'
import {
  callPlans,
  doctors,
  isCountedCall,
  type CallPlan,
  type Doctor,
  type Executor,
} from '@/shared/database'
import { getToday, type DateRange } from '@/shared/lib'
import { getPlanStatus } from '../model/planStatus'
import { isCountedPlan, isDonePlan, isVoidedPlan } from './conditions'

export type PlannedDoctor = Pick<Doctor, 'id' | 'name' | 'specialty' | 'clinic' | 'class' | 'lat' | 'lng'>

export interface DayPlan extends Pick<CallPlan, 'id' | 'doctorId' | 'status'> {
  /** Null if the doctor moved to another territory after the plan was done or missed. */
  doctor: PlannedDoctor | null
  /** If `doctor` is null, the name that the newest call stored, or null without a call. */
  doctorName: string | null
  /** The call that completed the plan. It is a voided call only if `isVoided`. */
  callId: string | null
  isVoided: boolean
  /** True if a call report set this date as the next visit. */
  isNextVisit: boolean
}

export type PendingPlan = DayPlan & { doctor: PlannedDoctor }

export interface PlanCounts {
  date: string
  planCount: number
  doneCount: number
}

const doctorName = sql<string | null>`coalesce(doctors.name, (
  select doctor_name from calls where calls.doctor_id = call_plans.doctor_id order by call_date desc limit 1
))`

const callId = sql<string | null>`(
  select calls.id from calls where calls.doctor_id = call_plans.doctor_id and calls.plan_id = call_plans.id
  order by ${isCountedCall} desc limit 1
)`

const isNextVisit = sql`exists (
  select 1 from calls
  where calls.doctor_id = call_plans.doctor_id and calls.rep_id = call_plans.rep_id
    and calls.next_visit = call_plans.date
)`

/** Returns the day's plans in visiting order, each with the status from `getPlanStatus`. */
export async function listDayPlans(executor: Executor, repId: string, date: string): Promise<DayPlan[]> {
  const { id, name, specialty, clinic, lat, lng } = doctors
  const plans = await executor
    .select({
      id: callPlans.id,
      doctorId: callPlans.doctorId,
      status: callPlans.status,
      doctor: { id, name, specialty, clinic, class: doctors.class, lat, lng },
      doctorName,
      callId,
      isNextVisit: isNextVisit.mapWith(Boolean),
      isVoided: sql`${isVoidedPlan}`.mapWith(Boolean),
    })
    .from(callPlans)
    .leftJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .where(and(eq(callPlans.repId, repId), eq(callPlans.date, date), isCountedPlan()))
    .orderBy(callPlans.sortOrder, callPlans.id)
  const today = getToday()
  return plans.map(plan => ({ ...plan, status: getPlanStatus({ ...plan, date }, today) }))
}

/** A pending plan always has its doctor, because `isCountedPlan` excludes it otherwise. */
export function isPendingPlan(plan: DayPlan): plan is PendingPlan {
  return plan.status === 'planned'
}

export async function listPendingPlans(
  executor: Executor,
  repId: string,
  date: string,
): Promise<PendingPlan[]> {
  return (await listDayPlans(executor, repId, date)).filter(isPendingPlan)
}

/** Returns one row for each date of `range` that has a plan, earliest first. */
export function countPlansByDate(executor: Executor, repId: string, range: DateRange): Promise<PlanCounts[]> {
  return executor
    .select({
      date: callPlans.date,
      planCount: count(),
      doneCount: sql<number>`count(*) filter (where ${isDonePlan})`,
    })
    .from(callPlans)
    .where(
      and(
        eq(callPlans.repId, repId),
        between(callPlans.date, range.startDate, range.endDate),
        isCountedPlan(),
      ),
    )
    .groupBy(callPlans.date)
    .orderBy(callPlans.date)
}
