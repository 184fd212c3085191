import { useTranslation } from 'react-i18next'
import { useUploads, type WorkingCopy } from '@/entities/working-copy'
import { Button, Footer } from '@/shared/ui'
import { usePublishing } from '../model/usePublishing'

export function PublishFooter({ item, onPreview }: { item: WorkingCopy; onPreview: () => void }) {
  const { t } = useTranslation('contentAdmin')
  const { publishDraft, republishVersion, isPending } = usePublishing(item)
  const hasUpload = useUploads().some(upload => upload.collateralId === item.id)
  const buttonProps = { flex: 1, isDisabled: hasUpload || item.processingState !== 'ready' }
  return (
    <Footer>
      <Button
        {...buttonProps}
        icon='play'
        variant='secondary'
        label={t('item.preview')}
        onPress={onPreview}
      />
      {item.hasDraft && (
        <Button
          {...buttonProps}
          icon='send'
          label={t('publish.action')}
          isLoading={isPending}
          onPress={publishDraft}
        />
      )}
      {!item.hasDraft && item.status === 'archived' && (
        <Button
          {...buttonProps}
          icon='rotate-ccw'
          label={t('versions.restore')}
          isLoading={isPending}
          onPress={() => republishVersion(item.version)}
        />
      )}
    </Footer>
  )
}
