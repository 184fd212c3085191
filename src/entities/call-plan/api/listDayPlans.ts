import { and, eq, isNull, ne, or } from 'drizzle-orm'
import { callPlans, doctors, type CallPlan, type Doctor, type Executor } from '@/shared/database'

export type DayPlan = Pick<CallPlan, 'id' | 'status'> & {
  doctor: Pick<Doctor, 'id' | 'name' | 'specialty' | 'clinic' | 'class' | 'lat' | 'lng'>
}

/** Returns the day's plans in visiting order, without the pending plans of inactive or deleted doctors. */
export function listDayPlans(executor: Executor, repId: string, date: string): Promise<DayPlan[]> {
  const { id, name, specialty, clinic, lat, lng } = doctors
  return executor
    .select({
      id: callPlans.id,
      status: callPlans.status,
      doctor: { id, name, specialty, clinic, class: doctors.class, lat, lng },
    })
    .from(callPlans)
    .innerJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .where(
      and(
        eq(callPlans.repId, repId),
        eq(callPlans.date, date),
        isNull(callPlans.deletedAt),
        or(ne(callPlans.status, 'planned'), and(eq(doctors.active, true), isNull(doctors.deletedAt))),
      ),
    )
    .orderBy(callPlans.sortOrder, callPlans.id)
}
