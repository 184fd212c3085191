import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { createTextSearch } from '@/shared/lib'
import { CardList, Column, EmptyState, NoResultsState, SearchField, Text } from '@/shared/ui'

const MAX_ITEMS_WITHOUT_SEARCH = 10

interface RecordListProps<Item> {
  items: Item[]
  /** States the figure that `items` add up to. Hidden during a search. */
  summary: string
  getKey: (item: Item) => string
  /** Enables search. Must be referentially stable. */
  getSearchText?: (item: Item) => string
  renderRow: (item: Item) => ReactElement
  emptyState?: ReactElement
}

/** The records from which a report's figure was computed. */
export function RecordList<Item>({
  items,
  summary,
  getSearchText,
  emptyState,
  ...listProps
}: RecordListProps<Item>) {
  const { t } = useTranslation(['reports', 'common'])
  const [searchText, setSearchText] = useState('')
  const searchItems = useMemo(
    () =>
      getSearchText && items.length > MAX_ITEMS_WITHOUT_SEARCH
        ? createTextSearch(items, getSearchText)
        : undefined,
    [items, getSearchText],
  )
  if (items.length === 0) {
    return (
      emptyState ?? (
        <EmptyState icon='inbox' tone='neutral' title={t('noRecordsTitle')} message={t('noRecordsMessage')} />
      )
    )
  }
  return (
    <CardList
      {...listProps}
      items={searchItems?.(searchText) ?? items}
      header={
        <Column gap='md'>
          {searchItems && (
            <SearchField
              placeholder={t('common:actions.search')}
              value={searchText}
              onChange={setSearchText}
              backgroundColor='card'
            />
          )}
          {searchText === '' && <Text color='textSecondary'>{summary}</Text>}
        </Column>
      }
      emptyState={<NoResultsState />}
    />
  )
}
