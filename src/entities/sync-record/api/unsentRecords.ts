import { and, count, eq, sql, type SQL } from 'drizzle-orm'
import { isUnsent, type Executor } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import { pushedTypes, type PushedType } from '../model/recordTypes'

/** Matches the rows that the next push sends. */
export function matchPushable({ table, pushCondition }: PushedType): SQL {
  return and(isUnsent(table), pushCondition)!
}

/** Matches the pending rows that the user sees as items. */
export function matchPending(type: PushedType): SQL {
  return and(matchPushable(type), eq(type.table.syncState, 'pending'), type.countCondition)!
}

export function matchFailed(type: PushedType): SQL {
  return and(matchPushable(type), eq(type.table.syncState, 'failed'))!
}

/** Evaluates `aggregate` over the matching rows of each pushed type, in one statement. */
async function aggregateRows<Value>(
  executor: Executor,
  aggregate: SQL<Value>,
  getCondition: (type: PushedType) => SQL,
): Promise<Value[]> {
  const selects = pushedTypes.map(
    type => sql`select ${aggregate} from ${type.table} where ${getCondition(type)}`,
  )
  const rows = await executor.values<[Value]>(sql.join(selects, sql` union all `))
  return rows.map(([value]) => value)
}

export async function countUnsentItems(
  executor: Executor,
): Promise<{ pendingCount: number; rejectedCount: number }> {
  return {
    pendingCount: sumBy(await aggregateRows(executor, count(), matchPending), Number),
    rejectedCount: sumBy(await aggregateRows(executor, count(), matchFailed), Number),
  }
}

/** Returns a string that changes with each save of a pending item, and is empty if there is none. */
export async function getPendingChecksum(executor: Executor): Promise<string> {
  const checksum = sql<string | null>`sum(rowid) || ':' || sum(revision)`
  const checksums = await aggregateRows(executor, checksum, matchPending)
  return checksums.some(Boolean) ? checksums.join() : ''
}
