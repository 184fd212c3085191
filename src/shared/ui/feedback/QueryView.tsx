import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { ErrorState } from './EmptyState'
import { Skeleton } from './Skeleton'

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, skeleton = <Skeleton />, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data)
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton
}
