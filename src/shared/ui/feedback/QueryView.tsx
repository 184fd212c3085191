import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useConnectionType } from '@/shared/services'
import { EmptyState, ErrorState } from './EmptyState'
import { Skeleton } from './Skeleton'

export interface QueryViewProps<Data> {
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

/** A `QueryView` for server data, with an offline state while nothing has loaded. */
export function OnlineQueryView<Data>(props: QueryViewProps<Data> & { offlineMessage: string }) {
  const { query, offlineMessage } = props
  const { t } = useTranslation()
  const isOffline = useConnectionType() === 'none'
  if (isOffline && query.data === undefined) {
    return (
      <EmptyState icon='wifi-off' tone='warning' title={t('states.offlineTitle')} message={offlineMessage} />
    )
  }
  return <QueryView {...props} />
}
