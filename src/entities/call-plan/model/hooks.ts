import { useDatabaseQuery } from '@/shared/database'
import type { DateRange } from '@/shared/lib'
import { countPlansByDate } from '../api/queries'

export function usePlanCounts(repId: string, range: DateRange) {
  return useDatabaseQuery(['planCounts', repId, range], executor => countPlansByDate(executor, repId, range))
}
