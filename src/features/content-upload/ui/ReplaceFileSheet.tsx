import { useTranslation } from 'react-i18next'
import { useStartUpload, type WorkingCopy } from '@/entities/working-copy'
import { ActionSheet, requestConfirmation, type SheetVisibility } from '@/shared/ui'
import { useFileActions } from '../model/useFileActions'

export function ReplaceFileSheet({ item, ...sheetProps }: SheetVisibility & { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const startUpload = useStartUpload()
  const hasAnnotations = item.slides.some(
    slide => slide.title || slide.topics.length > 0 || slide.hotspots.length > 0,
  )

  const actions = useFileActions(async file => {
    const isConfirmed =
      !hasAnnotations ||
      (await requestConfirmation({
        icon: 'upload',
        title: t('upload.replaceTitle'),
        message: t('upload.replaceMessage'),
        confirmLabel: t('upload.replaceConfirm'),
      }))
    if (isConfirmed) {
      await startUpload({ file, title: file.name, type: item.type, collateralId: item.id })
    }
  })
  return <ActionSheet {...sheetProps} title={t('upload.replace')} actions={actions} />
}
