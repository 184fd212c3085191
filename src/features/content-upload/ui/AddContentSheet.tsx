import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { PickedFile } from '@/shared/services'
import { ActionSheet, Sheet, useSheet, type SheetVisibility } from '@/shared/ui'
import { useFileActions } from '../model/useFileActions'
import { UploadForm } from './UploadForm'

interface AddContentSheetProps extends SheetVisibility {
  onUploadStart: () => void
  onBuildForm: () => void
}

export function AddContentSheet({ onUploadStart, onBuildForm, ...sheetProps }: AddContentSheetProps) {
  const { t } = useTranslation('contentAdmin')
  const uploadSheet = useSheet()
  const [file, setFile] = useState<PickedFile>()
  const fileActions = useFileActions(pickedFile => {
    setFile(pickedFile)
    uploadSheet.open()
  })

  function handleUploadStart() {
    uploadSheet.close()
    onUploadStart()
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={t('add.title')}
        actions={[
          ...fileActions,
          {
            icon: 'check-square',
            label: t('add.form.label'),
            description: t('add.form.description'),
            onPress: onBuildForm,
          },
        ]}
      />
      <Sheet {...uploadSheet.props} title={t('upload.title')}>
        {file && <UploadForm file={file} onStart={handleUploadStart} />}
      </Sheet>
    </>
  )
}
