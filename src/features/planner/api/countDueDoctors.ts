import { and, count, eq, sql } from 'drizzle-orm'
import { isActiveDoctor } from '@/entities/call-plan'
import { isDoctorDue, lastCallDate } from '@/entities/doctor'
import { doctors, type Executor } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import { matchUnplannedDoctors } from './listUpcomingPlans'

/** Counts the doctors that `selectDueDoctors` returns for `today`, without loading a row for each. */
export async function countDueDoctors(
  executor: Executor,
  repId: string,
  today: string,
): Promise<{ classACount: number; otherCount: number }> {
  const groups = await executor
    .select({
      class: doctors.class,
      monthlyCallTarget: doctors.monthlyCallTarget,
      lastCallDate: lastCallDate.as('last_call_date'),
      doctorCount: count(),
    })
    .from(doctors)
    .where(and(eq(doctors.ownerId, repId), isActiveDoctor, matchUnplannedDoctors(repId)))
    .groupBy(doctors.class, doctors.monthlyCallTarget, sql`last_call_date`)
  const dueGroups = groups.filter(group => isDoctorDue(group, today))
  const classACount = sumBy(dueGroups, group => (group.class === 'A' ? group.doctorCount : 0))
  return { classACount, otherCount: sumBy(dueGroups, group => group.doctorCount) - classACount }
}
