import { useTranslation } from 'react-i18next'
import { DueDoctorList } from '@/features/planner'
import { Header, Screen } from '@/shared/ui'

export function DueDoctorsScreen() {
  const { t } = useTranslation('planner')
  return (
    <Screen>
      <Header title={t('due.title')} />
      <DueDoctorList />
    </Screen>
  )
}
