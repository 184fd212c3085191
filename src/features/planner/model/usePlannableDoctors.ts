import { canReadDoctor } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery, type User } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { listPlannableDoctors } from '../api/listPlannableDoctors'

export function usePlannableDoctors(rep: Pick<User, 'id' | 'territoryId'>) {
  const isOwnPlan = useCurrentUser().id === rep.id
  const today = useToday()
  return useDatabaseQuery(['plannableDoctors', rep.id, rep.territoryId, today], async executor => {
    const doctors = await listPlannableDoctors(executor, rep.id)
    return isOwnPlan ? doctors : doctors.filter(doctor => canReadDoctor(rep, doctor))
  })
}
