import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAvailableCollateral } from '@/entities/collateral'
import { useCurrentUser } from '@/entities/session'
import {
  DownloadAllButton,
  EMPTY_FILTERS,
  filterCollateral,
  LibraryFilterBar,
  LibraryGrid,
  LibraryGridSkeleton,
} from '@/features/library'
import type { TabScreenProps } from '@/shared/navigation'
import { Button, EmptyState, Header, NoResultsState, QueryView, Screen } from '@/shared/ui'

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const { t } = useTranslation(['library', 'common'])
  const isAdmin = useCurrentUser().role === 'admin'
  const query = useAvailableCollateral()
  const [filters, setFilters] = useState(EMPTY_FILTERS)
  const items = query.data ?? []
  const matchingItems = useMemo(() => filterCollateral(query.data ?? [], filters), [query.data, filters])

  const emptyState =
    items.length > 0 ? (
      <NoResultsState>
        <Button label={t('clearFilters')} variant='secondary' onPress={() => setFilters(EMPTY_FILTERS)} />
      </NoResultsState>
    ) : (
      <EmptyState
        icon='book-open'
        title={t('empty.title')}
        message={t(isAdmin ? 'empty.adminMessage' : 'empty.message')}
      >
        {isAdmin && <Button label={t('empty.adminAction')} onPress={() => navigation.navigate('Content')} />}
      </EmptyState>
    )

  return (
    <Screen>
      <Header
        isWide
        isTab
        title={t('common:tabs.Library')}
        actions={<DownloadAllButton items={matchingItems} />}
      >
        {items.length > 0 && <LibraryFilterBar items={items} filters={filters} onChange={setFilters} />}
      </Header>
      <QueryView query={query} skeleton={<LibraryGridSkeleton />}>
        {() => <LibraryGrid items={matchingItems} emptyState={emptyState} />}
      </QueryView>
    </Screen>
  )
}
