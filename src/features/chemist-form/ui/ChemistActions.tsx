import { useTranslation } from 'react-i18next'
import { chemists, deleteRecord, useDatabaseMutation, type Chemist } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { RecordActions } from '@/shared/ui'

export function ChemistActions({ chemist, onDeleted }: { chemist: Chemist; onDeleted: () => void }) {
  const { t } = useTranslation('chemists')
  const navigation = useAppNavigation()
  const { id: chemistId, name } = chemist
  const { mutateAsync: deleteChemist } = useDatabaseMutation(
    executor => deleteRecord(executor, chemists, chemistId),
    { onSuccess: onDeleted },
  )
  return (
    <RecordActions
      deletionTexts={t('delete', { name, returnObjects: true })}
      onEdit={() => navigation.navigate('ChemistForm', { chemistId })}
      onDelete={deleteChemist}
    />
  )
}
