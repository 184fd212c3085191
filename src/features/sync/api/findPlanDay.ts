import { eq } from 'drizzle-orm'
import { callPlans, type CallPlan, type Executor } from '@/shared/database'

export function findPlanDay(
  executor: Executor,
  planId: string,
): Promise<Pick<CallPlan, 'repId' | 'date'> | undefined> {
  const { id, repId, date } = callPlans
  return executor.select({ repId, date }).from(callPlans).where(eq(id, planId)).get()
}
