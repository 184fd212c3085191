import { count, desc, eq, inArray, sql } from 'drizzle-orm'
import { countWhere } from '@/entities/report'
import {
  calls,
  insertRecord,
  isCountedCall,
  sampleFlags,
  sampleReviews,
  users,
  type Executor,
} from '@/shared/database'
import { groupBy } from '@/shared/lib'

const status = sql<'voided' | 'reviewed' | 'open'>`case
  when not ${isCountedCall} then 'voided'
  when exists (select 1 from sample_reviews where sample_reviews.call_id = calls.id) then 'reviewed'
  else 'open'
end`

/** Lists the flagged calls, newest first, or only `callId`. */
export async function listFlaggedCalls(executor: Executor, callId?: string) {
  const { id, repId, territoryId, doctorId, doctorName, callDate } = calls
  const rows = await executor
    .select({
      call: { id, repId, territoryId, doctorId, doctorName, callDate, status },
      repName: users.name,
      flag: sampleFlags,
    })
    .from(sampleFlags)
    .innerJoin(calls, eq(calls.id, sampleFlags.callId))
    .leftJoin(users, eq(users.id, calls.repId))
    .where(callId ? eq(sampleFlags.callId, callId) : undefined)
    .orderBy(desc(calls.checkInAt), sampleFlags.product, sampleFlags.kind)
  return [...groupBy(rows, row => row.call.id).values()].map(callRows => {
    const { call, repName } = callRows[0]!
    return { ...call, repName, flags: callRows.map(row => row.flag) }
  })
}

export type FlaggedCall = Awaited<ReturnType<typeof listFlaggedCalls>>[number]

export async function countFlaggedCalls(
  executor: Executor,
): Promise<{ callCount: number; openCount: number }> {
  const counts = await executor
    .select({ callCount: count(), openCount: countWhere(eq(status, 'open')) })
    .from(calls)
    .where(inArray(calls.id, executor.select({ callId: sampleFlags.callId }).from(sampleFlags)))
    .get()
  return counts!
}

export function findReview(executor: Executor, callId: string) {
  return executor
    .select({ createdAt: sampleReviews.createdAt, authorName: users.name })
    .from(sampleReviews)
    .leftJoin(users, eq(users.id, sampleReviews.createdBy))
    .where(eq(sampleReviews.callId, callId))
    .orderBy(sampleReviews.createdAt)
    .get()
}

/** Does nothing if `call` is already reviewed. */
export async function reviewCall(
  executor: Executor,
  { id: callId, repId, territoryId }: FlaggedCall,
  createdBy: string,
): Promise<void> {
  if (!(await findReview(executor, callId))) {
    const createdAt = new Date().toISOString()
    await insertRecord(executor, sampleReviews, { callId, repId, territoryId, createdBy, createdAt })
  }
}
