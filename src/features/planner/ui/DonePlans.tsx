import { useTranslation } from 'react-i18next'
import { PlanRow } from '@/entities/call-plan'
import { DoctorAvatar } from '@/entities/doctor'
import { Badge, RowGroup, SectionHeader } from '@/shared/ui'
import { describeDoctor } from '../model/reasons'
import type { PlannerDay } from '../model/usePlannerDay'

export function DonePlans({ day }: { day: PlannerDay }) {
  const { t } = useTranslation('planner')
  const plans = day.plans.filter(plan => plan.status === 'done')
  if (plans.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('sections.done', { count: plans.length })} />
      <RowGroup>
        {plans.map(plan => (
          <PlanRow
            key={plan.id}
            plan={plan}
            subtitle={plan.doctor ? describeDoctor(plan.doctor) : undefined}
            leading={<DoctorAvatar doctor={plan.doctor} />}
            trailing={<Badge icon='check' tone='primary' label={t('badges.done')} />}
          />
        ))}
      </RowGroup>
    </>
  )
}
