import { and, eq, sql, type SQL } from 'drizzle-orm'
import { isUnsent, type Executor } from '@/shared/database'
import { sumBy } from '@/shared/lib'
import { pushedTypes, type PushedType } from '../model/recordTypes'

/** Matches the rows that the next push sends. */
export function matchPushable({ table, pushCondition }: PushedType): SQL {
  return and(isUnsent(table), pushCondition)!
}

function matchPendingState({ countCondition }: PushedType): SQL {
  return and(sql`sync_state = 'pending'`, countCondition)!
}

/** Matches the pending rows that the user sees as items. */
export function matchPending(type: PushedType): SQL {
  return and(matchPushable(type), matchPendingState(type))!
}

export function matchFailed(type: PushedType): SQL {
  return and(matchPushable(type), eq(type.table.syncState, 'failed'))!
}

/** Runs the select of each pushed type in one statement, and returns one row for each. */
function selectFromEachType<Row extends unknown[]>(
  executor: Executor,
  buildSelect: (type: PushedType) => SQL,
): Promise<Row[]> {
  return executor.values<Row>(sql.join(pushedTypes.map(buildSelect), sql` union all `))
}

export async function countUnsentItems(
  executor: Executor,
): Promise<{ pendingCount: number; rejectedCount: number }> {
  const rows = await selectFromEachType<[number, number]>(
    executor,
    type => sql`
      select count(*) filter (where ${matchPendingState(type)}), count(*) filter (where sync_state = 'failed')
      from ${type.table} where ${matchPushable(type)}`,
  )
  return { pendingCount: sumBy(rows, row => row[0]), rejectedCount: sumBy(rows, row => row[1]) }
}

/** Returns a string that changes with each save of a pending item, and is empty if there is none. */
export async function getPendingChecksum(executor: Executor): Promise<string> {
  const rows = await selectFromEachType<[string | null]>(
    executor,
    type => sql`select sum(rowid) || ':' || sum(revision) from ${type.table} where ${matchPending(type)}`,
  )
  const checksums = rows.flat()
  return checksums.some(Boolean) ? checksums.join() : ''
}
