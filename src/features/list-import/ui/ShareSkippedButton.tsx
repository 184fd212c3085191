import { useTranslation } from 'react-i18next'
import { shareCsv } from '@/shared/csv'
import { useDeviceServices } from '@/shared/services'
import { Button } from '@/shared/ui'
import { listSkipReasons } from '../model/messages'
import type { ImportDraft } from '../model/useImportFlow'

export function ShareSkippedButton({ draft: { request, preview } }: { draft: ImportDraft }) {
  const { t } = useTranslation('imports')
  const { sharing } = useDeviceServices()
  const includedRowNumbers = new Set(request.includedRowNumbers)
  const skippedRows = preview.rows.filter(
    row => row.status !== 'new' && !includedRowNumbers.has(row.rowNumber),
  )

  const shareRows = () =>
    shareCsv(sharing, t('result.fileName'), [
      t('result.fileHeaders', { returnObjects: true }),
      ...skippedRows.map(row => [row.rowNumber, row.record.name, listSkipReasons(row).join(' ')]),
    ])

  return (
    skippedRows.length > 0 && (
      <Button label={t('result.share')} icon='share-2' variant='secondary' onPress={shareRows} />
    )
  )
}
