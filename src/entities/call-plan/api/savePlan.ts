import { and, eq, isNull, max } from 'drizzle-orm'
import { callPlans, insertRecord, updateRecord, users, type CallPlan, type Executor } from '@/shared/database'
import { deriveId } from '@/shared/lib'

export type PlanKey = Pick<CallPlan, 'repId' | 'doctorId' | 'date'>

export function findPlan(
  executor: Executor,
  { repId, doctorId, date }: PlanKey,
): Promise<CallPlan | undefined> {
  return executor
    .select()
    .from(callPlans)
    .where(
      and(
        eq(callPlans.repId, repId),
        eq(callPlans.doctorId, doctorId),
        eq(callPlans.date, date),
        isNull(callPlans.deletedAt),
      ),
    )
    .get()
}

async function getNextSortOrder(executor: Executor, { repId, date }: PlanKey): Promise<number> {
  const day = await executor
    .select({ lastSortOrder: max(callPlans.sortOrder) })
    .from(callPlans)
    .where(and(eq(callPlans.repId, repId), eq(callPlans.date, date)))
    .get()
  return (day?.lastSortOrder ?? -1) + 1
}

/** Appends a plan to its day, unless the day already has it, and returns its ID. */
export async function savePlan(executor: Executor, key: PlanKey): Promise<string> {
  const existingPlan = await findPlan(executor, key)
  if (existingPlan) {
    return existingPlan.id
  }
  const { repId, doctorId, date } = key
  // Two offline devices that create the same plan derive the same ID, so the server stores one row.
  const id = deriveId(repId, doctorId, date)
  const sortOrder = await getNextSortOrder(executor, key)
  const tombstone = await executor
    .select({ id: callPlans.id })
    .from(callPlans)
    .where(eq(callPlans.id, id))
    .get()
  if (tombstone) {
    await updateRecord(executor, callPlans, id, { deletedAt: null, status: 'planned', sortOrder })
  } else {
    const rep = await executor
      .select({ territoryId: users.territoryId })
      .from(users)
      .where(eq(users.id, repId))
      .get()
    await insertRecord(executor, callPlans, {
      id,
      repId,
      doctorId,
      date,
      territoryId: rep?.territoryId,
      sortOrder,
    })
  }
  return id
}
