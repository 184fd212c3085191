import { useTranslation } from 'react-i18next'
import { SyncNowButton, SyncOverview } from '@/features/sync'
import { Footer, Header, Screen } from '@/shared/ui'

export function SyncScreen() {
  const { t } = useTranslation('sync')
  return (
    <Screen>
      <Header title={t('title')} />
      <SyncOverview />
      <Footer>
        <SyncNowButton />
      </Footer>
    </Screen>
  )
}
