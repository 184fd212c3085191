import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '@/shared/i18n'
import { Banner, Card, ProgressBar, Text, TextButton } from '@/shared/ui'
import type { DraftFiles } from '../model/useDraftFiles'

/** The progress or the failure of `files` that are not ready. */
export function DraftFilesBanner({ files }: { files: DraftFiles }) {
  const { t } = useTranslation(['contentAdmin', 'common'])
  if (files.error) {
    return (
      <Banner
        icon='cloud-off'
        title={t('preview.failed')}
        message={getErrorMessage(files.error)}
        action={<TextButton label={t('common:actions.retry')} onPress={files.retryDownload} />}
      />
    )
  }
  return (
    <Card gap='sm'>
      <Text color='textSecondary'>{t('preview.loading')}</Text>
      <ProgressBar fraction={files.fraction} accessibilityLabel={t('preview.loading')} />
    </Card>
  )
}
