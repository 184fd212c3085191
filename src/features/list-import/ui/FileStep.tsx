import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeviceServices } from '@/shared/services'
import { Banner, Button, FieldError, Footer, ScrollContent } from '@/shared/ui'
import type { ImportKind } from '../model/types'
import type { ImportFlow } from '../model/useImportFlow'
import { FileGuide } from './FileGuide'
import { RequestBanner } from './RequestBanner'

interface FileStepProps {
  flow: ImportFlow
  kind: ImportKind
  /** Undefined until a manager has selected one in the owner field. */
  ownerId?: string
  renderOwnerField: (hasError: boolean) => ReactNode
}

export function FileStep({ flow, kind, ownerId, renderOwnerField }: FileStepProps) {
  const { t } = useTranslation('imports')
  const { filePicker } = useDeviceServices()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const hasOwnerError = isSubmitted && !ownerId

  async function pickFile() {
    setIsSubmitted(true)
    if (!ownerId) {
      return
    }
    const file = await filePicker.pickDocument()
    if (file) {
      flow.previewColumns({ kind, file, ownerId })
    }
  }

  return (
    <>
      <ScrollContent>
        {renderOwnerField(hasOwnerError)}
        {hasOwnerError && <FieldError message={t(`${kind}.ownerRequired`)} />}
        <FileGuide kind={kind} />
      </ScrollContent>
      <RequestBanner
        flow={flow}
        errorTitle={t('file.failed', { name: flow.fileName })}
        notice={
          flow.isPending && (
            <Banner
              icon='file-text'
              tone='info'
              title={t('file.reading', { name: flow.fileName })}
              message={t('file.readingHint')}
            />
          )
        }
      />
      <Footer>
        <Button
          label={t('file.choose')}
          icon='upload'
          flex={1}
          isDisabled={flow.isOffline}
          isLoading={flow.isPending}
          onPress={pickFile}
        />
      </Footer>
    </>
  )
}
