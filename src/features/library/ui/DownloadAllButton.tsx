import { useTranslation } from 'react-i18next'
import { useActiveDownloadIds, useDownloadManager, type CollateralSummary } from '@/entities/collateral'
import { formatFileSize } from '@/shared/i18n'
import { sumBy } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { requestConfirmation, showErrorToast, showToast, TextButton } from '@/shared/ui'

/** Downloads the `items` that are missing or outdated. While downloads run, it stops them instead. */
export function DownloadAllButton({ items }: { items: CollateralSummary[] }) {
  const { t } = useTranslation('library')
  const manager = useDownloadManager()
  const { network } = useDeviceServices()
  const activeIds = useActiveDownloadIds()
  const missingItems = items.filter(item => item.localVersion !== item.version)

  const confirmCellularUse = () =>
    requestConfirmation({
      icon: 'download',
      title: t('downloadAll.cellularTitle'),
      message: t('downloadAll.cellularMessage', {
        count: missingItems.length,
        size: formatFileSize(sumBy(missingItems, item => item.sizeBytes)),
      }),
      confirmLabel: t('downloadAll.confirm'),
    })

  async function downloadAll() {
    const connectionType = await network.getConnectionType()
    if (connectionType === 'cellular' && !(await confirmCellularUse())) {
      return
    }
    if (connectionType === 'none') {
      showToast(t('queuedForWifi'))
    }
    manager.queueItems(missingItems.map(item => item.id)).catch(showErrorToast)
  }

  if (activeIds.length > 0) {
    const cancelAll = () => Promise.all(activeIds.map(collateralId => manager.cancelDownload(collateralId)))
    return <TextButton label={t('downloadAll.stop', { count: activeIds.length })} onPress={cancelAll} />
  }
  return missingItems.length > 0 && <TextButton label={t('downloadAll.label')} onPress={downloadAll} />
}
