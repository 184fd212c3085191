import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { canReadDoctor } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import type { Doctor, User } from '@/shared/database'
import { getToday } from '@/shared/lib'
import { QueryView, Sheet, Skeleton, type SheetVisibility } from '@/shared/ui'
import { useAddPlans } from '../model/useAddPlans'
import { usePlanOwners } from '../model/usePlanOwners'
import { PlanDateForm } from './PlanDateForm'
import { RepField } from './RepField'

interface PlanDoctorSheetProps extends SheetVisibility {
  doctor: Pick<Doctor, 'id' | 'name' | 'ownerId' | 'territoryId'>
  /** Defaults to the doctor's owner. */
  initialRepId?: string
}

function PlanDoctorForm(props: PlanDoctorSheetProps & { planOwners: User[] }) {
  const { doctor, initialRepId = doctor.ownerId, planOwners, onClose } = props
  const user = useCurrentUser()
  const reps = planOwners.filter(rep => rep.id === user.id || canReadDoctor(rep, doctor))
  const [repId, setRepId] = useState(reps.some(rep => rep.id === initialRepId) ? initialRepId : user.id)
  const { mutateAsync: addPlans } = useAddPlans(onClose)
  return (
    <>
      {reps.length > 1 && <RepField reps={reps} value={repId} onChange={setRepId} />}
      <PlanDateForm
        repId={repId}
        doctorId={doctor.id}
        action='plan'
        initialDate={getToday()}
        onSubmit={date => addPlans({ repId, date, doctorIds: [doctor.id] })}
      />
    </>
  )
}

/** Plans one doctor for a date. A manager also chooses the representative. */
export function PlanDoctorSheet(props: PlanDoctorSheetProps) {
  const { t } = useTranslation('planner')
  const query = usePlanOwners()
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t('sheets.plan', { name: props.doctor.name })}
    >
      <QueryView query={query} skeleton={<Skeleton isInline />}>
        {planOwners => <PlanDoctorForm {...props} planOwners={planOwners} />}
      </QueryView>
    </Sheet>
  )
}
