import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { canReopenPlan } from '@/entities/call-plan'
import { toDoctorOption } from '@/entities/doctor'
import { formatDay } from '@/shared/i18n'
import { Badge, Button, useSheet } from '@/shared/ui'
import { formatPlanDate } from '../model/calendar'
import { useAddPlans } from '../model/useAddPlans'
import type { PlannerDay } from '../model/usePlannerDay'
import { DoctorSelectionSheet } from './DoctorSelectionSheet'

function PlanningBadge({ isDue, nextDate }: { isDue: boolean; nextDate?: string }) {
  const { t } = useTranslation('planner')
  if (isDue) {
    return <Badge tone='warning' label={t('badges.due')} />
  }
  return !!nextDate && <Badge icon='calendar' tone='primary' label={formatDay(nextDate)} />
}

export function AddDoctorsButton({ day, isPrimary }: { day: PlannerDay; isPrimary: boolean }) {
  const { t } = useTranslation('planner')
  const { repId, date, plans, doctors, dueDoctors } = day
  const sheet = useSheet()
  const { mutateAsync: addPlans } = useAddPlans()
  const options = useMemo(() => {
    const plannedIds = new Set(plans.filter(plan => !canReopenPlan(plan)).map(plan => plan.doctorId))
    const dueIds = new Set(dueDoctors.map(doctor => doctor.id))
    return doctors
      .filter(doctor => !plannedIds.has(doctor.id))
      .map(doctor => ({
        ...toDoctorOption(doctor),
        trailing: <PlanningBadge isDue={dueIds.has(doctor.id)} nextDate={doctor.pendingDates[0]} />,
      }))
  }, [plans, doctors, dueDoctors])
  return (
    <>
      <Button
        label={t('actions.addDoctors')}
        icon='plus'
        variant={isPrimary ? 'primary' : 'secondary'}
        flex={1}
        onPress={sheet.open}
      />
      <DoctorSelectionSheet
        {...sheet.props}
        title={t('sheets.add', { date: formatPlanDate(date) })}
        options={options}
        onSubmit={doctorIds => addPlans({ repId, date, doctorIds })}
      />
    </>
  )
}
