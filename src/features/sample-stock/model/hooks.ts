import type { LotKey } from '@/entities/sample'
import { useCurrentUser } from '@/entities/session'
import { listTeamMembers } from '@/entities/user'
import { useDatabaseQuery, type Executor } from '@/shared/database'
import { useFocusedQuery } from '@/shared/navigation'
import { readLotDetail, type Holder } from '../api/lotDetail'
import { listStockLots } from '../api/stockLots'

/** Lists the users whose whole stock history is on the device of `user`. */
async function listHolders(executor: Executor, user: Holder): Promise<Holder[]> {
  return [...(await listTeamMembers(executor, user.id)), user]
}

export function useHolders() {
  const user = useCurrentUser()
  return useDatabaseQuery(['stockHolders', user], executor => listHolders(executor, user))
}

/** Without `repId`, the result covers the user and their team. */
export function useStockLots(repId?: string) {
  const user = useCurrentUser()
  return useFocusedQuery(
    ['stockLots', user, repId],
    async executor => {
      const repIds = repId ? [repId] : (await listHolders(executor, user)).map(holder => holder.id)
      return listStockLots(executor, repIds, !repId)
    },
    { keepsPreviousData: true },
  )
}

export function useLotDetail({ product, lotNumber }: LotKey) {
  const user = useCurrentUser()
  return useDatabaseQuery(['lotDetail', user, product, lotNumber], async executor =>
    readLotDetail(executor, await listHolders(executor, user), { product, lotNumber }),
  )
}
