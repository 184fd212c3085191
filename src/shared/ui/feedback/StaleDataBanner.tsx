import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { formatDateTime } from '@/shared/i18n'
import { useConnectionType } from '@/shared/services'
import { Banner } from './Banner'

/** Appears while the server data of `query` cannot be refreshed. */
export function StaleDataBanner({
  query,
}: {
  query: Pick<UseQueryResult, 'isRefetchError' | 'dataUpdatedAt'>
}) {
  const { t } = useTranslation()
  const isOffline = useConnectionType() === 'none'
  if (!isOffline && !query.isRefetchError) {
    return null
  }
  return (
    <Banner
      icon='wifi-off'
      title={t(isOffline ? 'states.offlineTitle' : 'states.refreshErrorTitle')}
      message={t('states.loadedAt', { time: formatDateTime(new Date(query.dataUpdatedAt).toISOString()) })}
    />
  )
}
