import { and, between, inArray, sql, type SQL } from 'drizzle-orm'
import { calls, isCountedCall } from '@/shared/database'
import type { ReportScope } from '@/shared/navigation'

/** Matches the submitted, unvoided calls of `repIds` whose `callDate` is in `range`. */
export function isCallInScope({ repIds, range }: ReportScope): SQL | undefined {
  return and(
    inArray(calls.repId, repIds),
    between(calls.callDate, range.startDate, range.endDate),
    isCountedCall,
  )
}

export function countWhere(condition: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`
}
