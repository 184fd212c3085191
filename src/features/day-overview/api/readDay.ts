import { and, desc, eq, isNull } from 'drizzle-orm'
import {
  countPlansByDate,
  isPendingPlan,
  listDayPlans,
  type DayPlan,
  type PlanCounts,
} from '@/entities/call-plan'
import { calls, doctors, isCountedCall, isDraftCall, type Call, type Executor } from '@/shared/database'
import { addDays } from '@/shared/lib'

const LOOKAHEAD_DAYS = 7

export interface Day {
  plans: DayPlan[]
  /** Newest first. */
  calls: Call[]
  openCallDoctorId: string | undefined
  /** The first date within LOOKAHEAD_DAYS that has plans. It is read only if no plan is pending. */
  nextPlannedDay: PlanCounts | undefined
  hasDoctors: boolean
}

async function findNextPlannedDay(
  executor: Executor,
  repId: string,
  date: string,
): Promise<PlanCounts | undefined> {
  const range = { startDate: addDays(date, 1), endDate: addDays(date, LOOKAHEAD_DAYS) }
  return (await countPlansByDate(executor, repId, range))[0]
}

export async function readDay(executor: Executor, repId: string, date: string): Promise<Day> {
  const plans = await listDayPlans(executor, repId, date)
  const hasPendingPlan = plans.some(isPendingPlan)
  const openCall = await executor.select({ doctorId: calls.doctorId }).from(calls).where(isDraftCall).get()
  return {
    plans,
    calls: await executor
      .select()
      .from(calls)
      .where(and(eq(calls.repId, repId), eq(calls.callDate, date), isCountedCall))
      .orderBy(desc(calls.checkInAt)),
    openCallDoctorId: openCall?.doctorId,
    nextPlannedDay: hasPendingPlan ? undefined : await findNextPlannedDay(executor, repId, date),
    hasDoctors: hasPendingPlan || (await executor.$count(doctors, isNull(doctors.deletedAt))) > 0,
  }
}
