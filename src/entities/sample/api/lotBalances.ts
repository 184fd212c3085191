import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import {
  calls,
  isCountedCall,
  sampleLines,
  stockMovements,
  type Executor,
  type StockMovement,
} from '@/shared/database'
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

const sumMovements = (kind: StockMovement['kind']) => sql<number>`sum(iif(kind = ${kind}, qty, 0))`

const getBalanceKey = (row: { repId: string; product: string; lotNumber: string | null }) =>
  JSON.stringify([row.repId, row.product, row.lotNumber])

export function matchLot(table: Record<keyof LotKey, SQLiteColumn>, lot: LotKey): SQL | undefined {
  return and(eq(table.product, lot.product), eq(table.lotNumber, lot.lotNumber))
}

async function readGivenQuantities(executor: Executor, repIds: string[], lot?: LotKey) {
  const keyColumns = { repId: calls.repId, product: sampleLines.product, lotNumber: sampleLines.lotNumber }
  const lotCondition = lot ? matchLot(sampleLines, lot) : isNotNull(sampleLines.lotNumber)
  const rows = await executor
    .select({ ...keyColumns, qty: sql<number>`sum(${sampleLines.qty})` })
    .from(sampleLines)
    .innerJoin(calls, eq(calls.id, sampleLines.callId))
    .where(and(lotCondition, inArray(calls.repId, repIds), isCountedCall))
    .groupBy(...Object.values(keyColumns))
  return new Map(rows.map(row => [getBalanceKey(row), row.qty]))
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
    })
    .from(stockMovements)
    .where(and(inArray(repId, repIds), lot && matchLot(stockMovements, lot)))
    .groupBy(repId, product, lotNumber)
    .orderBy(latestExpiryDate, product, lotNumber)
  if (rows.length === 0) {
    return []
  }
  const givenQuantities = await readGivenQuantities(executor, repIds, lot)
  return rows.map(row => {
    const givenQty = givenQuantities.get(getBalanceKey(row)) ?? 0
    return { ...row, givenQty, balance: row.issuedQty - row.returnedQty - givenQty }
  })
}
