import { useTranslation } from 'react-i18next'
import { addPlans } from '@/entities/call-plan'
import { useDatabaseMutation } from '@/shared/database'
import { showToast } from '@/shared/ui'
import { formatPlanDate } from './calendar'

export function useAddPlans(onAdded?: () => void) {
  const { t } = useTranslation('planner')
  return useDatabaseMutation(addPlans, {
    onSuccess(_result, { date, doctorIds }) {
      onAdded?.()
      showToast(t('toasts.added', { count: doctorIds.length, date: formatPlanDate(date) }))
    },
  })
}
