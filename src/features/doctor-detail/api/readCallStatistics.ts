import { and, eq } from 'drizzle-orm'
import { createCallStatisticColumns } from '@/entities/doctor'
import { calls, isCountedCall, type Executor } from '@/shared/database'

interface CallStatistics {
  monthCallCount: number
  averageFeedback: number | null
}

export async function readCallStatistics(
  executor: Executor,
  doctorId: string,
  today: string,
): Promise<CallStatistics> {
  const statistics = await executor
    .select(createCallStatisticColumns(today))
    .from(calls)
    .where(and(eq(calls.doctorId, doctorId), isCountedCall))
    .get()
  return statistics!
}
