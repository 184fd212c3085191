import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatFileSize, getErrorMessage } from '@/shared/i18n'
import {
  Badge,
  Column,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  showToast,
  Text,
  TextButton,
} from '@/shared/ui'
import { removeUpload, useStartUpload, type Upload } from '../model/uploads'

/** The progress or the failure of an upload, without controls. */
export function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation('contentAdmin')
  const { title, file, sentBytes, error } = upload
  if (error) {
    return (
      <Column role='alert' gap='xs' align='flex-start'>
        <Badge label={t('upload.failed')} tone='error' icon='alert-circle' />
        <Text variant='caption' color='textSecondary'>
          {getErrorMessage(error)}
        </Text>
      </Column>
    )
  }
  return (
    <Column gap='sm'>
      <Text variant='caption' color='textSecondary'>
        {t('upload.progress', { sent: formatFileSize(sentBytes), total: formatFileSize(file.sizeBytes) })}
      </Text>
      <ProgressBar
        fraction={sentBytes / Math.max(file.sizeBytes, 1)}
        accessibilityLabel={t('upload.progressLabel', { title })}
      />
    </Column>
  )
}

/** An upload with its cancel and retry buttons. */
export function UploadRow({ upload, leading }: { upload: Upload; leading: ReactNode }) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  const startUpload = useStartUpload()
  const { title } = upload

  function cancelUpload() {
    removeUpload(upload)
    showToast(t('upload.canceled'))
  }

  function retryUpload() {
    removeUpload(upload)
    void startUpload(upload, upload.id)
  }

  return (
    <ListRow
      title={title}
      leading={leading}
      trailing={
        <IconButton
          icon='x'
          color='textSecondary'
          label={t('upload.cancel', { title })}
          onPress={cancelUpload}
        />
      }
    >
      <UploadStatus upload={upload} />
      {!!upload.error && (
        <Row>
          <TextButton icon='refresh-cw' label={t('common:actions.retry')} onPress={retryUpload} />
        </Row>
      )}
    </ListRow>
  )
}
