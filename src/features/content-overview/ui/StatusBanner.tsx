import { useTranslation } from 'react-i18next'
import { formatFailure, type WorkingCopy } from '@/entities/working-copy'
import { isExpired, useToday } from '@/shared/lib'
import { useConnectionType } from '@/shared/services'
import { Banner } from '@/shared/ui'

/** Explains the state of `item` that has the highest priority, if any. */
export function StatusBanner({ item }: { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const today = useToday()
  const isOffline = useConnectionType() === 'none'
  const isPublished = item.status === 'published'

  if (isOffline) {
    return <Banner icon='wifi-off' title={t('offline.title')} message={t('offline.banner')} />
  }
  if (item.failure) {
    return (
      <Banner
        icon='alert-circle'
        tone='error'
        title={t('item.failureTitle')}
        message={formatFailure(item.failure)}
      />
    )
  }
  if (item.processingState === 'processing') {
    return (
      <Banner
        icon='loader'
        tone='accent'
        title={t('item.processingTitle')}
        message={t('item.processingMessage')}
      />
    )
  }
  if (isPublished && isExpired(item.publishedExpiryDate, today)) {
    return <Banner icon='clock' title={t('item.expiredTitle')} message={t('item.expiredMessage')} />
  }
  if (isPublished && item.hasDraft) {
    return (
      <Banner
        icon='edit-3'
        tone='info'
        title={t('item.draftTitle')}
        message={t('item.draftMessage', { version: item.version })}
      />
    )
  }
  return null
}
