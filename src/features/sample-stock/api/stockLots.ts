import { isNotNull, sql } from 'drizzle-orm'
import { listLotBalances, type LotBalance, type LotKey } from '@/entities/sample'
import { sampleLines, type Executor } from '@/shared/database'
import { groupBy, sumBy } from '@/shared/lib'

/** The total of one lot over its holders. */
export interface StockLot extends Omit<LotBalance, 'repId' | 'expiryDate'> {
  /** The earliest among the holders. Null if the lot has none. */
  expiryDate: string | null
}

export const getLotId = ({ product, lotNumber }: LotKey): string => JSON.stringify([product, lotNumber])

/** `balances` must be ordered by `expiryDate`. */
export function sumBalances({ product, lotNumber }: LotKey, balances: LotBalance[]): StockLot {
  return {
    product,
    lotNumber,
    expiryDate: balances[0]?.expiryDate ?? null,
    issuedQty: sumBy(balances, row => row.issuedQty),
    givenQty: sumBy(balances, row => row.givenQty),
    returnedQty: sumBy(balances, row => row.returnedQty),
    balance: sumBy(balances, row => row.balance),
  }
}

function listGivenLots(executor: Executor): Promise<LotKey[]> {
  return executor
    .selectDistinct({ product: sampleLines.product, lotNumber: sql<string>`${sampleLines.lotNumber}` })
    .from(sampleLines)
    .where(isNotNull(sampleLines.lotNumber))
}

/**
 * Returns the lots of `repIds` by expiry, with the empty ones last. `includesOtherLots` appends the lots in
 * the calls of other users, such as a predecessor, so that a recall finds them.
 */
export async function listStockLots(
  executor: Executor,
  repIds: string[],
  includesOtherLots: boolean,
): Promise<StockLot[]> {
  const balancesByLot = groupBy(await listLotBalances(executor, repIds), getLotId)
  const lots = [...balancesByLot.values()].map(balances => sumBalances(balances[0]!, balances))
  const givenLots = includesOtherLots ? await listGivenLots(executor) : []
  return [
    ...lots.filter(lot => lot.balance !== 0),
    ...lots.filter(lot => lot.balance === 0).reverse(),
    ...givenLots.filter(lot => !balancesByLot.has(getLotId(lot))).map(lot => sumBalances(lot, [])),
  ]
}
