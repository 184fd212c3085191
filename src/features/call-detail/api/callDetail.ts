import { eq } from 'drizzle-orm'
import { findCall, listSampleLines, listViewedSlides } from '@/entities/call'
import { findDoctor } from '@/entities/doctor'
import { callVoids, formAnswers, insertRecord, users, type Call, type Executor } from '@/shared/database'

function findCallVoid(executor: Executor, callId: string) {
  return executor
    .select({ reason: callVoids.reason, createdAt: callVoids.createdAt, authorName: users.name })
    .from(callVoids)
    .leftJoin(users, eq(users.id, callVoids.createdBy))
    .where(eq(callVoids.callId, callId))
    .orderBy(callVoids.createdAt)
    .get()
}

/** Returns undefined for an unknown call or a draft. */
export async function findCallDetail(executor: Executor, callId: string) {
  const call = await findCall(executor, callId)
  if (call?.status !== 'submitted') {
    return undefined
  }
  const rep = await executor.select({ name: users.name }).from(users).where(eq(users.id, call.repId)).get()
  return {
    call,
    repName: rep?.name,
    hasDoctorRecord: (await findDoctor(executor, call.doctorId)) !== undefined,
    callVoid: await findCallVoid(executor, callId),
    sampleLines: await listSampleLines(executor, callId),
    viewedSlides: await listViewedSlides(executor, callId),
    formAnswers: await executor
      .select()
      .from(formAnswers)
      .where(eq(formAnswers.callId, callId))
      .orderBy(formAnswers.answeredAt),
  }
}

export type CallDetailData = NonNullable<Awaited<ReturnType<typeof findCallDetail>>>

/** Excludes `call` from reports through a separate record, unless it is already voided. */
export async function voidCall(
  executor: Executor,
  call: Call,
  createdBy: string,
  reason: string,
): Promise<void> {
  if (await findCallVoid(executor, call.id)) {
    return
  }
  await insertRecord(executor, callVoids, {
    callId: call.id,
    repId: call.repId,
    territoryId: call.territoryId,
    createdBy,
    createdAt: new Date().toISOString(),
    reason,
  })
}
