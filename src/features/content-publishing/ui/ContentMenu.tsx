import { useTranslation } from 'react-i18next'
import { useShareLink } from '@/entities/collateral'
import {
  buildArchiveRequest,
  removeUpload,
  useDiscardDraft,
  useUploads,
  useWorkingCopyRequest,
  type WorkingCopy,
} from '@/entities/working-copy'
import { ActionSheet, IconButton, requestConfirmation, showToast, useSheet } from '@/shared/ui'

export function ContentMenu({ item, onDeleted }: { item: WorkingCopy; onDeleted: () => void }) {
  const { t } = useTranslation(['contentAdmin', 'common', 'library'])
  const sheet = useSheet()
  const uploads = useUploads()
  const sendRequest = useWorkingCopyRequest()
  const discardDraft = useDiscardDraft(item)
  const shareLink = useShareLink(item.id)
  const { id, title, version, hasDraft } = item
  const isPublished = item.status === 'published'

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('discard.title'),
      message: version > 0 ? t('discard.message', { version }) : t('discard.unpublishedMessage', { title }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    })
    if (!isConfirmed) {
      return
    }
    // An upload that finished later would create a new draft.
    uploads.filter(upload => (upload.collateralId ?? upload.id) === id).forEach(removeUpload)
    await discardDraft()
    showToast(t('discard.done'))
    if (version === 0) {
      onDeleted()
    }
  }

  async function confirmArchive() {
    const isConfirmed = await requestConfirmation({
      icon: 'archive',
      title: t('archive.title'),
      message: t('archive.message', { title }),
      confirmLabel: t('archive.action'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await sendRequest(buildArchiveRequest(id))
      showToast(t('archive.done'))
    }
  }

  if (!hasDraft && !isPublished) {
    return null
  }
  return (
    <>
      <IconButton icon='more-vertical' label={t('common:actions.more')} isTrailing onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={title}
        actions={[
          isPublished && {
            icon: 'share-2',
            label: t('library:shareLink'),
            description: t('item.shareDescription'),
            onPress: shareLink,
          },
          hasDraft && {
            icon: 'trash-2',
            label: t('discard.action'),
            description: t('discard.description'),
            isDestructive: true,
            onPress: confirmDiscard,
          },
          isPublished && {
            icon: 'archive',
            label: t('archive.action'),
            description: t('archive.description'),
            isDestructive: true,
            onPress: confirmArchive,
          },
        ]}
      />
    </>
  )
}
