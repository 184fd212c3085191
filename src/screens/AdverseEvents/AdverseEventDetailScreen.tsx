import { useTranslation } from 'react-i18next'
import { AdverseEventDetail } from '@/features/adverse-events'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

export function AdverseEventDetailScreen({ route }: ScreenProps<'AdverseEventDetail'>) {
  const { t } = useTranslation('adverseEvents')
  return (
    <Screen>
      <Header title={t('detail.title')} />
      <AdverseEventDetail eventId={route.params.eventId} />
    </Screen>
  )
}
