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
export function useInitialData<Data>(query: UseQueryResult<Data | null>): Data | undefined {
  const [initialData, setInitialData] = useState<Data>()
  if (!initialData && query.data && !query.isFetching) {
    setInitialData(query.data)
  }
  return initialData
}

/** Renders `children` with the result of `useInitialData`, and the state of `query` until then. */
export function InitialQueryView<Data>({ query, notFoundState, children }: InitialQueryViewProps<Data>) {
  const initialData = useInitialData(query)
  if (initialData) {
    return children(initialData)
  }
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {data => !data && notFoundState}
    </QueryView>
  )
}
