import { useTranslation } from 'react-i18next'
import { useSyncStatus } from '@/features/sync'
import { Banner } from '@/shared/ui'

/** Balances and recall lists are incomplete until the first transaction sync has finished. */
export function HistoryLoadingBanner() {
  const { t } = useTranslation('samples')
  return (
    useSyncStatus()?.lastTxSync === null && (
      <Banner
        icon='download-cloud'
        tone='info'
        title={t('stock.loadingTitle')}
        message={t('stock.loadingMessage')}
      />
    )
  )
}
