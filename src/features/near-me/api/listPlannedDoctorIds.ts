import { and, eq, isNull } from 'drizzle-orm'
import { callPlans, type Executor } from '@/shared/database'

/** Returns the doctors of the pending plans on `date`. `listPendingPlans` also reads their details and calls. */
export async function listPlannedDoctorIds(
  executor: Executor,
  repId: string,
  date: string,
): Promise<string[]> {
  const plans = await executor
    .select({ doctorId: callPlans.doctorId })
    .from(callPlans)
    .where(
      and(
        eq(callPlans.repId, repId),
        eq(callPlans.date, date),
        eq(callPlans.status, 'planned'),
        isNull(callPlans.deletedAt),
      ),
    )
  return plans.map(plan => plan.doctorId)
}
