import { findDoctor } from '@/entities/doctor'
import { doctors, insertRecord, updateRecord, type Executor, type User } from '@/shared/database'
import { AppError } from '@/shared/lib'
import type { DoctorValues } from '../model/doctorSchema'

function toNullableColumns({ registryId, phone }: Partial<DoctorValues>) {
  return { registryId: registryId === '' ? null : registryId, phone: phone === '' ? null : phone }
}

export function insertDoctor(executor: Executor, owner: User, values: DoctorValues): Promise<string> {
  return insertRecord(executor, doctors, {
    ...values,
    ...toNullableColumns(values),
    ownerId: owner.id,
    territoryId: owner.territoryId,
  })
}

export async function updateDoctor(
  executor: Executor,
  doctorId: string,
  changes: Partial<DoctorValues>,
): Promise<void> {
  if (!(await findDoctor(executor, doctorId))) {
    throw new AppError('not_found', `Doctor ${doctorId} was deleted or withdrawn during the edit`)
  }
  await updateRecord(executor, doctors, doctorId, { ...changes, ...toNullableColumns(changes) })
}
