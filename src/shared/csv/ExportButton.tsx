import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useDatabase, type Executor } from '@/shared/database'
import { useDeviceServices } from '@/shared/services'
import { TextButton } from '@/shared/ui'
import { shareCsv, type CsvRow } from './shareCsv'

interface ExportButtonProps {
  /** The file name without its extension. */
  baseName: string
  readRows: (executor: Executor) => Promise<CsvRow[]>
}

export function ExportButton({ baseName, readRows }: ExportButtonProps) {
  const { t } = useTranslation('reports')
  const { sharing } = useDeviceServices()
  const { reader } = useDatabase()
  const { mutate: exportRows, isPending } = useMutation({
    mutationFn: async () => shareCsv(sharing, baseName, await readRows(reader)),
  })
  return <TextButton label={t('export')} icon='share' isDisabled={isPending} onPress={() => exportRows()} />
}
