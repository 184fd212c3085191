import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useToday } from '@/shared/lib'
import { useAppNavigation, useFocusedQuery } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { countMissedPlans } from '../api/countMissedPlans'
import { formatPlanDate } from '../model/calendar'

export function MissedPlansBanner() {
  const { t } = useTranslation('planner', { keyPrefix: 'missedAlert' })
  const navigation = useAppNavigation()
  const { id: repId } = useCurrentUser()
  const today = useToday()
  const { data: missedDay } = useFocusedQuery(['missedPlanCount', repId, today], executor =>
    countMissedPlans(executor, repId, today),
  )
  return (
    missedDay && (
      <Banner
        icon='rotate-ccw'
        title={t('title', { count: missedDay.planCount, date: formatPlanDate(missedDay.date) })}
        message={t('message')}
        onPress={() => navigation.navigate('Planner', { date: missedDay.date })}
      />
    )
  )
}
