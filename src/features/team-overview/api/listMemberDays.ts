import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm'
import { isCountedPlan, isDonePlan } from '@/entities/call-plan'
import { countWhere } from '@/entities/report'
import {
  callPlans,
  calls,
  isCountedCall,
  users,
  userSyncTimes,
  type Executor,
  type User,
} from '@/shared/database'

export interface MemberDay {
  member: User
  planCount: number
  donePlanCount: number
  callCount: number
  unplannedCallCount: number
  /** The check-in time of the newest counted call on any date. */
  lastCallAt: string | null
  lastSyncAt: string | null
}

const EMPTY_DAY = {
  planCount: 0,
  donePlanCount: 0,
  callCount: 0,
  unplannedCallCount: 0,
  lastCallAt: null,
  lastSyncAt: null,
}

function listPlanCounts(executor: Executor, repIds: string[], date: string) {
  return executor
    .select({
      repId: callPlans.repId,
      planCount: count(),
      donePlanCount: countWhere(isDonePlan),
    })
    .from(callPlans)
    .where(and(inArray(callPlans.repId, repIds), eq(callPlans.date, date), isCountedPlan()))
    .groupBy(callPlans.repId)
}

function listCallCounts(executor: Executor, repIds: string[], date: string) {
  return executor
    .select({
      repId: calls.repId,
      callCount: count(),
      unplannedCallCount: countWhere(isNull(calls.planId)),
    })
    .from(calls)
    .where(and(inArray(calls.repId, repIds), eq(calls.callDate, date), isCountedCall))
    .groupBy(calls.repId)
}

function listActivityTimes(executor: Executor, repIds: string[]) {
  const lastCallAt = sql<string | null>`(
    select check_in_at from calls where rep_id = users.id and ${isCountedCall}
    order by call_date desc, check_in_at desc limit 1
  )`
  return executor
    .select({ repId: users.id, lastCallAt, lastSyncAt: userSyncTimes.lastSyncAt })
    .from(users)
    .leftJoin(userSyncTimes, eq(userSyncTimes.userId, users.id))
    .where(inArray(users.id, repIds))
}

export async function listMemberDays(
  executor: Executor,
  members: User[],
  date: string,
): Promise<MemberDay[]> {
  const repIds = members.map(member => member.id)
  const planCounts = await listPlanCounts(executor, repIds, date)
  const callCounts = await listCallCounts(executor, repIds, date)
  const activityTimes = await listActivityTimes(executor, repIds)
  return members.map(member => {
    const isMemberRow = (row: { repId: string }) => row.repId === member.id
    return {
      member,
      ...EMPTY_DAY,
      ...planCounts.find(isMemberRow),
      ...callCounts.find(isMemberRow),
      ...activityTimes.find(isMemberRow),
    }
  })
}
