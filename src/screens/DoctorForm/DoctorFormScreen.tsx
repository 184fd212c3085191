import { useTranslation } from 'react-i18next'
import { DoctorNotFoundState, useDoctor } from '@/entities/doctor'
import { DoctorForm } from '@/features/doctor-form'
import type { ScreenProps } from '@/shared/navigation'
import { Header, InitialQueryView, Screen } from '@/shared/ui'

function DoctorEditor({ doctorId, onClose }: { doctorId: string; onClose: () => void }) {
  return (
    <InitialQueryView query={useDoctor(doctorId)} notFoundState={<DoctorNotFoundState onClose={onClose} />}>
      {doctor => <DoctorForm initialDoctor={doctor} onSaved={onClose} />}
    </InitialQueryView>
  )
}

export function DoctorFormScreen({ navigation, route }: ScreenProps<'DoctorForm'>) {
  const { t } = useTranslation('doctors')
  const { doctorId: editedDoctorId, name, closesOnSave } = route.params ?? {}
  const closeScreen = () => navigation.goBack()
  const openDetail = (doctorId: string) => navigation.replace('DoctorDetail', { doctorId })
  return (
    <Screen>
      <Header title={t(editedDoctorId ? 'actions.edit' : 'actions.add')} />
      {editedDoctorId ? (
        <DoctorEditor key={editedDoctorId} doctorId={editedDoctorId} onClose={closeScreen} />
      ) : (
        <DoctorForm initialName={name} onSaved={closesOnSave ? closeScreen : openDetail} />
      )}
    </Screen>
  )
}
