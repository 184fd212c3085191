import { useDatabaseQuery } from '@/shared/database'
import { findRcpaEntry } from '../api/findRcpaEntry'
import { listRcpaEntries, readUnitTotals, type RcpaFilter } from '../api/queries'

export function useRcpaEntries(filter: RcpaFilter, limit: number) {
  return useDatabaseQuery(
    ['rcpaEntries', filter, limit],
    executor => listRcpaEntries(executor, filter, limit),
    { keepsPreviousData: true },
  )
}

export function useUnitTotals(filter: RcpaFilter) {
  return useDatabaseQuery(['rcpaUnitTotals', filter], executor => readUnitTotals(executor, filter))
}

export function useRcpaEntry(entryId: string) {
  return useDatabaseQuery(['rcpaEntry', entryId], executor => findRcpaEntry(executor, entryId))
}
