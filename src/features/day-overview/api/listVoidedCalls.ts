import { and, desc, eq, gte, sql } from 'drizzle-orm'
import moment from 'moment'
import { calls, callVoids, type Executor } from '@/shared/database'

const MAX_VOID_AGE_DAYS = 3
const MAX_ROW_COUNT = 3

const hasReplacement = sql`exists (
  select 1 from calls as replacement
  where replacement.doctor_id = calls.doctor_id and replacement.call_date = calls.call_date
    and replacement.rep_id = calls.rep_id and replacement.id not in (select call_id from call_voids)
)`

/** Returns the recently voided calls of `repId` that have no other call with that doctor on that date. */
export function listVoidedCalls(executor: Executor, repId: string, today: string) {
  const earliestTime = moment(today).subtract(MAX_VOID_AGE_DAYS, 'days').toISOString()
  return executor
    .select({
      voidId: callVoids.id,
      callId: calls.id,
      doctorName: calls.doctorName,
      callDate: calls.callDate,
    })
    .from(callVoids)
    .innerJoin(calls, eq(calls.id, callVoids.callId))
    .where(
      and(eq(callVoids.repId, repId), gte(callVoids.createdAt, earliestTime), sql`not ${hasReplacement}`),
    )
    .orderBy(desc(callVoids.createdAt))
    .limit(MAX_ROW_COUNT)
}
