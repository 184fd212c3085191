import type { TerritoryNode } from '@/entities/administration'
import type { User } from '@/shared/database'

/** Returns the active manager of `territory`, or else of its nearest ancestor that has one. */
export function findTerritoryManager(territory: TerritoryNode, users: User[]): User | undefined {
  const managers = users.filter(user => user.role === 'manager' && user.active)
  return [...territory.ancestors, territory]
    .reverse()
    .flatMap(({ id }) => managers.filter(manager => manager.territoryId === id))[0]
}
