import { useTranslation } from 'react-i18next'
import { useStartUpload, type WorkingCopy } from '@/entities/working-copy'
import { ActionSheet, type SheetVisibility } from '@/shared/ui'
import { useFileActions } from '../model/useFileActions'

export function ReplaceFileSheet({ item, ...sheetProps }: SheetVisibility & { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const startUpload = useStartUpload()
  const actions = useFileActions(file =>
    startUpload({ file, title: file.name, type: item.type, collateralId: item.id }),
  )
  return <ActionSheet {...sheetProps} title={t('upload.replace')} actions={actions} />
}
