import { useTranslation } from 'react-i18next'
import { RecordList, useReportQuery } from '@/entities/report'
import type { CallPlan } from '@/shared/database'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation, type ReportScope } from '@/shared/navigation'
import { Badge, DateTile, ListRow, QueryView } from '@/shared/ui'
import { listDuePlans } from '../api/plans'

const STATUS_TONES = { planned: 'neutral', done: 'primary', missed: 'error' } as const

/** Without `status`, lists every plan in `scope`. */
export function PlanList({ scope, status }: { scope: ReportScope; status?: CallPlan['status'] }) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const query = useReportQuery('plans', scope, listDuePlans)
  return (
    <QueryView query={query}>
      {allPlans => {
        const plans = status ? allPlans.filter(plan => plan.status === status) : allPlans
        return (
          <RecordList
            key={status}
            items={plans}
            summary={t('counts.plans', { count: plans.length })}
            getKey={plan => plan.id}
            renderRow={plan => (
              <ListRow
                title={plan.doctorName ?? t('plans.movedDoctor')}
                subtitle={joinDetails(plan.specialty, scope.repIds.length > 1 && plan.repName)}
                leading={<DateTile date={plan.date} />}
                trailing={
                  <Badge
                    label={t(`plans.${plan.isVoided ? 'voided' : plan.status}`)}
                    tone={STATUS_TONES[plan.status]}
                  />
                }
                onPress={() => navigation.navigate('Planner', { date: plan.date, repId: plan.repId })}
              />
            )}
          />
        )
      }}
    </QueryView>
  )
}
