import type { Territory } from '@/shared/database'
import { groupBy } from '@/shared/lib'
import type { Option } from '@/shared/ui'

export interface TerritoryNode extends Territory {
  /** From the root to the parent. */
  ancestors: Territory[]
}

/** Returns `territories` in depth-first order. One whose parent has not been pulled yet is a root. */
export function flattenTerritoryTree(territories: Territory[]): TerritoryNode[] {
  const ids = new Set(territories.map(({ id }) => id))
  const childrenByParentId = groupBy(territories, ({ parentId }) =>
    parentId && ids.has(parentId) ? parentId : null,
  )
  const listDescendants = (parentId: string | null, ancestors: Territory[]): TerritoryNode[] =>
    (childrenByParentId.get(parentId) ?? []).flatMap(territory => [
      { ...territory, ancestors },
      ...listDescendants(territory.id, [...ancestors, territory]),
    ])
  return listDescendants(null, [])
}

export function formatAncestors({ ancestors }: TerritoryNode): string {
  return ancestors.map(({ name }) => name).join(' › ')
}

export function buildTerritoryOption(node: TerritoryNode): Option {
  return { value: node.id, label: node.name, description: formatAncestors(node) }
}
