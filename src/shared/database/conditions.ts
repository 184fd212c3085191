import { sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

// The values are literals, because SQLite matches a partial index against the statement's text.

export const isDraftCall = sql`calls.status = 'draft'`

/**
 * Matches the rows of `calls` that reports count: submitted and not voided.
 * Every index contains the rowid, so the condition needs no table lookup.
 */
export const isCountedCall = sql`(calls.rowid not in (
  select rowid from calls where ${isDraftCall}
  union all
  select calls.rowid from call_voids cross join calls on calls.id = call_voids.call_id
))`

export function isUnsent(table: { syncState: SQLiteColumn }): SQL {
  return sql`${table.syncState} <> 'synced'`
}

/** Matches the rows of `collateral` that may be shown on `date`: published and not expired. */
export function isAvailableCollateral(date: string): SQL {
  return sql`(collateral.status = 'published' and (collateral.expiry_date is null or collateral.expiry_date >= ${date}))`
}
