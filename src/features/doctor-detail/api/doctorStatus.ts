import { and, eq, gte, inArray, isNull } from 'drizzle-orm'
import { listTeamMembers } from '@/entities/user'
import { callPlans, calls, deleteRecord, doctors, updateRecord, type Executor } from '@/shared/database'
import { getToday } from '@/shared/lib'

export type Removal = 'delete' | 'deactivate'

/** Open and voided calls count too, because they refer to the doctor. */
export async function hasCalls(executor: Executor, doctorId: string): Promise<boolean> {
  const call = await executor
    .select({ id: calls.id })
    .from(calls)
    .where(eq(calls.doctorId, doctorId))
    .limit(1)
    .get()
  return call !== undefined
}

/** Deletes the plans that `userId` may write and that would otherwise become missed calls. */
async function deleteUpcomingPlans(executor: Executor, doctorId: string, userId: string): Promise<void> {
  const teamMembers = await listTeamMembers(executor, userId)
  const plans = await executor
    .select({ id: callPlans.id })
    .from(callPlans)
    .where(
      and(
        eq(callPlans.doctorId, doctorId),
        gte(callPlans.date, getToday()),
        eq(callPlans.status, 'planned'),
        isNull(callPlans.deletedAt),
        inArray(callPlans.repId, [userId, ...teamMembers.map(member => member.id)]),
      ),
    )
  for (const plan of plans) {
    await deleteRecord(executor, callPlans, plan.id)
  }
}

/** Returns the removal that was applied: a doctor who has calls is always deactivated. */
export async function removeDoctor(
  executor: Executor,
  { doctorId, userId, removal }: { doctorId: string; userId: string; removal: Removal },
): Promise<Removal> {
  await deleteUpcomingPlans(executor, doctorId, userId)
  if (removal === 'delete' && !(await hasCalls(executor, doctorId))) {
    await deleteRecord(executor, doctors, doctorId)
    return 'delete'
  }
  await updateRecord(executor, doctors, doctorId, { active: false })
  return 'deactivate'
}

export function reactivateDoctor(executor: Executor, doctorId: string): Promise<void> {
  return updateRecord(executor, doctors, doctorId, { active: true })
}
