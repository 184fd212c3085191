import { useTranslation } from 'react-i18next'
import { PlanRow, type PendingPlan } from '@/entities/call-plan'
import { DoctorAvatar } from '@/entities/doctor'
import type { Call } from '@/shared/database'
import { formatTime } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { formatDistanceTo } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import type { Coordinates } from '@/shared/services'
import { Badge, ListRow, MenuRow, RowGroup, SectionHeader, TextButton } from '@/shared/ui'

export function LaterSection({ plans, position }: { plans: PendingPlan[]; position: Coordinates | null }) {
  const { t } = useTranslation(['home', 'planner'])
  const navigation = useAppNavigation()
  return (
    <>
      <SectionHeader title={t('sections.later')}>
        <TextButton label={t('openPlanner')} onPress={() => navigation.navigate('Planner')} />
      </SectionHeader>
      <RowGroup>
        {plans.length === 0 && <MenuRow icon='flag' tone='neutral' title={t('noLaterPlans')} />}
        {plans.map(plan => (
          <PlanRow
            key={plan.id}
            plan={plan}
            subtitle={joinDetails(
              plan.doctor.specialty,
              formatDistanceTo(position, plan.doctor),
              plan.isNextVisit && t('planner:plan.nextVisit'),
            )}
            leading={<DoctorAvatar doctor={plan.doctor} />}
          />
        ))}
      </RowGroup>
    </>
  )
}

export function DoneSection({ calls }: { calls: Call[] }) {
  const { t } = useTranslation(['home', 'common'])
  const navigation = useAppNavigation()
  if (calls.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('sections.done')}>
        <TextButton label={t('common:actions.seeAll')} onPress={() => navigation.navigate('CallList')} />
      </SectionHeader>
      <RowGroup>
        {calls.map(call => (
          <ListRow
            key={call.id}
            title={call.doctorName}
            subtitle={joinDetails(call.productsDiscussed.join(', '), !call.planId && t('unplanned'))}
            leading={<DoctorAvatar doctor={{ name: call.doctorName, class: call.doctorClass }} />}
            trailing={<Badge icon='check' tone='primary' label={formatTime(call.checkInAt)} />}
            onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
          />
        ))}
      </RowGroup>
    </>
  )
}
