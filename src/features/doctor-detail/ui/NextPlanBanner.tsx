import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useUsers } from '@/entities/user'
import { useDatabaseQuery } from '@/shared/database'
import { formatLongDate } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { findNextPlan } from '../api/findNextPlan'

/** Opens the planner at the doctor's next pending plan. Renders nothing without one. */
export function NextPlanBanner({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('doctors')
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const today = useToday()
  const { data: users } = useUsers()
  const { data: plan } = useDatabaseQuery(['doctorNextPlan', doctorId, user.id, user.role, today], executor =>
    findNextPlan(executor, doctorId, user, today),
  )
  if (!plan) {
    return null
  }
  return (
    <Banner
      icon='calendar'
      tone='primary'
      title={
        plan.date === today
          ? t('detail.plannedToday')
          : t('detail.plannedOn', { date: formatLongDate(plan.date) })
      }
      message={plan.repId === user.id ? undefined : users?.find(({ id }) => id === plan.repId)?.name}
      onPress={() => navigation.navigate('Planner', plan)}
    />
  )
}
