import { and, desc, eq, isNull } from 'drizzle-orm'
import { listDayPlans, type DayPlan } from '@/entities/call-plan'
import { calls, doctors, isCountedCall, type Call, type Executor } from '@/shared/database'

export interface Day {
  plans: DayPlan[]
  /** Newest first. */
  calls: Call[]
  hasDoctors: boolean
}

export async function readDay(executor: Executor, repId: string, date: string): Promise<Day> {
  return {
    plans: await listDayPlans(executor, repId, date),
    calls: await executor
      .select()
      .from(calls)
      .where(and(eq(calls.repId, repId), eq(calls.callDate, date), isCountedCall))
      .orderBy(desc(calls.checkInAt)),
    hasDoctors: (await executor.$count(doctors, isNull(doctors.deletedAt))) > 0,
  }
}
