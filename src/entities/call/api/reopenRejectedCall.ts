import { eq } from 'drizzle-orm'
import { calls, reportDrafts, sampleLines, type Executor } from '@/shared/database'
import { AppError } from '@/shared/lib'
import { findCall, findOpenCall, listSampleLines } from './queries'

/** Turns a call that the server rejected back into the open call, with its report filled in. */
export async function reopenRejectedCall(executor: Executor, callId: string): Promise<void> {
  const call = await findCall(executor, callId)
  if (call?.syncState !== 'failed') {
    throw new AppError('not_found', `calls has no rejected row with id ${callId}`)
  }
  if (await findOpenCall(executor)) {
    throw new AppError('call_already_open', `Call ${callId} cannot be reopened while another draft exists`)
  }
  const { productsDiscussed, feedbackScore, note, nextVisit, signature } = call
  const lines = (await listSampleLines(executor, callId)).map(({ product, lotNumber, qty }) => ({
    product,
    lotNumber,
    qty,
  }))
  await executor.insert(reportDrafts).values({
    callId,
    formValues: { productsDiscussed, feedbackScore, note, nextVisit, signature, sampleLines: lines },
  })
  await executor.delete(sampleLines).where(eq(sampleLines.callId, callId))
  await executor
    .update(calls)
    .set({ status: 'draft', syncState: 'pending', revision: call.revision + 1 })
    .where(eq(calls.id, callId))
}
