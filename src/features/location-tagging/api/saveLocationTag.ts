import { eq } from 'drizzle-orm'
import { doctors, updateRecord, type chemists, type Executor } from '@/shared/database'
import type { Coordinates } from '@/shared/services'

/** The server enforces the same limit. */
export const MAX_REPLACED_TAG_COUNT = 20

export type TaggableTable = typeof doctors | typeof chemists

/** Appends the current tag of `doctorId` to `replacedTags`, unless the server has already accepted it. */
async function retainUnsentTag(executor: Executor, doctorId: string): Promise<void> {
  const doctor = await executor.select().from(doctors).where(eq(doctors.id, doctorId)).get()
  if (!doctor) {
    return
  }
  const { lat, lng, taggedAt, syncState, changedFields } = doctor
  const isTagUnsent = syncState !== 'synced' && (changedFields?.includes('taggedAt') ?? true)
  if (isTagUnsent && lat !== null && lng !== null && taggedAt !== null) {
    const tag = { lat, lng, taggedAt, editedAt: doctor.fieldUpdatedAt.taggedAt ?? doctor.updatedAt }
    const replacedTags = [...doctor.replacedTags, tag].slice(-MAX_REPLACED_TAG_COUNT)
    await executor.update(doctors).set({ replacedTags }).where(eq(doctors.id, doctorId))
  }
}

export async function saveLocationTag(
  executor: Executor,
  table: TaggableTable,
  recordId: string,
  { lat, lng }: Coordinates,
): Promise<void> {
  if (table === doctors) {
    await retainUnsentTag(executor, recordId)
  }
  await updateRecord(executor, table, recordId, { lat, lng, taggedAt: new Date().toISOString() })
}
