import { useTranslation } from 'react-i18next'
import type { CallPlan } from '@/shared/database'
import { Badge } from '@/shared/ui'

const STATUS_TONES = { planned: 'neutral', done: 'primary', missed: 'error' } as const

export function PlanStatusBadge({ plan }: { plan: Pick<CallPlan, 'status'> & { isVoided: boolean } }) {
  const { t } = useTranslation('reports')
  return (
    <Badge label={t(`plans.${plan.isVoided ? 'voided' : plan.status}`)} tone={STATUS_TONES[plan.status]} />
  )
}
