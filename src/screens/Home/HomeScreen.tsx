import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { DayOverview } from '@/features/day-overview'
import { formatLongDate } from '@/shared/i18n'
import { useToday } from '@/shared/lib'
import type { TabScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation('home')
  const [firstName] = useCurrentUser().name.split(' ')
  const today = useToday()
  return (
    <Screen>
      <Header isTab caption={formatLongDate(today)} title={t('greeting', { firstName })} />
      <DayOverview onStartCall={doctorId => navigation.navigate('DoctorDetail', { doctorId })} />
    </Screen>
  )
}
