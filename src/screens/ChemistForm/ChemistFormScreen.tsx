import { useTranslation } from 'react-i18next'
import { ChemistNotFoundState, useChemist } from '@/entities/chemist'
import { ChemistForm } from '@/features/chemist-form'
import type { ScreenProps } from '@/shared/navigation'
import { Header, InitialQueryView, Screen } from '@/shared/ui'

function ChemistEditor({ chemistId, onClose }: { chemistId: string; onClose: () => void }) {
  return (
    <InitialQueryView
      query={useChemist(chemistId)}
      notFoundState={<ChemistNotFoundState onClose={onClose} />}
    >
      {chemist => <ChemistForm initialChemist={chemist} onSaved={onClose} />}
    </InitialQueryView>
  )
}

export function ChemistFormScreen({ navigation, route }: ScreenProps<'ChemistForm'>) {
  const { t } = useTranslation('chemists')
  const editedChemistId = route.params?.chemistId
  return (
    <Screen key={editedChemistId}>
      <Header title={t(editedChemistId ? 'edit' : 'add')} />
      {editedChemistId ? (
        <ChemistEditor chemistId={editedChemistId} onClose={() => navigation.goBack()} />
      ) : (
        <ChemistForm onSaved={chemistId => navigation.replace('ChemistDetail', { chemistId })} />
      )}
    </Screen>
  )
}
