import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { useConnectionType } from '@/shared/services'
import { EmptyState, QueryView } from '@/shared/ui'

/** A `QueryView` for server data, with an offline state while nothing has loaded. */
export function OnlineQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>) {
  const { t } = useTranslation('contentAdmin')
  const isOffline = useConnectionType() === 'none'
  if (isOffline && props.query.data === undefined) {
    return (
      <EmptyState icon='wifi-off' tone='warning' title={t('offline.title')} message={t('offline.message')} />
    )
  }
  return <QueryView {...props} />
}
