import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { joinDetails, useToday } from '@/shared/lib'
import { useAppNavigation, useFocusedQuery } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { countDueDoctors } from '../api/countDueDoctors'

export function DueDoctorsBanner() {
  const { t } = useTranslation('planner', { keyPrefix: 'due' })
  const navigation = useAppNavigation()
  const { id: repId } = useCurrentUser()
  const today = useToday()
  const { data: counts } = useFocusedQuery(['dueDoctorCounts', repId, today], executor =>
    countDueDoctors(executor, repId, today),
  )
  const { classACount = 0, otherCount = 0 } = counts ?? {}
  if (classACount + otherCount === 0) {
    return null
  }
  return (
    <Banner
      icon='clock'
      title={classACount > 0 ? t('classAlert', { count: classACount }) : t('alert', { count: otherCount })}
      message={joinDetails(
        t('notPlanned'),
        classACount > 0 && otherCount > 0 && t('otherClasses', { count: otherCount }),
      )}
      onPress={() => navigation.navigate('DueDoctors')}
    />
  )
}
