import { useTranslation } from 'react-i18next'
import { RcpaEntryNotFoundState, useRcpaEntry } from '@/entities/rcpa'
import { RcpaForm } from '@/features/rcpa-form'
import type { ScreenProps } from '@/shared/navigation'
import { Header, InitialQueryView, Screen } from '@/shared/ui'

function EntryEditor({ entryId, onClose }: { entryId: string; onClose: () => void }) {
  return (
    <InitialQueryView
      query={useRcpaEntry(entryId)}
      notFoundState={<RcpaEntryNotFoundState onClose={onClose} />}
    >
      {entry => <RcpaForm initialEntry={entry} onSaved={onClose} />}
    </InitialQueryView>
  )
}

export function RcpaEntryScreen({ navigation, route }: ScreenProps<'RcpaEntry'>) {
  const { t } = useTranslation('rcpa')
  const { entryId, chemistId, doctorId } = route.params ?? {}
  const closeScreen = () => navigation.goBack()
  return (
    <Screen key={entryId}>
      <Header title={t(entryId ? 'form.editTitle' : 'form.newTitle')} />
      {entryId ? (
        <EntryEditor entryId={entryId} onClose={closeScreen} />
      ) : (
        <RcpaForm chemistId={chemistId} doctorId={doctorId} onSaved={closeScreen} />
      )}
    </Screen>
  )
}
