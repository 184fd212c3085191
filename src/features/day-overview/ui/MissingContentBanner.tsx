import { useTranslation } from 'react-i18next'
import { useActiveDownloadIds, useDownloadManager } from '@/entities/collateral'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { formatFileSize } from '@/shared/i18n'
import { sumBy, useToday } from '@/shared/lib'
import { useConnectionType } from '@/shared/services'
import { Banner, showErrorToast } from '@/shared/ui'
import { listMissingContent } from '../api/listMissingContent'

/** On a cellular connection, offers the downloads that would run automatically on Wi-Fi. */
export function MissingContentBanner() {
  const { t } = useTranslation('home', { keyPrefix: 'missingContent' })
  const { id: repId } = useCurrentUser()
  const manager = useDownloadManager()
  const activeIds = useActiveDownloadIds()
  const isCellular = useConnectionType() === 'cellular'
  const { data: items = [] } = useDatabaseQuery(
    ['missingContent', repId, useToday()],
    executor => listMissingContent(executor, repId),
    { enabled: isCellular },
  )
  if (!isCellular || items.length === 0) {
    return null
  }
  if (items.every(item => activeIds.includes(item.id))) {
    return <Banner icon='download' tone='info' title={t('downloading', { count: items.length })} />
  }
  return (
    <Banner
      icon='download'
      tone='info'
      title={t('title', { count: items.length })}
      message={t('message', { size: formatFileSize(sumBy(items, item => item.sizeBytes)) })}
      onPress={() => manager.queueItems(items.map(item => item.id)).catch(showErrorToast)}
    />
  )
}
