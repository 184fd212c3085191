import { useCurrentUser } from '@/entities/session'
import { listTeamMembers } from '@/entities/user'
import { useDatabaseQuery } from '@/shared/database'

/** Queries the users whose plans the current user may write: the active team members, then the user. */
export function usePlanOwners() {
  const user = useCurrentUser()
  return useDatabaseQuery(
    ['planOwners', user],
    async executor => {
      const members = user.role === 'manager' ? await listTeamMembers(executor, user.id) : []
      return [...members.filter(member => member.active), user]
    },
    { keepsPreviousData: true },
  )
}
