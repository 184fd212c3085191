import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { listLotBalances, matchLot, type LotKey } from '@/entities/sample'
import {
  calls,
  doctors,
  isCountedCall,
  sampleLines,
  stockMovements,
  users,
  type Executor,
  type User,
} from '@/shared/database'
import { sortByName } from '@/shared/lib'
import { sumBalances } from './stockLots'

export type Holder = Pick<User, 'id' | 'name' | 'active'>

/** Lists every call on the device that gave `lot`. A voided call is included, because its doctor may hold units. */
export function listRecipients(executor: Executor, lot: LotKey) {
  return executor
    .select({
      id: sampleLines.id,
      qty: sampleLines.qty,
      callId: calls.id,
      callDate: calls.callDate,
      doctorId: calls.doctorId,
      doctorName: calls.doctorName,
      specialty: calls.doctorSpecialty,
      clinic: doctors.clinic,
      address: doctors.address,
      phone: doctors.phone,
      repName: users.name,
      isSigned: sql`${calls.signature} is not null`.mapWith(Boolean),
      isVoided: sql`not ${isCountedCall}`.mapWith(Boolean),
    })
    .from(sampleLines)
    .innerJoin(calls, eq(calls.id, sampleLines.callId))
    .leftJoin(doctors, eq(doctors.id, calls.doctorId))
    .leftJoin(users, eq(users.id, calls.repId))
    .where(matchLot(sampleLines, lot))
    .orderBy(desc(calls.checkInAt))
}

function listMovements(executor: Executor, repIds: string[], lot: LotKey) {
  return executor
    .select({ ...getTableColumns(stockMovements), authorName: users.name })
    .from(stockMovements)
    .leftJoin(users, eq(users.id, stockMovements.createdBy))
    .where(and(inArray(stockMovements.repId, repIds), matchLot(stockMovements, lot)))
    .orderBy(desc(stockMovements.createdAt))
}

export async function readLotDetail(executor: Executor, holders: Holder[], lot: LotKey) {
  const names = new Map(holders.map(holder => [holder.id, holder.name]))
  const repIds = [...names.keys()]
  const addName = <Row extends { repId: string }>(row: Row) => ({ ...row, name: names.get(row.repId)! })
  const balances = await listLotBalances(executor, repIds, lot)
  return {
    lot: sumBalances(lot, balances),
    balances: sortByName(balances.map(addName)),
    movements: (await listMovements(executor, repIds, lot)).map(addName),
    recipients: await listRecipients(executor, lot),
  }
}

export type LotDetailData = Awaited<ReturnType<typeof readLotDetail>>
export type HolderBalance = LotDetailData['balances'][number]
export type Movement = LotDetailData['movements'][number]
export type Recipient = LotDetailData['recipients'][number]
