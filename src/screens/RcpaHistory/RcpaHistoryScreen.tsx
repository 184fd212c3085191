import { useTranslation } from 'react-i18next'
import { useDoctor } from '@/entities/doctor'
import { ProductShareCard, RcpaEntryList } from '@/features/rcpa-history'
import type { ScreenProps } from '@/shared/navigation'
import { FloatingButton, Header, Screen } from '@/shared/ui'

export function RcpaHistoryScreen({ navigation, route }: ScreenProps<'RcpaHistory'>) {
  const { t } = useTranslation('rcpa')
  const { doctorId } = route.params
  const { data: doctor } = useDoctor(doctorId)
  return (
    <Screen key={doctorId}>
      <Header title={t('list.title')} caption={doctor?.name} />
      <RcpaEntryList
        filter={{ doctorId }}
        scope='doctor'
        header={<ProductShareCard filter={{ doctorId }} />}
        hasFloatingButton
      />
      {doctor?.active && (
        <FloatingButton label={t('add')} onPress={() => navigation.navigate('RcpaEntry', { doctorId })} />
      )}
    </Screen>
  )
}
