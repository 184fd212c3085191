import { useTranslation } from 'react-i18next'
import { AdverseEventForm } from '@/features/adverse-events'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

export function AdverseEventFormScreen({ navigation, route }: ScreenProps<'AdverseEventForm'>) {
  const { t } = useTranslation('adverseEvents')
  return (
    <Screen>
      <Header title={t('report')} />
      <AdverseEventForm callId={route.params?.callId} onSaved={() => navigation.goBack()} />
    </Screen>
  )
}
