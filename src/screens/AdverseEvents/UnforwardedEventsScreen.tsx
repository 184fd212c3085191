import { useTranslation } from 'react-i18next'
import { UnforwardedEventList } from '@/features/adverse-events'
import { Header, Screen } from '@/shared/ui'

export function UnforwardedEventsScreen() {
  const { t } = useTranslation('adverseEvents')
  return (
    <Screen>
      <Header title={t('title')} />
      <UnforwardedEventList />
    </Screen>
  )
}
