import { useTranslation } from 'react-i18next'
import { Header, Screen } from '@/shared/ui'

export function DoctorsScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <Header isTab title={t('tabs.Doctors')} />
    </Screen>
  )
}
