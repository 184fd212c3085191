import { sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

// The values are literals, because SQLite matches a partial index against the statement's text.

/** Matches the rows of `calls` that reports count: submitted and not voided. */
export const isCountedCall = sql`(calls.status = 'submitted' and calls.id not in (select call_id from call_voids))`

export const isDraftCall = sql`calls.status = 'draft'`

export function isUnsent(table: { syncState: SQLiteColumn }): SQL {
  return sql`${table.syncState} <> 'synced'`
}

/** Matches the rows of `collateral` that may be shown on `date`: published and not expired. */
export function isAvailableCollateral(date: string): SQL {
  return sql`(collateral.status = 'published' and (collateral.expiry_date is null or collateral.expiry_date >= ${date}))`
}
