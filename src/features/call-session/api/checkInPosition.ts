import { eq } from 'drizzle-orm'
import { evaluateCheckIn, findOpenCall } from '@/entities/call'
import { findDoctor } from '@/entities/doctor'
import { calls, type Call, type Executor } from '@/shared/database'
import type { Position } from '@/shared/services'

/** A position measured later than this no longer shows where the check-in happened. */
const CHECK_IN_WINDOW_MS = 5 * 60_000

export function isWithinCheckInWindow(call: Pick<Call, 'checkInAt'>, time: number): boolean {
  return Math.abs(time - Date.parse(call.checkInAt)) <= CHECK_IN_WINDOW_MS
}

/** Stores `position` on the call if the call is still open and has no more accurate position. */
export async function attachPosition(executor: Executor, callId: string, position: Position): Promise<void> {
  const call = await findOpenCall(executor)
  if (call?.id !== callId || !isWithinCheckInWindow(call, position.timestamp)) {
    return
  }
  if (call.accuracyM === null || position.accuracyM < call.accuracyM) {
    const checkIn = evaluateCheckIn(position, await findDoctor(executor, call.doctorId))
    await executor.update(calls).set(checkIn).where(eq(calls.id, callId))
  }
}
