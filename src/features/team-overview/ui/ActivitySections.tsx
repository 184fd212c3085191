import { useTranslation } from 'react-i18next'
import { CallRow, listCalls } from '@/entities/call'
import { listDayPlans, PlanRow, PlanStatusBadge } from '@/entities/call-plan'
import { DoctorAvatar } from '@/entities/doctor'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow, QueryView, RowGroup, SectionHeader, Skeleton, TextButton } from '@/shared/ui'

const RECENT_CALL_COUNT = 5

export function MemberPlanSection({ repId }: { repId: string }) {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  const today = useToday()
  const query = useDatabaseQuery(['memberPlans', repId, today], executor =>
    listDayPlans(executor, repId, today),
  )
  return (
    <>
      <SectionHeader title={t('member.plan')}>
        <TextButton
          label={t('member.openPlanner')}
          onPress={() => navigation.navigate('Planner', { repId })}
        />
      </SectionHeader>
      <QueryView query={query} skeleton={<Skeleton count={3} isInline />}>
        {plans => (
          <RowGroup>
            {plans.length === 0 && <MenuRow icon='calendar' tone='neutral' title={t('member.noPlans')} />}
            {plans.map(plan => (
              <PlanRow
                key={plan.id}
                plan={plan}
                subtitle={plan.doctor?.specialty}
                leading={<DoctorAvatar doctor={plan.doctor} />}
                trailing={<PlanStatusBadge plan={plan} />}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  )
}

/** Without `repId`, lists everyone's calls. */
export function RecentCallSection({ repId }: { repId?: string }) {
  const { t } = useTranslation(['team', 'common'])
  const navigation = useAppNavigation()
  const query = useDatabaseQuery(['recentCalls', repId], executor =>
    listCalls(executor, { repId }, RECENT_CALL_COUNT),
  )
  return (
    <>
      <SectionHeader title={t('member.recentCalls')}>
        {!!query.data?.length && (
          <TextButton
            label={t('common:actions.seeAll')}
            onPress={() => navigation.navigate('CallList', { repId })}
          />
        )}
      </SectionHeader>
      <QueryView query={query} skeleton={<Skeleton count={3} isInline />}>
        {calls => (
          <RowGroup>
            {calls.length === 0 && <MenuRow icon='clipboard' tone='neutral' title={t('day.noCalls')} />}
            {calls.map(call => (
              <CallRow key={call.id} call={call} showsDoctor showsRep={!repId} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  )
}
