import { useDatabaseQuery } from '@/shared/database'
import { listAdverseEvents, type AdverseEventFilter } from '../api/queries'

export function useAdverseEvents(filter: AdverseEventFilter) {
  return useDatabaseQuery(['adverseEvents', filter], executor => listAdverseEvents(executor, filter))
}
