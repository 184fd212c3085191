import { useTranslation } from 'react-i18next'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Banner } from '@/shared/ui'
import { useOwnDueDoctors } from '../model/useOwnDueDoctors'

export function DueDoctorsBanner() {
  const { t } = useTranslation('planner', { keyPrefix: 'due' })
  const navigation = useAppNavigation()
  const { data: doctors = [] } = useOwnDueDoctors()
  if (doctors.length === 0) {
    return null
  }
  const classACount = doctors.filter(doctor => doctor.class === 'A').length
  const otherCount = doctors.length - classACount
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
