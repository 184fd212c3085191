import { and, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm'
import { callPlans, doctors, isCountedCall } from '@/shared/database'
import { getToday } from '@/shared/lib'

export const isActiveDoctor = and(eq(doctors.active, true), isNull(doctors.deletedAt))

/** False if the plan's doctor does not sync to its representative. A manager reads the whole team's doctors. */
const isDoctorReadable = sql`not exists (
  select 1 from users as rep
  where rep.id = call_plans.rep_id and rep.role = 'rep'
    and rep.id <> doctors.owner_id and rep.territory_id is not doctors.territory_id
)`

/**
 * Excludes tombstones, and pending plans whose doctor can no longer be called. A done or missed plan counts
 * regardless of later changes to its doctor.
 */
export function isCountedPlan(): SQL | undefined {
  return and(
    isNull(callPlans.deletedAt),
    or(
      ne(callPlans.status, 'planned'),
      lt(callPlans.date, getToday()),
      sql`exists (select 1 from doctors where doctors.id = call_plans.doctor_id and ${isActiveDoctor} and ${isDoctorReadable})`,
    ),
  )
}

/**
 * Matches a plan whose every call was voided. Its stored status remains `done`.
 * The calls of one plan have the same doctor and date, which `calls_doctor_date` finds directly.
 */
export const isVoidedPlan = sql`(call_plans.id in (
  select voided.plan_id from call_voids cross join calls as voided on voided.id = call_voids.call_id
  where voided.plan_id is not null and not exists (
    select 1 from calls
    where calls.doctor_id = voided.doctor_id and calls.call_date = voided.call_date
      and calls.plan_id = voided.plan_id and ${isCountedCall}
  )
))`

export const isDonePlan = sql`(call_plans.status = 'done' and not ${isVoidedPlan})`
