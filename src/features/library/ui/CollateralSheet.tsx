import { useTranslation } from 'react-i18next'
import {
  CollateralThumbnail,
  DetailRow,
  DownloadBadge,
  formatCollateralType,
  useDownloadManager,
  useDownloadState,
  useOpenCollateral,
  useShareLink,
  type CollateralSummary,
} from '@/entities/collateral'
import { formatDate, formatFileSize, formatTimer, getErrorMessage } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useIsLargeText } from '@/shared/theme'
import {
  Banner,
  Button,
  Column,
  Divider,
  IconButton,
  Row,
  Sheet,
  showErrorToast,
  showToast,
  Text,
  type SheetVisibility,
} from '@/shared/ui'

function DetailList({ item }: { item: CollateralSummary }) {
  const { t } = useTranslation('library')
  const isOutdated = item.localVersion !== null && item.localVersion !== item.version
  const details = [
    {
      label: t('details.localVersion'),
      value: isOutdated ? t('version', { version: item.localVersion }) : null,
    },
    { label: t('details.products'), value: item.products.join(', ') },
    { label: t('details.specialties'), value: item.specialties.join(', ') },
    { label: t('details.tags'), value: [...new Set([...item.tags, ...item.slideTopics])].join(', ') },
    { label: t('details.approvalCode'), value: item.approvalCode },
    { label: t('details.expiryDate'), value: item.expiryDate && formatDate(item.expiryDate) },
  ]
  return details
    .filter(({ value }) => value)
    .map(({ label, value }) => (
      <Column key={label} gap='md'>
        <Divider />
        <DetailRow label={label} value={value} />
      </Column>
    ))
}

/** The details of an item, with the actions for its local copy. */
export function CollateralSheet({ item, isOpen, onClose }: SheetVisibility & { item: CollateralSummary }) {
  const { t } = useTranslation('library')
  const manager = useDownloadManager()
  const openCollateral = useOpenCollateral()
  const shareLink = useShareLink(item.id)
  const isLargeText = useIsLargeText()
  const { status, error } = useDownloadState(item)
  const isTransferring = status === 'queued' || status === 'downloading'

  function startDownload() {
    manager.downloadItem(item.id).catch(showErrorToast)
  }

  async function removeLocalCopy() {
    await manager.removeLocalCopy(item.id)
    onClose()
    showToast(t('details.removed'))
  }

  function openItem() {
    onClose()
    return openCollateral(item.id)
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={item.title}>
      <Row gap='md'>
        {!isLargeText && <CollateralThumbnail item={item} width={104} />}
        <Column flex={1} gap='xs'>
          <Text variant='rowTitle'>{formatCollateralType(item.type)}</Text>
          <Text color='textSecondary'>
            {joinDetails(
              t('version', { version: item.version }),
              item.slideCount > 1 && t('details.slideCount', { count: item.slideCount }),
              item.durationSeconds !== null && formatTimer(item.durationSeconds),
              formatFileSize(item.sizeBytes),
            )}
          </Text>
          <Row>
            <DownloadBadge item={item} />
          </Row>
        </Column>
        <IconButton
          icon='share-2'
          size={20}
          color='primary'
          label={t('shareLink')}
          isTrailing
          onPress={shareLink}
        />
      </Row>
      <DetailList item={item} />
      {!!error && (
        <Banner icon='cloud-off' title={getErrorMessage(error)} message={t('details.retryNotice')} />
      )}
      {status !== 'unavailableOffline' && (
        <Button label={t('details.present')} icon='play' onPress={openItem} />
      )}
      {isTransferring && (
        <Button
          label={t('details.cancel')}
          icon='x'
          variant='secondary'
          onPress={() => manager.cancelDownload(item.id)}
        />
      )}
      {!isTransferring && status !== 'downloaded' && (
        <Button
          label={
            status === 'outdated' ? t('details.update', { version: item.version }) : t('details.download')
          }
          icon='download'
          variant='secondary'
          onPress={startDownload}
        />
      )}
      {item.localPath !== null && (
        <Button label={t('details.remove')} icon='trash-2' variant='danger' onPress={removeLocalCopy} />
      )}
    </Sheet>
  )
}
