import { useTranslation } from 'react-i18next'
import { Header, Screen } from '@/shared/ui'

export function LibraryScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header isTab title={t('tabs.Library')} />
    </Screen>
  )
}
