import { and, desc, eq, isNull } from 'drizzle-orm'
import { findOpenCall } from '@/entities/call'
import { countPlansByDate, listDayPlans, type DayPlan, type PlanCounts } from '@/entities/call-plan'
import { calls, doctors, isCountedCall, type Call, type Executor } from '@/shared/database'
import { addDays } from '@/shared/lib'

const LOOKAHEAD_DAYS = 7

export interface Day {
  plans: DayPlan[]
  /** Newest first. */
  calls: Call[]
  openCallDoctorId: string | undefined
  /** The first date within LOOKAHEAD_DAYS that has plans. */
  nextPlannedDay: PlanCounts | undefined
  hasDoctors: boolean
}

export async function readDay(executor: Executor, repId: string, date: string): Promise<Day> {
  const [nextPlannedDay] = await countPlansByDate(executor, repId, {
    startDate: addDays(date, 1),
    endDate: addDays(date, LOOKAHEAD_DAYS),
  })
  return {
    plans: await listDayPlans(executor, repId, date),
    calls: await executor
      .select()
      .from(calls)
      .where(and(eq(calls.repId, repId), eq(calls.callDate, date), isCountedCall))
      .orderBy(desc(calls.checkInAt)),
    openCallDoctorId: (await findOpenCall(executor))?.doctorId,
    nextPlannedDay,
    hasDoctors: (await executor.$count(doctors, isNull(doctors.deletedAt))) > 0,
  }
}
