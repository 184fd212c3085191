import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { getStorageUsage } from '../api/localCopies'
import { findAvailableCollateral, listAvailableCollateral } from '../api/queries'

export function useAvailableCollateral() {
  const date = useToday()
  return useDatabaseQuery(
    ['availableCollateral', date],
    executor => listAvailableCollateral(executor, { date }),
    { keepsPreviousData: true },
  )
}

/** The data is null for an unknown, archived or expired item. */
export function useCollateral(collateralId: string) {
  const date = useToday()
  return useDatabaseQuery(
    ['availableCollateral', date, collateralId],
    executor => findAvailableCollateral(executor, collateralId, date),
    { keepsPreviousData: true },
  )
}

export function useStorageUsage() {
  return useDatabaseQuery(['storageUsage'], getStorageUsage)
}
