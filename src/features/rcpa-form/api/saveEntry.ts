import { eq } from 'drizzle-orm'
import { findChemist } from '@/entities/chemist'
import { findDoctor } from '@/entities/doctor'
import { findRcpaEntry, type LineGroup } from '@/entities/rcpa'
import {
  insertRecord,
  rcpaEntries,
  rcpaLines,
  updateRecord,
  type Executor,
  type User,
} from '@/shared/database'
import { AppError, createId } from '@/shared/lib'
import type { EntryValues } from '../model/entrySchema'

async function readChemistName(executor: Executor, chemistId: string): Promise<string> {
  const chemist = await findChemist(executor, chemistId)
  if (!chemist) {
    throw new AppError('rcpa_chemist_missing', `Chemist ${chemistId} was deleted or withdrawn`)
  }
  return chemist.name
}

async function readDoctorName(executor: Executor, doctorId: string): Promise<string> {
  const doctor = await findDoctor(executor, doctorId)
  if (!doctor) {
    throw new AppError('rcpa_doctor_missing', `Doctor ${doctorId} was deleted or withdrawn`)
  }
  return doctor.name
}

async function replaceLines(executor: Executor, entryId: string, groups: LineGroup[]): Promise<void> {
  const rows = groups.flatMap(({ product, lines }) =>
    lines.map(line => ({ ...line, id: createId(), entryId, product })),
  )
  await executor.delete(rcpaLines).where(eq(rcpaLines.entryId, entryId))
  await executor.insert(rcpaLines).values(rows)
}

export async function insertEntry(
  executor: Executor,
  author: User,
  { groups, ...values }: EntryValues,
): Promise<void> {
  const entryId = await insertRecord(executor, rcpaEntries, {
    ...values,
    repId: author.id,
    territoryId: author.territoryId,
    chemistName: await readChemistName(executor, values.chemistId),
    doctorName: await readDoctorName(executor, values.doctorId),
  })
  await replaceLines(executor, entryId, groups)
}

/** The stored name of an unchanged chemist or doctor is kept, even if that record was deleted. */
export async function updateEntry(
  executor: Executor,
  entryId: string,
  { groups, ...changes }: Partial<EntryValues>,
): Promise<void> {
  if (!(await findRcpaEntry(executor, entryId))) {
    throw new AppError('not_found', `RCPA entry ${entryId} was deleted during the edit`)
  }
  const names = {
    chemistName: changes.chemistId && (await readChemistName(executor, changes.chemistId)),
    doctorName: changes.doctorId && (await readDoctorName(executor, changes.doctorId)),
  }
  await updateRecord(executor, rcpaEntries, entryId, { ...changes, ...names }, groups ? ['lines'] : [])
  if (groups) {
    await replaceLines(executor, entryId, groups)
  }
}
