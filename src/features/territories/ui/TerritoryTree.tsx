import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { flattenTerritoryTree, formatAncestors, type TerritoryNode } from '@/entities/administration'
import { useUsers } from '@/entities/user'
import type { Territory, User } from '@/shared/database'
import { filterBySearchText, groupBy } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { spacing } from '@/shared/theme'
import { CardList, Icon, IconTile, ListRow, NoResultsState, Row } from '@/shared/ui'

// Deeper levels would leave no room for the name on a phone. Their rows name the parent instead.
const MAX_INDENT_DEPTH = 4

interface TerritoryRowProps {
  node: TerritoryNode
  members: User[]
  isSearchResult: boolean
}

function TerritoryRow({ node, members, isSearchResult }: TerritoryRowProps) {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const depth = isSearchResult ? 0 : Math.min(node.ancestors.length, MAX_INDENT_DEPTH)
  const memberNames = members.map(({ name }) => name).join(', ') || t('territories.vacant')
  return (
    <ListRow
      title={node.name}
      subtitle={depth < node.ancestors.length ? formatAncestors(node) : memberNames}
      leading={
        depth === 0 ? (
          <IconTile icon='map' />
        ) : (
          <Row justify='flex-end' style={{ width: spacing.lg + depth * spacing.xl }}>
            <Icon name='corner-down-right' color='primary' />
          </Row>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('TerritoryForm', { territoryId: node.id })}
    />
  )
}

export function TerritoryTree({ territories, searchText }: { territories: Territory[]; searchText: string }) {
  const { data: users } = useUsers()
  const nodes = useMemo(() => flattenTerritoryTree(territories), [territories])
  const membersByTerritoryId = useMemo(
    () => groupBy(users?.filter(user => user.active) ?? [], user => user.territoryId),
    [users],
  )
  return (
    <CardList
      items={filterBySearchText(nodes, searchText, node => node.name)}
      getKey={node => node.id}
      renderRow={node => (
        <TerritoryRow
          node={node}
          members={membersByTerritoryId.get(node.id) ?? []}
          isSearchResult={searchText !== ''}
        />
      )}
      emptyState={<NoResultsState />}
      scrollResetKey={searchText}
      hasFloatingButton
    />
  )
}
