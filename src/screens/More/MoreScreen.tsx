import { useTranslation } from 'react-i18next'
import { Header, Screen } from '@/shared/ui'

export function MoreScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header isTab title={t('tabs.More')} />
    </Screen>
  )
}
