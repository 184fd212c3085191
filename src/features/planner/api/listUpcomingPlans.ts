import { and, eq, gte, isNull, sql, type SQL } from 'drizzle-orm'
import { callPlans, type CallPlan, type Executor } from '@/shared/database'
import { getToday } from '@/shared/lib'

function matchUpcomingPlans(repId: string): SQL | undefined {
  return and(eq(callPlans.repId, repId), gte(callPlans.date, getToday()), isNull(callPlans.deletedAt))
}

/** Matches the rows of `doctors` for which `repId` has no pending plan from today on. */
export function matchUnplannedDoctors(repId: string): SQL {
  return sql`doctors.id not in (
    select doctor_id from call_plans where ${matchUpcomingPlans(repId)} and status = 'planned'
  )`
}

/** Returns the plans from today on, of any status, earliest first. */
export function listUpcomingPlans(
  executor: Executor,
  repId: string,
): Promise<Pick<CallPlan, 'doctorId' | 'date' | 'status'>[]> {
  return executor
    .select({ doctorId: callPlans.doctorId, date: callPlans.date, status: callPlans.status })
    .from(callPlans)
    .where(matchUpcomingPlans(repId))
    .orderBy(callPlans.date)
}
