import { useTranslation } from 'react-i18next'
import { AdverseEventList } from '@/features/adverse-events'
import { Header, Screen } from '@/shared/ui'

export function AdverseEventsScreen() {
  const { t } = useTranslation('adverseEvents')
  return (
    <Screen>
      <Header title={t('title')} />
      <AdverseEventList />
    </Screen>
  )
}
