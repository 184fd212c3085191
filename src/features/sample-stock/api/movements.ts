import { and, desc, eq } from 'drizzle-orm'
import { listLotBalances, matchLot, type LotKey } from '@/entities/sample'
import { insertRecord, stockMovements, users, type Executor, type StockMovement } from '@/shared/database'
import { AppError } from '@/shared/lib'
import type { IssueValues } from '../model/schemas'

type MovementValues = Pick<
  StockMovement,
  keyof LotKey | 'kind' | 'repId' | 'expiryDate' | 'qty' | 'createdBy'
>

async function insertMovement(executor: Executor, values: MovementValues): Promise<void> {
  const rep = await executor.select().from(users).where(eq(users.id, values.repId)).get()
  await insertRecord(executor, stockMovements, {
    ...values,
    territoryId: rep?.territoryId,
    createdAt: new Date().toISOString(),
  })
}

/** Issues `qty` units to each of `repIds`. */
export async function issueStock(
  executor: Executor,
  createdBy: string,
  { repIds, ...values }: IssueValues,
): Promise<void> {
  for (const repId of repIds) {
    await insertMovement(executor, { ...values, kind: 'issue', repId, createdBy })
  }
}

export async function returnStock(
  executor: Executor,
  createdBy: string,
  { repId, product, lotNumber, qty }: LotKey & { repId: string; qty: number },
): Promise<void> {
  const [lot] = await listLotBalances(executor, [repId], { product, lotNumber })
  if (!lot || qty > lot.balance) {
    throw new AppError('return_exceeds_balance', `qty ${qty} exceeds the balance ${lot?.balance ?? 0}`)
  }
  const { expiryDate } = lot
  await insertMovement(executor, { kind: 'return', repId, product, lotNumber, expiryDate, qty, createdBy })
}

/** Returns the expiry date in the latest issue of `lot` to anyone. */
export async function findExpiryDate(executor: Executor, lot: LotKey): Promise<string | undefined> {
  const issue = await executor
    .select({ expiryDate: stockMovements.expiryDate })
    .from(stockMovements)
    .where(and(matchLot(stockMovements, lot), eq(stockMovements.kind, 'issue')))
    .orderBy(desc(stockMovements.createdAt))
    .limit(1)
    .get()
  return issue?.expiryDate
}
