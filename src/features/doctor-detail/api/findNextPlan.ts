import { and, eq, gte } from 'drizzle-orm'
import { isCountedPlan } from '@/entities/call-plan'
import { callPlans, type CallPlan, type Executor, type User } from '@/shared/database'

/** Returns the earliest pending plan from `today` on: a representative's own, or anyone's for a manager. */
export function findNextPlan(
  executor: Executor,
  doctorId: string,
  user: Pick<User, 'id' | 'role'>,
  today: string,
): Promise<Pick<CallPlan, 'date' | 'repId'> | undefined> {
  return executor
    .select({ date: callPlans.date, repId: callPlans.repId })
    .from(callPlans)
    .where(
      and(
        eq(callPlans.doctorId, doctorId),
        gte(callPlans.date, today),
        eq(callPlans.status, 'planned'),
        isCountedPlan(),
        user.role === 'rep' ? eq(callPlans.repId, user.id) : undefined,
      ),
    )
    .orderBy(callPlans.date)
    .limit(1)
    .get()
}
