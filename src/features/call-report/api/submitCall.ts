import { and, eq } from 'drizzle-orm'
import moment from 'moment'
import { createCallValues, findCall } from '@/entities/call'
import { findPlan, getPlanStatus, isDonePlan, removePlan, savePlan } from '@/entities/call-plan'
import { findDoctor } from '@/entities/doctor'
import {
  callPlans,
  calls,
  insertRecord,
  playlistItems,
  replaceViewSummaries,
  reportDrafts,
  sampleLines,
  updateRecord,
  type Call,
  type Executor,
  type User,
} from '@/shared/database'
import { AppError, createId, getToday } from '@/shared/lib'
import { toCheckInTime, type LateCallValues } from '../model/lateCallSchema'
import type { ReportValues } from '../model/reportSchema'
import { findSampleErrors } from './findSampleErrors'
import { createCheckOutTime } from './reportDraft'

// sourceCallId exists only on the device, so updateRecord must not add it to changedFields.
async function setSourceCall(executor: Executor, planId: string, sourceCallId: string): Promise<void> {
  await executor.update(callPlans).set({ sourceCallId }).where(eq(callPlans.id, planId))
}

/** Returns the ID of the plan that `call` fulfills, or null for an unplanned call. */
async function completePlan(
  executor: Executor,
  { id, repId, doctorId, callDate }: Call,
): Promise<string | null> {
  const plan = await findPlan(executor, { repId, doctorId, date: callDate })
  // A plan counts one call. A further call on the same day is unplanned, unless the earlier one was voided.
  if (!plan || (await executor.$count(callPlans, and(eq(callPlans.id, plan.id), isDonePlan))) > 0) {
    return null
  }
  await updateRecord(executor, callPlans, plan.id, { status: 'done' })
  await setSourceCall(executor, plan.id, id)
  return plan.id
}

/** Does nothing if the doctor was deactivated or moved during the call, because that plan could only be missed. */
async function planNextVisit(executor: Executor, { id, repId, doctorId }: Call, date: string): Promise<void> {
  const planKey = { repId, doctorId, date }
  if ((await findDoctor(executor, doctorId))?.active && !(await findPlan(executor, planKey))) {
    await setSourceCall(executor, await savePlan(executor, planKey), id)
  }
}

/** Removes the plan on `date` if the call created it and it is still pending. */
async function cancelNextVisit(
  executor: Executor,
  { id, repId, doctorId }: Call,
  date: string,
): Promise<void> {
  const plan = await findPlan(executor, { repId, doctorId, date })
  if (plan?.sourceCallId === id && getPlanStatus(plan, getToday()) === 'planned') {
    await removePlan(executor, plan.id)
  }
}

function getCheckOutTime({ checkInAt, checkOutAt }: Call, { durationMinutes }: ReportValues): string {
  if (durationMinutes !== null) {
    return moment(checkInAt).add(durationMinutes, 'minutes').toISOString()
  }
  return checkOutAt ?? createCheckOutTime(checkInAt)
}

async function applyReport(executor: Executor, call: Call, report: ReportValues): Promise<void> {
  // A sync can change the stock or the rules between the form's validation and this transaction.
  const [sampleError] = await findSampleErrors(executor, call, report)
  if (sampleError) {
    throw new AppError('sample_rule_violated', `${sampleError.path.join('.')} violates a sample rule`)
  }
  const { productsDiscussed, feedbackScore, note, nextVisit, signature } = report
  await executor
    .update(calls)
    .set({
      productsDiscussed,
      feedbackScore,
      note,
      nextVisit,
      signature,
      planId: call.planId ?? (await completePlan(executor, call)),
      checkOutAt: getCheckOutTime(call, report),
      status: 'submitted',
      syncState: 'pending',
      revision: call.revision + 1,
    })
    .where(eq(calls.id, call.id))
  for (const line of report.sampleLines) {
    await executor.insert(sampleLines).values({ ...line, id: createId(), callId: call.id, repId: call.repId })
  }
  await replaceViewSummaries(executor, [call.id])
  // Only a call that was rejected and reopened already has a nextVisit.
  if (call.nextVisit && call.nextVisit !== nextVisit) {
    await cancelNextVisit(executor, call, call.nextVisit)
  }
  if (nextVisit) {
    await planNextVisit(executor, call, nextVisit)
  }
}

/** Submits the draft `callId`. A repeated submission changes nothing. */
export async function submitCall(executor: Executor, callId: string, report: ReportValues): Promise<void> {
  const call = await findCall(executor, callId)
  if (!call) {
    throw new AppError('not_found', `calls has no row with id ${callId}`)
  }
  if (call.status === 'draft') {
    await applyReport(executor, call, report)
    await executor.delete(playlistItems).where(eq(playlistItems.callId, callId))
    await executor.delete(reportDrafts).where(eq(reportDrafts.callId, callId))
  }
}

/** Stores a call that had no check-in. A repeated submission with the same `callId` changes nothing. */
export async function submitLateCall(
  executor: Executor,
  callId: string,
  rep: Pick<User, 'id' | 'territoryId'>,
  values: LateCallValues,
): Promise<void> {
  if (await findCall(executor, callId)) {
    return
  }
  const doctor = await findDoctor(executor, values.doctorId)
  if (!doctor) {
    throw new AppError('not_found', `doctors has no row with id ${values.doctorId}`)
  }
  await insertRecord(executor, calls, {
    ...createCallValues(rep, doctor, toCheckInTime(values).toISOString()),
    id: callId,
    isLate: true,
    status: 'submitted',
  })
  await applyReport(executor, (await findCall(executor, callId))!, values)
}
