import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useRcpaEntries } from '@/entities/rcpa'
import { getDateRange } from '@/shared/lib'
import { Banner } from '@/shared/ui'
import type { EntryValues } from '../model/entrySchema'

export function DuplicateEntryWarning({ editedEntryId }: { editedEntryId?: string }) {
  const { t } = useTranslation('rcpa')
  const { control } = useFormContext<EntryValues>()
  const [chemistId, doctorId, date] = useWatch({ control, name: ['chemistId', 'doctorId', 'date'] })
  // One of two matches may be the edited entry.
  const { data: entries = [] } = useRcpaEntries({ chemistId, doctorId, range: getDateRange(date, 'day') }, 2)
  if (entries.every(entry => entry.id === editedEntryId)) {
    return null
  }
  return <Banner icon='copy' title={t('form.duplicateTitle')} message={t('form.duplicateMessage')} />
}
