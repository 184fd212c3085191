import type { UseQueryResult } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { QueryView } from './QueryView'
import { Skeleton } from './Skeleton'

interface InitialQueryViewProps<Data> {
  query: UseQueryResult<Data | null>
  notFoundState: ReactNode
  children: (initialData: Data) => ReactNode
}

/** Keeps the first record that `query` loads, so that a pull cannot reset or remove the form that edits it. */
export function InitialQueryView<Data>({ query, notFoundState, children }: InitialQueryViewProps<Data>) {
  const [initialData, setInitialData] = useState<Data>()
  if (initialData) {
    return children(initialData)
  }
  if (query.data && !query.isFetching) {
    setInitialData(query.data)
  }
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {data => !data && notFoundState}
    </QueryView>
  )
}
