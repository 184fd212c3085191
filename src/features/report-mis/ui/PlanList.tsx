import { useTranslation } from 'react-i18next'
import { PlanStatusBadge } from '@/entities/call-plan'
import { RecordList, useReportQuery } from '@/entities/report'
import type { CallPlan } from '@/shared/database'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation, type ReportScope } from '@/shared/navigation'
import { DateTile, ListRow, QueryView } from '@/shared/ui'
import { listDuePlans } from '../api/plans'

const getSearchText = (plan: Record<'doctorName' | 'specialty' | 'repName', string | null>) =>
  joinDetails(plan.doctorName, plan.specialty, plan.repName)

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
            getSearchText={getSearchText}
            renderRow={plan => (
              <ListRow
                title={plan.doctorName ?? t('plans.movedDoctor')}
                subtitle={joinDetails(plan.specialty, scope.repIds.length > 1 && plan.repName)}
                leading={<DateTile date={plan.date} />}
                trailing={<PlanStatusBadge plan={plan} />}
                onPress={() => navigation.navigate('Planner', { date: plan.date, repId: plan.repId })}
              />
            )}
          />
        )
      }}
    </QueryView>
  )
}
