import { and, desc, eq, getTableColumns } from 'drizzle-orm'
import {
  adverseEvents,
  calls,
  doctors,
  insertRecord,
  users,
  type AdverseEvent,
  type Executor,
  type User,
} from '@/shared/database'
import { EMPTY_VALUES, type AdverseEventValues } from '../model/adverseEventSchema'

export interface AuthoredAdverseEvent extends AdverseEvent {
  /** Null if the author has left the user's team. */
  authorName: string | null
}

export interface AdverseEventFilter {
  id?: string
  repId?: string
  callId?: string
}

/** Returns the newest event first. */
export function listAdverseEvents(
  executor: Executor,
  { id, repId, callId }: AdverseEventFilter,
): Promise<AuthoredAdverseEvent[]> {
  return executor
    .select({ ...getTableColumns(adverseEvents), authorName: users.name })
    .from(adverseEvents)
    .leftJoin(users, eq(users.id, adverseEvents.repId))
    .where(
      and(
        id ? eq(adverseEvents.id, id) : undefined,
        repId ? eq(adverseEvents.repId, repId) : undefined,
        callId ? eq(adverseEvents.callId, callId) : undefined,
      ),
    )
    .orderBy(desc(adverseEvents.reportedAt))
}

/** Proposes the doctor of `callId` as the reporter. */
export async function readInitialValues(executor: Executor, callId?: string): Promise<AdverseEventValues> {
  const doctor =
    callId &&
    (await executor
      .select({ name: calls.doctorName, phone: doctors.phone })
      .from(calls)
      .leftJoin(doctors, eq(doctors.id, calls.doctorId))
      .where(eq(calls.id, callId))
      .get())
  if (!doctor) {
    return EMPTY_VALUES
  }
  return {
    ...EMPTY_VALUES,
    reporterType: 'doctor',
    reporterName: doctor.name,
    reporterContact: doctor.phone ?? '',
  }
}

export function insertAdverseEvent(
  executor: Executor,
  author: Pick<User, 'id' | 'territoryId'>,
  values: AdverseEventValues,
  callId?: string,
): Promise<string> {
  return insertRecord(executor, adverseEvents, {
    ...values,
    // A patient is never identified.
    ...(values.reporterType === 'patient' && { reporterName: '', reporterContact: '' }),
    repId: author.id,
    territoryId: author.territoryId,
    callId,
    reportedAt: new Date().toISOString(),
  })
}
