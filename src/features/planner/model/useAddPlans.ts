import { useTranslation } from 'react-i18next'
import { useDatabaseMutation } from '@/shared/database'
import { showToast } from '@/shared/ui'
import { addPlans } from '../api/editPlans'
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
