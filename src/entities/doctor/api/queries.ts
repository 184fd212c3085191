import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm'
import { doctors, isCountedCall, syncMeta, type Doctor, type Executor } from '@/shared/database'
import { hasCoordinates, sortByName } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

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

export type TaggedDoctor = DoctorSummary & Coordinates

/** The date of the last counted call with the current row of `doctors`. */
export const lastCallDate = sql<string | null>`(
  select call_date from calls where doctor_id = doctors.id and ${isCountedCall} order by call_date desc limit 1
)`

/** Maps the rows itself, because Drizzle's mapping of 2,000 rows takes as long as their query. */
async function readSummaries(executor: Executor, condition: SQL | undefined): Promise<DoctorSummary[]> {
  const rows = await executor.values<unknown[]>(sql`
    select id, owner_id, territory_id, name, specialty, clinic, class, monthly_call_target, lat, lng, ${lastCallDate}
    from doctors
    where ${and(isNull(doctors.deletedAt), condition)}`)
  return rows.map(
    row =>
      ({
        id: row[0],
        ownerId: row[1],
        territoryId: row[2],
        name: row[3],
        specialty: row[4],
        clinic: row[5],
        class: row[6],
        monthlyCallTarget: row[7],
        lat: row[8],
        lng: row[9],
        lastCallDate: row[10],
      }) as DoctorSummary,
  )
}

/** Returns the active or the inactive doctors, sorted by name. */
export async function listDoctors(executor: Executor, { active = true } = {}): Promise<DoctorSummary[]> {
  return sortByName(await readSummaries(executor, eq(doctors.active, active)))
}

/** Returns the active doctors that have coordinates, in no particular order. */
export async function listTaggedDoctors(executor: Executor): Promise<TaggedDoctor[]> {
  return (await readSummaries(executor, eq(doctors.active, true))).filter(hasCoordinates)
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
