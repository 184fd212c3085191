import { and, eq, isNotNull } from 'drizzle-orm'
import { findOpenCall, getCallSeconds, listViewedSlides } from '@/entities/call'
import { calls, isDraftCall, reportDrafts, type Call, type Executor } from '@/shared/database'
import { DEFAULT_DURATION_MINUTES, EMPTY_REPORT, type ReportValues } from '../model/reportSchema'

const MIN_CALL_DURATION_MS = 1000
/** A longer call was probably left open by mistake, so its report asks for the duration. */
const MAX_MEASURED_SECONDS = 2 * 3600

export interface ReportDraft {
  call: Call
  values: ReportValues
  /** The products of the collateral that was presented. */
  shownProducts: string[]
}

/** Returns the current time, and always a time after `checkInAt`, even if the clock was set back. */
export function createCheckOutTime(checkInAt: string): string {
  return new Date(Math.max(Date.now(), Date.parse(checkInAt) + MIN_CALL_DURATION_MS)).toISOString()
}

export async function findReportDraft(executor: Executor): Promise<ReportDraft | null> {
  const call = await findOpenCall(executor)
  if (!call) {
    return null
  }
  const draft = await executor.select().from(reportDrafts).where(eq(reportDrafts.callId, call.id)).get()
  const viewedSlides = await listViewedSlides(executor, call.id)
  return {
    call,
    values: { ...EMPTY_REPORT, ...draft?.formValues },
    shownProducts: [...new Set(viewedSlides.flatMap(slide => slide.products ?? []))],
  }
}

/** Stores `formValues` without validation. Does nothing once the call is submitted. */
export async function saveReportDraft(
  executor: Executor,
  callId: string,
  formValues: ReportValues,
): Promise<void> {
  if ((await findOpenCall(executor))?.id === callId) {
    await executor
      .insert(reportDrafts)
      .values({ callId, formValues })
      .onConflictDoUpdate({ target: reportDrafts.callId, set: { formValues } })
  }
}

/** Checks out of the open call and preselects the shown products in its report, unless it has already ended. */
export async function endCall(executor: Executor): Promise<void> {
  const draft = await findReportDraft(executor)
  if (!draft || draft.call.checkOutAt) {
    return
  }
  const { call, values, shownProducts } = draft
  await executor
    .update(calls)
    .set({ checkOutAt: createCheckOutTime(call.checkInAt) })
    .where(eq(calls.id, call.id))
  const productsDiscussed = [...new Set([...values.productsDiscussed, ...shownProducts])]
  const durationMinutes =
    getCallSeconds(call) > MAX_MEASURED_SECONDS ? (values.durationMinutes ?? DEFAULT_DURATION_MINUTES) : null
  await saveReportDraft(executor, call.id, { ...values, productsDiscussed, durationMinutes })
}

/** Reverts the check-out of the open call and keeps its report. */
export async function continueCall(executor: Executor): Promise<void> {
  await executor
    .update(calls)
    .set({ checkOutAt: null })
    .where(and(isDraftCall, isNotNull(calls.checkOutAt)))
}
