import { useTranslation } from 'react-i18next'
import { useDownloadManager } from '@/entities/collateral'
import { localCopies, useDatabase } from '@/shared/database'
import { requestConfirmation, showToast } from '@/shared/ui'

/** Returns a function that deletes every local copy after a confirmation. */
export function useRemoveDownloads(): () => Promise<void> {
  const { t } = useTranslation('more', { keyPrefix: 'storage' })
  const { reader } = useDatabase()
  const downloadManager = useDownloadManager()
  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      for (const { collateralId } of await reader.select().from(localCopies)) {
        await downloadManager.removeLocalCopy(collateralId)
      }
      showToast(t('removed'))
    }
  }
}
