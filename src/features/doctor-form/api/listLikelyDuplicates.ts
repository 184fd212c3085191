import { isNull } from 'drizzle-orm'
import { doctors, type Doctor, type Executor } from '@/shared/database'
import type { DoctorValues } from '../model/doctorSchema'
import { isLikelyDuplicate } from '../model/isLikelyDuplicate'

const MAX_DUPLICATE_COUNT = 5

export type Duplicate = Pick<Doctor, 'id' | 'name' | 'specialty' | 'clinic' | 'class' | 'active'>

/** Includes inactive doctors, who should be reactivated instead of added again. */
export async function listLikelyDuplicates(
  executor: Executor,
  values: DoctorValues,
  editedDoctorId?: string,
): Promise<Duplicate[]> {
  const { id, name, specialty, clinic, phone, registryId, active } = doctors
  const candidates = await executor
    .select({ id, name, specialty, clinic, phone, registryId, active, class: doctors.class })
    .from(doctors)
    .where(isNull(doctors.deletedAt))
  return candidates
    .filter(candidate => candidate.id !== editedDoctorId && isLikelyDuplicate(values, candidate))
    .slice(0, MAX_DUPLICATE_COUNT)
}
