import { and, between, count, eq, sql } from 'drizzle-orm'
import { calls, isCountedCall, type Executor } from '@/shared/database'
import { getDateRange } from '@/shared/lib'

interface CallStatistics {
  monthCallCount: number
  averageFeedback: number | null
}

export async function readCallStatistics(
  executor: Executor,
  doctorId: string,
  today: string,
): Promise<CallStatistics> {
  const { startDate, endDate } = getDateRange(today, 'month')
  const statistics = await executor
    .select({
      monthCallCount: count(sql`case when ${between(calls.callDate, startDate, endDate)} then 1 end`),
      averageFeedback: sql<number | null>`avg(${calls.feedbackScore})`,
    })
    .from(calls)
    .where(and(eq(calls.doctorId, doctorId), isCountedCall))
    .get()
  return statistics!
}
