import { useCatalog } from '@/entities/catalog'
import { useTerritories, useUsers } from '@/entities/user'

export interface SetupStep {
  route: 'Catalog' | 'Territories' | 'PersonForm'
  isDone: boolean
}

/** Returns the steps that precede a company's first call, or undefined while they load. */
export function useSetupSteps(): SetupStep[] | undefined {
  const products = useCatalog('product').data
  const specialties = useCatalog('specialty').data
  const territories = useTerritories().data
  const users = useUsers().data
  if (!products || !specialties || !territories || !users) {
    return undefined
  }
  return [
    { route: 'Catalog', isDone: products.length > 0 && specialties.length > 0 },
    { route: 'Territories', isDone: territories.length > 0 },
    { route: 'PersonForm', isDone: users.some(user => user.role !== 'admin') },
  ]
}
