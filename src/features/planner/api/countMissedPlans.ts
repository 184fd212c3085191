import { and, count, eq, isNull, not, sql } from 'drizzle-orm'
import { countPlansByDate, isActiveDoctor, isDonePlan } from '@/entities/call-plan'
import { lastCallDate } from '@/entities/doctor'
import { callPlans, doctors, type Executor } from '@/shared/database'
import { addDays } from '@/shared/lib'
import { matchUnplannedDoctors } from './listUpcomingPlans'

/** Reaches Friday from a Monday. */
const LOOKBACK_DAYS = 3

/**
 * Counts the missed plans of the last planned date before `today` whose doctor has neither a later call nor
 * a pending plan. Returns undefined if there are none.
 */
export async function countMissedPlans(
  executor: Executor,
  repId: string,
  today: string,
): Promise<{ date: string; planCount: number } | undefined> {
  const range = { startDate: addDays(today, -LOOKBACK_DAYS), endDate: addDays(today, -1) }
  const lastDay = (await countPlansByDate(executor, repId, range)).at(-1)
  if (!lastDay) {
    return undefined
  }
  return executor
    .select({ date: callPlans.date, planCount: count() })
    .from(callPlans)
    .innerJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .where(
      and(
        eq(callPlans.repId, repId),
        eq(callPlans.date, lastDay.date),
        isNull(callPlans.deletedAt),
        not(isDonePlan),
        isActiveDoctor,
        sql`coalesce(${lastCallDate}, '') <= ${callPlans.date}`,
        matchUnplannedDoctors(repId),
      ),
    )
    .groupBy(callPlans.date)
    .get()
}
