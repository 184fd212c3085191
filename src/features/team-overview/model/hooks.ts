import { useCurrentUser } from '@/entities/session'
import { listTeamMembers } from '@/entities/user'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { listMemberDays } from '../api/listMemberDays'

/** Queries today's figures of each active user below the current user. */
export function useTeamDay() {
  const { id: managerId } = useCurrentUser()
  const today = useToday()
  return useDatabaseQuery(['teamDay', managerId, today], async executor => {
    const activeMembers = (await listTeamMembers(executor, managerId)).filter(member => member.active)
    return listMemberDays(executor, activeMembers, today)
  })
}

/** Reports whether the current user is a manager with a plan or a call today. */
export function useIsManagerInField(): boolean {
  const user = useCurrentUser()
  const today = useToday()
  const { data: days = [] } = useDatabaseQuery(
    ['ownDay', user, today],
    executor => listMemberDays(executor, [user], today),
    { enabled: user.role === 'manager' },
  )
  return days.some(day => day.planCount + day.callCount > 0)
}
