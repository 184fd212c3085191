import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { listPlannableDoctors } from '../api/listPlannableDoctors'
import { selectDueDoctors } from './dueDoctors'

/** Queries the current user's doctors that are due today and have no pending plan. */
export function useOwnDueDoctors() {
  const { id: repId } = useCurrentUser()
  const today = useToday()
  return useDatabaseQuery(['dueDoctors', repId, today], async executor =>
    selectDueDoctors(await listPlannableDoctors(executor, repId), repId, today),
  )
}
