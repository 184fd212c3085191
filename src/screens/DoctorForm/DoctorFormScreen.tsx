import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DoctorNotFoundState, useDoctor } from '@/entities/doctor'
import { DoctorForm } from '@/features/doctor-form'
import type { Doctor } from '@/shared/database'
import type { ScreenProps } from '@/shared/navigation'
import { Header, QueryView, Screen, Skeleton } from '@/shared/ui'

/** Keeps the first row that loads, so that a pull cannot reset or remove the form. */
function DoctorEditor({ doctorId, onClose }: { doctorId: string; onClose: () => void }) {
  const query = useDoctor(doctorId)
  const [initialDoctor, setInitialDoctor] = useState<Doctor>()
  if (initialDoctor) {
    return <DoctorForm initialDoctor={initialDoctor} onSaved={onClose} />
  }
  if (query.data && !query.isFetching) {
    setInitialDoctor(query.data)
  }
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {doctor => !doctor && <DoctorNotFoundState onClose={onClose} />}
    </QueryView>
  )
}

export function DoctorFormScreen({ navigation, route }: ScreenProps<'DoctorForm'>) {
  const { t } = useTranslation('doctors')
  const editedDoctorId = route.params?.doctorId
  return (
    <Screen>
      <Header title={t(editedDoctorId ? 'actions.edit' : 'actions.add')} />
      {editedDoctorId ? (
        <DoctorEditor key={editedDoctorId} doctorId={editedDoctorId} onClose={() => navigation.goBack()} />
      ) : (
        <DoctorForm onSaved={doctorId => navigation.replace('DoctorDetail', { doctorId })} />
      )}
    </Screen>
  )
}
