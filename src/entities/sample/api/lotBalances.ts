import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { stockMovements, type Executor, type StockMovement } from '@/shared/database'
import type { LotBalance, LotKey } from '../model/lots'

// The latest issue sets the date, so that a manager can correct a wrong one.
const latestExpiryDate = sql<string>`(
  select latest.expiry_date from stock_movements latest
  where latest.rep_id = stock_movements.rep_id
    and latest.product = stock_movements.product
    and latest.lot_number = stock_movements.lot_number
  order by latest.kind = 'issue' desc, latest.created_at desc, latest.id
  limit 1
)`

// A draft has no sample lines. Excluding voided lines by rowid keeps the sum within `sample_lines_lot`.
const givenQty = sql<number>`(
  select coalesce(sum(given.qty), 0) from sample_lines given
  where given.product = stock_movements.product
    and given.lot_number = stock_movements.lot_number
    and given.rep_id = stock_movements.rep_id
    and given.rowid not in (select sample_lines.rowid from call_voids cross join sample_lines using (call_id))
)`

const sumMovements = (kind: StockMovement['kind']) => sql<number>`sum(iif(kind = ${kind}, qty, 0))`

export function matchLot(table: Record<keyof LotKey, SQLiteColumn>, lot: LotKey): SQL | undefined {
  return and(eq(table.product, lot.product), eq(table.lotNumber, lot.lotNumber))
}

/**
 * Returns one balance for each representative and lot, earliest expiry first. Territories play no part.
 * `repIds` may hold only the user and their team: the device lacks part of anyone else's records.
 */
export async function listLotBalances(
  executor: Executor,
  repIds: string[],
  lot?: LotKey,
): Promise<LotBalance[]> {
  const { repId, product, lotNumber } = stockMovements
  const rows = await executor
    .select({
      repId,
      product,
      lotNumber,
      expiryDate: latestExpiryDate,
      issuedQty: sumMovements('issue'),
      returnedQty: sumMovements('return'),
      givenQty,
    })
    .from(stockMovements)
    .where(and(inArray(repId, repIds), lot && matchLot(stockMovements, lot)))
    .groupBy(repId, product, lotNumber)
    .orderBy(latestExpiryDate, product, lotNumber)
  return rows.map(row => ({ ...row, balance: row.issuedQty - row.returnedQty - row.givenQty }))
}
