import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { getStorageUsage } from '../api/localCopies'
import { listAvailableCollateral } from '../api/queries'

export function useAvailableCollateral() {
  const date = useToday()
  return useDatabaseQuery(
    ['availableCollateral', date],
    executor => listAvailableCollateral(executor, { date }),
    { keepsPreviousData: true },
  )
}

export function useStorageUsage() {
  return useDatabaseQuery(['storageUsage'], getStorageUsage)
}
