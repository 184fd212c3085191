import { and, eq, inArray, isNull } from 'drizzle-orm'
import {
  callPlans,
  deleteRecord,
  doctors,
  updateRecord,
  type CallPlan,
  type Executor,
} from '@/shared/database'
import { AppError, getToday } from '@/shared/lib'
import { canReopenPlan, getPlanStatus } from '../model/planStatus'
import { isActiveDoctor } from './conditions'
import { listDayPlans } from './queries'
import { savePlan } from './savePlan'

export const MAX_PLANS_PER_DAY = 40

interface NewPlans {
  repId: string
  date: string
  doctorIds: string[]
}

/** Appends the doctors to the day. A missed plan on `date` becomes pending again if `canReopenPlan` allows it. */
export async function addPlans(executor: Executor, { repId, date, doctorIds }: NewPlans): Promise<void> {
  if (date < getToday()) {
    throw new AppError('plan_date_past', `date ${date} is before today`)
  }
  const existingPlans = await listDayPlans(executor, repId, date)
  const planCount = new Set([...existingPlans.map(plan => plan.doctorId), ...doctorIds]).size
  if (planCount > MAX_PLANS_PER_DAY) {
    throw new AppError(
      'plan_limit_exceeded',
      `planCount ${planCount} exceeds ${MAX_PLANS_PER_DAY} on ${date}`,
    )
  }
  const activeCount = await executor.$count(doctors, and(inArray(doctors.id, doctorIds), isActiveDoctor))
  if (activeCount < doctorIds.length) {
    throw new AppError('plan_doctor_inactive', `doctorIds ${doctorIds} include an inactive or deleted doctor`)
  }
  for (const doctorId of doctorIds) {
    const planId = await savePlan(executor, { repId, doctorId, date })
    if (existingPlans.some(plan => plan.id === planId && canReopenPlan(plan))) {
      await updateRecord(executor, callPlans, planId, { status: 'planned' })
    }
  }
}

/** Deletes a pending plan and returns it. Throws for a done or missed plan. */
export async function removePlan(executor: Executor, planId: string): Promise<CallPlan> {
  const plan = await executor
    .select()
    .from(callPlans)
    .where(and(eq(callPlans.id, planId), isNull(callPlans.deletedAt)))
    .get()
  if (!plan) {
    throw new AppError('not_found', `call_plans has no row with id ${planId}`)
  }
  const status = getPlanStatus(plan, getToday())
  if (status !== 'planned') {
    throw new AppError('plan_not_pending', `Plan ${planId} has status ${status}`)
  }
  await deleteRecord(executor, callPlans, planId)
  return plan
}

/** A plan's ID derives from its date, so a move is a tombstone and a new plan. */
export async function movePlan(
  executor: Executor,
  { planId, date }: { planId: string; date: string },
): Promise<void> {
  const { repId, doctorId } = await removePlan(executor, planId)
  await addPlans(executor, { repId, date, doctorIds: [doctorId] })
}

export async function savePlanOrder(executor: Executor, planIds: string[]): Promise<void> {
  for (const [sortOrder, planId] of planIds.entries()) {
    await updateRecord(executor, callPlans, planId, { sortOrder })
  }
}
