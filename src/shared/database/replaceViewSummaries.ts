import { inArray, sql } from 'drizzle-orm'
import type { Executor } from './Database'
import { viewSummaries } from './schema'

/** Derives the `viewSummaries` rows of `callIds` from their view events. */
export async function replaceViewSummaries(executor: Executor, callIds: string[]): Promise<void> {
  const ids = sql`(select value from json_each(${JSON.stringify(callIds)}))`
  await executor.delete(viewSummaries).where(inArray(viewSummaries.callId, ids))
  await executor.insert(viewSummaries).select(sql`
    select call_id, collateral_id, collateral_version, group_concat(slide_index), group_concat(seconds)
    from view_events where call_id in ${ids}
    group by call_id, collateral_id, collateral_version`)
}
