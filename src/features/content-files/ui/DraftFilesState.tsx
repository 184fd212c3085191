import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '@/shared/i18n'
import { Button, EmptyState, ProgressBar } from '@/shared/ui'
import type { DraftFiles } from '../model/useDraftFiles'

/** The full-screen form of `DraftFilesBanner`. */
export function DraftFilesState({ files }: { files: DraftFiles }) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  if (files.error) {
    return (
      <EmptyState
        icon='cloud-off'
        tone='warning'
        title={t('preview.failed')}
        message={getErrorMessage(files.error)}
      >
        <Button label={t('common:actions.retry')} icon='refresh-cw' onPress={files.retryDownload} />
      </EmptyState>
    )
  }
  return (
    <EmptyState icon='download' title={t('preview.loading')}>
      <ProgressBar fraction={files.fraction} color='primary' accessibilityLabel={t('preview.loading')} />
    </EmptyState>
  )
}
