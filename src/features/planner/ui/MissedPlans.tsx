import { useTranslation } from 'react-i18next'
import { getEarliestLateCallDate } from '@/entities/call'
import { PlanRow, type DayPlan } from '@/entities/call-plan'
import { DoctorAvatar } from '@/entities/doctor'
import { useCurrentUser } from '@/entities/session'
import { formatDate, i18n } from '@/shared/i18n'
import { addDays, getToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Row, RowGroup, SectionHeader, TextButton, useItemSheet } from '@/shared/ui'
import type { PlannableDoctor } from '../api/listPlannableDoctors'
import { formatPlanDate } from '../model/calendar'
import { describeDoctor } from '../model/reasons'
import { usePlannableDoctors } from '../model/usePlannableDoctors'
import type { PlannerDay } from '../model/usePlannerDay'
import { ReplanSheet } from './ReplanSheet'

/** Returns why the call on `doctor` that was missed on `date` needs no new plan, or null if it needs one. */
function describeResolution({ lastCallDate, pendingDates }: PlannableDoctor, date: string): string | null {
  if (lastCallDate && lastCallDate > date) {
    return i18n.t('planner:badges.calledSince', { date: formatDate(lastCallDate) })
  }
  const [nextDate] = pendingDates
  return nextDate ? i18n.t('planner:badges.replanned', { date: formatPlanDate(nextDate) }) : null
}

type MissedDay = Pick<PlannerDay, 'repId' | 'date' | 'plans' | 'doctors' | 'isPast' | 'isOwnPlan'>

interface MissedPlanRowProps {
  day: MissedDay
  plan: DayPlan
  onReplan: (doctor: PlannableDoctor) => void
}

function MissedPlanRow({ day, plan, onReplan }: MissedPlanRowProps) {
  const { t } = useTranslation('planner')
  const navigation = useAppNavigation()
  const avatar = <DoctorAvatar doctor={plan.doctor} />
  const doctor = day.doctors.find(({ id }) => id === plan.doctorId)
  if (!doctor) {
    return <PlanRow plan={plan} subtitle={t('badges.inactive')} leading={avatar} />
  }
  const resolution = describeResolution(doctor, day.date)
  const canReplan = resolution === null
  const canEnterLateCall = day.isOwnPlan && day.isPast && day.date >= getEarliestLateCallDate()
  const hasActions = canReplan || canEnterLateCall
  return (
    <PlanRow
      plan={plan}
      subtitle={resolution ?? describeDoctor(doctor)}
      leading={avatar}
      isStatic={hasActions}
    >
      {hasActions && (
        <Row gap='xl' paddingY='xs' wrap>
          {canReplan && (
            <TextButton
              label={t('actions.replan')}
              accessibilityLabel={t('actions.replanDoctor', { name: doctor.name })}
              onPress={() => onReplan(doctor)}
            />
          )}
          {canEnterLateCall && (
            <TextButton
              label={t('actions.enterLateCall')}
              accessibilityLabel={t('actions.enterLateCallWithDoctor', { name: doctor.name })}
              onPress={() => navigation.navigate('LateCall', { doctorId: doctor.id, callDate: day.date })}
            />
          )}
        </Row>
      )}
    </PlanRow>
  )
}

export function MissedPlans({ day }: { day: MissedDay }) {
  const { t } = useTranslation('planner')
  const { item: selectedDoctor, open: openSheet, props: sheetProps } = useItemSheet<PlannableDoctor>()
  const plans = day.plans.filter(plan => plan.status === 'missed')
  return (
    <>
      {plans.length > 0 && (
        <>
          <SectionHeader title={t('sections.missed', { count: plans.length })} />
          <RowGroup>
            {plans.map(plan => (
              <MissedPlanRow key={plan.id} day={day} plan={plan} onReplan={openSheet} />
            ))}
          </RowGroup>
        </>
      )}
      {selectedDoctor && (
        <ReplanSheet
          {...sheetProps}
          repId={day.repId}
          doctor={selectedDoctor}
          initialDate={day.isPast ? getToday() : addDays(day.date, 1)}
        />
      )}
    </>
  )
}

/** `MissedPlans` for the current user's `plans` of today. */
export function TodayMissedPlans({ plans }: { plans: DayPlan[] }) {
  const user = useCurrentUser()
  const { data: doctors } = usePlannableDoctors(user)
  return (
    doctors && (
      <MissedPlans
        day={{ repId: user.id, date: getToday(), plans, doctors, isPast: false, isOwnPlan: true }}
      />
    )
  )
}
