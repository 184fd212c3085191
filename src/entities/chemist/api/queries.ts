import { and, eq, isNull, sql } from 'drizzle-orm'
import {
  chemists,
  insertRecord,
  updateRecord,
  type Chemist,
  type Executor,
  type User,
} from '@/shared/database'
import { AppError, sortByName } from '@/shared/lib'
import type { ChemistValues } from '../model/chemistSchema'

export type ChemistSummary = Pick<Chemist, 'id' | 'name' | 'address' | 'lat' | 'lng'> & {
  lastAuditDate: string | null
}

const lastAuditDate = sql<string | null>`(
  select max(date) from rcpa_entries where chemist_id = chemists.id and rcpa_entries.deleted_at is null
)`

export async function listChemists(executor: Executor): Promise<ChemistSummary[]> {
  const { id, name, address, lat, lng } = chemists
  const rows = await executor
    .select({ id, name, address, lat, lng, lastAuditDate })
    .from(chemists)
    .where(isNull(chemists.deletedAt))
  return sortByName(rows)
}

export function findChemist(executor: Executor, chemistId: string): Promise<Chemist | undefined> {
  return executor
    .select()
    .from(chemists)
    .where(and(eq(chemists.id, chemistId), isNull(chemists.deletedAt)))
    .get()
}

export function insertChemist(executor: Executor, owner: User, values: ChemistValues): Promise<string> {
  return insertRecord(executor, chemists, { ...values, ownerId: owner.id, territoryId: owner.territoryId })
}

export async function updateChemist(
  executor: Executor,
  chemistId: string,
  changes: Partial<ChemistValues>,
): Promise<void> {
  if (!(await findChemist(executor, chemistId))) {
    throw new AppError('not_found', `Chemist ${chemistId} was deleted or withdrawn during the edit`)
  }
  await updateRecord(executor, chemists, chemistId, changes)
}
