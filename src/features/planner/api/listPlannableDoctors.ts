import { listDoctors, type DoctorSummary } from '@/entities/doctor'
import type { Executor } from '@/shared/database'
import { groupBy } from '@/shared/lib'
import { listUpcomingPlans } from './listUpcomingPlans'

export interface PlannableDoctor extends DoctorSummary {
  /** The dates of the representative's pending plans for this doctor, earliest first. */
  pendingDates: string[]
}

/** Returns the active doctors, sorted by name. */
export async function listPlannableDoctors(executor: Executor, repId: string): Promise<PlannableDoctor[]> {
  const pendingPlans = (await listUpcomingPlans(executor, repId)).filter(plan => plan.status === 'planned')
  const plansByDoctorId = groupBy(pendingPlans, plan => plan.doctorId)
  return (await listDoctors(executor)).map(doctor => ({
    ...doctor,
    pendingDates: plansByDoctorId.get(doctor.id)?.map(plan => plan.date) ?? [],
  }))
}
