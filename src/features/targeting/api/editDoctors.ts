import { and, eq, gte, inArray, isNull } from 'drizzle-orm'
import { addPlans, isActiveDoctor } from '@/entities/call-plan'
import { canReadDoctor } from '@/entities/doctor'
import { listTeamMembers } from '@/entities/user'
import { callPlans, deleteRecord, doctors, updateRecords, type Executor, type User } from '@/shared/database'
import { AppError, getToday, groupBy } from '@/shared/lib'

const MAX_EDITED_DOCTOR_COUNT = 2000

interface Assignment {
  doctorIds: string[]
  ownerId: string
  territoryId: string
}

export const PLAN_ACTIONS = ['move', 'remove'] as const
type PlanAction = (typeof PLAN_ACTIONS)[number]

export function assertDoctorCount(doctorCount: number): void {
  if (doctorCount > MAX_EDITED_DOCTOR_COUNT) {
    throw new AppError(
      'doctor_limit_exceeded',
      `doctorCount ${doctorCount} exceeds ${MAX_EDITED_DOCTOR_COUNT}`,
    )
  }
}

/**
 * Lists the team's pending plans for the doctors, from today on, that belong to a previous owner
 * or to a user who cannot read the doctor after the assignment.
 */
export async function listAffectedPlans(executor: Executor, manager: User, assignment: Assignment) {
  const team = [manager, ...(await listTeamMembers(executor, manager.id))]
  const { id, repId, doctorId, date } = callPlans
  const plans = await executor
    .select({ id, repId, doctorId, date, previousOwnerId: doctors.ownerId })
    .from(callPlans)
    .innerJoin(doctors, eq(doctors.id, doctorId))
    .where(
      and(
        inArray(doctorId, assignment.doctorIds),
        gte(date, getToday()),
        eq(callPlans.status, 'planned'),
        isNull(callPlans.deletedAt),
        isActiveDoctor,
      ),
    )
    .orderBy(callPlans.sortOrder)
  return plans.filter(plan => {
    const rep = team.find(user => user.id === plan.repId)
    if (!rep || rep.id === assignment.ownerId) {
      return false
    }
    const keepsAccess = rep.id === manager.id || canReadDoctor(rep, assignment)
    return rep.id === plan.previousOwnerId || !keepsAccess
  })
}

export async function reassignDoctors(
  executor: Executor,
  manager: User,
  { planAction, ...assignment }: Assignment & { planAction: PlanAction },
): Promise<void> {
  const { doctorIds, ownerId, territoryId } = assignment
  const plans = await listAffectedPlans(executor, manager, assignment)
  await updateRecords(executor, doctors, doctorIds, { ownerId, territoryId })
  for (const plan of plans) {
    await deleteRecord(executor, callPlans, plan.id)
  }
  if (planAction === 'move') {
    for (const [date, dayPlans] of groupBy(plans, plan => plan.date)) {
      await addPlans(executor, {
        repId: ownerId,
        date,
        doctorIds: [...new Set(dayPlans.map(plan => plan.doctorId))],
      })
    }
  }
}
