import { isNull, ne } from 'drizzle-orm'
import { callPlans, chemists, collateral, doctors, users, type Executor } from '@/shared/database'

type MasterCounts = Record<'users' | 'doctors' | 'chemists' | 'callPlans' | 'collateral', number>

export async function countMasterRecords(executor: Executor): Promise<MasterCounts> {
  return {
    users: await executor.$count(users),
    doctors: await executor.$count(doctors, isNull(doctors.deletedAt)),
    chemists: await executor.$count(chemists, isNull(chemists.deletedAt)),
    callPlans: await executor.$count(callPlans, isNull(callPlans.deletedAt)),
    collateral: await executor.$count(collateral, ne(collateral.status, 'archived')),
  }
}
