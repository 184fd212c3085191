import type { LotKey } from '@/entities/sample'
import { ExportButton, type CsvRow } from '@/shared/csv'
import type { Executor } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { listRecipients, type Recipient } from '../api/lotDetail'

const t = i18n.getFixedT(null, ['reports', 'samples'])

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w-]+/g

async function readRecallRows(executor: Executor, lot: LotKey): Promise<CsvRow[]> {
  const columns: Record<string, (recipient: Recipient) => CsvRow[number]> = {
    [t('samples:issue.product')]: () => lot.product,
    [t('samples:issue.lotNumber')]: () => lot.lotNumber,
    [t('csv.date')]: row => row.callDate,
    [t('csv.doctor')]: row => row.doctorName,
    [t('csv.specialty')]: row => row.specialty,
    [t('samples:csv.clinic')]: row => row.clinic,
    [t('samples:csv.address')]: row => row.address,
    [t('samples:csv.phone')]: row => row.phone,
    [t('csv.rep')]: row => row.repName,
    [t('csv.samples')]: row => row.qty,
    [t('samples:signature.signed')]: row => t(row.isSigned ? 'csv.yes' : 'csv.no'),
    [t('samples:badges.voided')]: row => t(row.isVoided ? 'csv.yes' : 'csv.no'),
  }
  const recipients = await listRecipients(executor, lot)
  return [Object.keys(columns), ...recipients.map(row => Object.values(columns).map(getCell => getCell(row)))]
}

export function RecallExportButton({ lot }: { lot: LotKey }) {
  return (
    <ExportButton
      baseName={t('samples:csv.fileName', {
        lotNumber: lot.lotNumber.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'),
      })}
      readRows={executor => readRecallRows(executor, lot)}
    />
  )
}
