import { and, eq, getTableColumns, isNotNull, isNull, sql } from 'drizzle-orm'
import { doctors, isCountedCall, syncMeta, type Doctor, type Executor } from '@/shared/database'
import { sortByName } from '@/shared/lib'

export type DoctorSummary = Pick<
  Doctor,
  | 'id'
  | 'ownerId'
  | 'territoryId'
  | 'name'
  | 'specialty'
  | 'clinic'
  | 'class'
  | 'monthlyCallTarget'
  | 'lat'
  | 'lng'
> & { lastCallDate: string | null }

const { id, ownerId, territoryId, name, specialty, clinic, monthlyCallTarget, lat, lng } =
  getTableColumns(doctors)

/** The date of the last counted call with the current row of `doctors`. */
export const lastCallDate = sql<string | null>`(
  select call_date from calls where doctor_id = doctors.id and ${isCountedCall} order by call_date desc limit 1
)`

/** Returns the active or the inactive doctors, sorted by name. */
export async function listDoctors(executor: Executor, { active = true } = {}): Promise<DoctorSummary[]> {
  const rows = await executor
    .select({
      id,
      ownerId,
      territoryId,
      name,
      specialty,
      clinic,
      class: doctors.class,
      monthlyCallTarget,
      lat,
      lng,
      lastCallDate,
    })
    .from(doctors)
    .where(and(isNull(doctors.deletedAt), eq(doctors.active, active)))
  return sortByName(rows)
}

/** False until the first transaction sync completes. Before that, a called doctor can appear to be due. */
export async function hasCallHistory(executor: Executor): Promise<boolean> {
  return (await executor.$count(syncMeta, isNotNull(syncMeta.lastTxSync))) > 0
}

export function findDoctor(executor: Executor, doctorId: string): Promise<Doctor | undefined> {
  return executor
    .select()
    .from(doctors)
    .where(and(eq(doctors.id, doctorId), isNull(doctors.deletedAt)))
    .get()
}
