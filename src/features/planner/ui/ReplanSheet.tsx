import { useTranslation } from 'react-i18next'
import type { Doctor } from '@/shared/database'
import { Sheet, type SheetVisibility } from '@/shared/ui'
import { useAddPlans } from '../model/useAddPlans'
import { PlanDateForm } from './PlanDateForm'

interface ReplanSheetProps extends SheetVisibility {
  repId: string
  doctor: Pick<Doctor, 'id' | 'name'>
  initialDate: string
}

/** Plans a missed call for another date. The missed plan stays. */
export function ReplanSheet({ repId, doctor, initialDate, ...sheetProps }: ReplanSheetProps) {
  const { t } = useTranslation('planner')
  const { mutateAsync: addPlans } = useAddPlans(sheetProps.onClose)
  return (
    <Sheet {...sheetProps} title={t('actions.replanDoctor', { name: doctor.name })}>
      <PlanDateForm
        repId={repId}
        doctorId={doctor.id}
        action='plan'
        initialDate={initialDate}
        onSubmit={date => addPlans({ repId, date, doctorIds: [doctor.id] })}
      />
    </Sheet>
  )
}
