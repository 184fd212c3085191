import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { deleteRecord, rcpaEntries, useDatabaseMutation, type RcpaEntry } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { RecordActions } from '@/shared/ui'

/** Renders nothing unless the current user is the author. */
export function RcpaEntryActions({ entry, onDeleted }: { entry: RcpaEntry; onDeleted: () => void }) {
  const { t } = useTranslation('rcpa')
  const navigation = useAppNavigation()
  const isAuthor = useCurrentUser().id === entry.repId
  const { mutateAsync: deleteEntry } = useDatabaseMutation(
    executor => deleteRecord(executor, rcpaEntries, entry.id),
    { onSuccess: onDeleted },
  )
  return (
    isAuthor && (
      <RecordActions
        deletionTexts={t('delete', { returnObjects: true })}
        onEdit={() => navigation.navigate('RcpaEntry', { entryId: entry.id })}
        onDelete={deleteEntry}
      />
    )
  )
}
