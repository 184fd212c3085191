import { and, eq } from 'drizzle-orm'
import { createCallValues, findCall, findOpenCall, savePlaylist } from '@/entities/call'
import { findPlan } from '@/entities/call-plan'
import { listSuggestedCollateral } from '@/entities/collateral'
import { findDoctor } from '@/entities/doctor'
import {
  callPlans,
  calls,
  insertRecord,
  isDraftCall,
  updateRecord,
  type Call,
  type CallPlan,
  type Executor,
  type User,
} from '@/shared/database'
import { AppError } from '@/shared/lib'

/** Checks in and returns the new draft. If a call is already open, returns it instead, whoever its doctor is. */
export async function findOrCreateOpenCall(
  executor: Executor,
  rep: Pick<User, 'id' | 'territoryId'>,
  doctorId: string,
): Promise<Call> {
  const openCall = await findOpenCall(executor)
  if (openCall) {
    return openCall
  }
  const doctor = await findDoctor(executor, doctorId)
  if (!doctor) {
    throw new AppError('not_found', `doctors has no row with id ${doctorId}`)
  }
  const callId = await insertRecord(executor, calls, {
    ...createCallValues(rep, doctor, new Date().toISOString()),
    status: 'draft',
  })
  const suggestions = await listSuggestedCollateral(executor, doctorId)
  await savePlaylist(
    executor,
    callId,
    suggestions.map(item => item.id),
  )
  return (await findCall(executor, callId))!
}

/** Deletes the draft with its playlist, view events and form answers. */
export async function discardCall(executor: Executor, call: Call): Promise<void> {
  await executor.delete(calls).where(and(eq(calls.id, call.id), isDraftCall))
}

/** Returns the plan that `call` would complete, if that plan is neither done nor marked as missed. */
export async function findPendingPlan(executor: Executor, call: Call): Promise<CallPlan | undefined> {
  const plan = await findPlan(executor, { repId: call.repId, doctorId: call.doctorId, date: call.callDate })
  return plan?.status === 'planned' ? plan : undefined
}

/** Discards the draft and marks its pending plan as missed. */
export async function closeCallAsMissed(executor: Executor, call: Call): Promise<void> {
  await discardCall(executor, call)
  const plan = await findPendingPlan(executor, call)
  if (plan) {
    await updateRecord(executor, callPlans, plan.id, { status: 'missed' })
  }
}
