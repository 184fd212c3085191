import { useTranslation } from 'react-i18next'
import { Header, Screen } from '@/shared/ui'

export function HomeScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header isTab title={t('tabs.Home')} />
    </Screen>
  )
}
