import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useTerritories } from '@/entities/user'
import type { User } from '@/shared/database'
import { joinDetails } from '@/shared/lib'

/** Returns a function that formats a user's role and territory. */
export function useUserDescriber(): (user: User) => string {
  const { t } = useTranslation()
  const { data: territories } = useTerritories()
  return useMemo(() => {
    const namesById = new Map(territories?.map(({ id, name }) => [id, name]))
    return ({ role, territoryId }) =>
      joinDetails(t(`roles.${role}`), territoryId && namesById.get(territoryId))
  }, [t, territories])
}
