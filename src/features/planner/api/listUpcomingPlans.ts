import { and, eq, gte, isNull } from 'drizzle-orm'
import { callPlans, type CallPlan, type Executor } from '@/shared/database'
import { getToday } from '@/shared/lib'

/** Returns the plans from today on, of any status, earliest first. */
export function listUpcomingPlans(
  executor: Executor,
  repId: string,
): Promise<Pick<CallPlan, 'doctorId' | 'date' | 'status'>[]> {
  return executor
    .select({ doctorId: callPlans.doctorId, date: callPlans.date, status: callPlans.status })
    .from(callPlans)
    .where(and(eq(callPlans.repId, repId), gte(callPlans.date, getToday()), isNull(callPlans.deletedAt)))
    .orderBy(callPlans.date)
}

export async function listUpcomingPendingPlans(
  executor: Executor,
  repId: string,
): Promise<Pick<CallPlan, 'doctorId' | 'date'>[]> {
  return (await listUpcomingPlans(executor, repId)).filter(plan => plan.status === 'planned')
}
