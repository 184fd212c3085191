import { between, count, sql } from 'drizzle-orm'
import { calls } from '@/shared/database'
import { getDateRange } from '@/shared/lib'

/** Aggregates a doctor's rows of `calls`. The count covers the month of `today`, and the average every row. */
export function createCallStatisticColumns(today: string) {
  const { startDate, endDate } = getDateRange(today, 'month')
  return {
    monthCallCount: count(sql`case when ${between(calls.callDate, startDate, endDate)} then 1 end`),
    averageFeedback: sql<number | null>`avg(${calls.feedbackScore})`,
  }
}
