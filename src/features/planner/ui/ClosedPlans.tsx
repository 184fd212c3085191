import { useTranslation } from 'react-i18next'
import type { DayPlan } from '@/entities/call-plan'
import { DoctorAvatar } from '@/entities/doctor'
import { formatDate, i18n } from '@/shared/i18n'
import { addDays, getToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, ListRow, RowGroup, SectionHeader, Sheet, TextButton, useItemSheet } from '@/shared/ui'
import { formatPlanDate } from '../model/calendar'
import { describeDoctor } from '../model/reasons'
import { useAddPlans } from '../model/useAddPlans'
import type { PlannerDay } from '../model/usePlannerDay'
import { PlanDateForm } from './PlanDateForm'

/** Returns why the missed call on `doctorId` needs no new plan, or null if it needs one. */
function describeResolution(day: PlannerDay, doctorId: string): string | null {
  const doctor = day.doctors.find(({ id }) => id === doctorId)
  if (!doctor) {
    return i18n.t('planner:badges.inactive')
  }
  if (doctor.lastCallDate && doctor.lastCallDate > day.date) {
    return i18n.t('planner:badges.calledSince', { date: formatDate(doctor.lastCallDate) })
  }
  const [nextDate] = doctor.pendingDates
  return nextDate ? i18n.t('planner:badges.replanned', { date: formatPlanDate(nextDate) }) : null
}

export function MissedPlans({ day }: { day: PlannerDay }) {
  const { t } = useTranslation('planner')
  const { item: selectedDoctor, open: openSheet, props: sheetProps } = useItemSheet<DayPlan['doctor']>()
  const { mutateAsync: addPlans } = useAddPlans(sheetProps.onClose)
  const plans = day.plans.filter(plan => plan.status === 'missed')

  function renderRow({ id, doctor }: DayPlan) {
    const resolution = describeResolution(day, doctor.id)
    return (
      <ListRow
        key={id}
        title={doctor.name}
        subtitle={resolution ?? describeDoctor(doctor)}
        leading={<DoctorAvatar doctor={doctor} />}
        trailing={
          resolution === null && (
            <TextButton
              label={t('actions.replan')}
              accessibilityLabel={t('actions.replanDoctor', { name: doctor.name })}
              onPress={() => openSheet(doctor)}
            />
          )
        }
      />
    )
  }

  return (
    <>
      {plans.length > 0 && (
        <>
          <SectionHeader title={t('sections.missed', { count: plans.length })} />
          <RowGroup>{plans.map(renderRow)}</RowGroup>
        </>
      )}
      {selectedDoctor && (
        <Sheet {...sheetProps} title={t('actions.replanDoctor', { name: selectedDoctor.name })}>
          <PlanDateForm
            repId={day.repId}
            doctorId={selectedDoctor.id}
            action='plan'
            initialDate={day.isPast ? getToday() : addDays(day.date, 1)}
            onSubmit={date => addPlans({ repId: day.repId, date, doctorIds: [selectedDoctor.id] })}
          />
        </Sheet>
      )}
    </>
  )
}

export function DonePlans({ day }: { day: PlannerDay }) {
  const { t } = useTranslation('planner')
  const navigation = useAppNavigation()
  const plans = day.plans.filter(plan => plan.status === 'done')
  if (plans.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('sections.done', { count: plans.length })} />
      <RowGroup>
        {plans.map(({ id, doctor }) => (
          <ListRow
            key={id}
            title={doctor.name}
            subtitle={describeDoctor(doctor)}
            leading={<DoctorAvatar doctor={doctor} />}
            trailing={<Badge icon='check' tone='primary' label={t('badges.done')} />}
            onPress={() => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}
          />
        ))}
      </RowGroup>
    </>
  )
}
