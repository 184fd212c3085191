import { and, between, eq, sql } from 'drizzle-orm'
import {
  calls,
  catalogEntries,
  isCountedCall,
  sampleLines,
  type Call,
  type Executor,
} from '@/shared/database'
import { getDateRange } from '@/shared/lib'
import type { SampleRules } from '../model/sampleRules'
import { listLotBalances } from './lotBalances'

export type SampleCall = Pick<Call, 'repId' | 'doctorId' | 'callDate'>

/** Sums the units that the doctor received in the year of `callDate`, from any representative. */
async function readReceivedQuantities(executor: Executor, { doctorId, callDate }: SampleCall) {
  const { startDate, endDate } = getDateRange(callDate, 'year')
  const rows = await executor
    .select({ product: sampleLines.product, qty: sql<number>`sum(${sampleLines.qty})` })
    .from(calls)
    .innerJoin(sampleLines, eq(sampleLines.callId, calls.id))
    .where(and(eq(calls.doctorId, doctorId), between(calls.callDate, startDate, endDate), isCountedCall))
    .groupBy(sampleLines.product)
  return new Map(rows.map(row => [row.product, row.qty]))
}

export async function readSampleRules(executor: Executor, call: SampleCall): Promise<SampleRules> {
  const entries = await executor.select().from(catalogEntries).where(eq(catalogEntries.kind, 'product'))
  const receivedQuantities = await readReceivedQuantities(executor, call)
  return {
    callDate: call.callDate,
    lots: await listLotBalances(executor, [call.repId]),
    products: new Map(
      entries.map(({ name, yearlySampleLimit, requiresSignature }) => [
        name,
        { yearlyLimit: yearlySampleLimit, requiresSignature, receivedQty: receivedQuantities.get(name) ?? 0 },
      ]),
    ),
  }
}
