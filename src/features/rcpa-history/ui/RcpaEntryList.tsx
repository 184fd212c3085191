import { useState, type ComponentProps, type ReactElement } from 'react'
import { RcpaEntryRow, useRcpaEntries, type RcpaFilter } from '@/entities/rcpa'
import { CardList, QueryView, Skeleton } from '@/shared/ui'
import { NoEntriesState } from './NoEntriesState'

const PAGE_SIZE = 50

interface RcpaEntryListProps extends Pick<ComponentProps<typeof RcpaEntryRow>, 'scope'> {
  filter: RcpaFilter
  header?: ReactElement
  hasFloatingButton?: boolean
}

export function RcpaEntryList({ filter, scope, ...listProps }: RcpaEntryListProps) {
  const [limit, setLimit] = useState(PAGE_SIZE)
  const query = useRcpaEntries(filter, limit)
  const entries = query.data ?? []
  return (
    <CardList
      {...listProps}
      items={entries}
      getKey={entry => entry.id}
      renderRow={entry => <RcpaEntryRow entry={entry} scope={scope} />}
      emptyState={
        <QueryView query={query} skeleton={<Skeleton count={3} isInline />}>
          {() => <NoEntriesState />}
        </QueryView>
      }
      onEndReached={() => entries.length === limit && setLimit(limit + PAGE_SIZE)}
    />
  )
}
