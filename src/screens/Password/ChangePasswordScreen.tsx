import { useTranslation } from 'react-i18next'
import { ChangePasswordForm } from '@/features/password'
import { Header, Screen } from '@/shared/ui'

export function ChangePasswordScreen() {
  const { t } = useTranslation('accounts')
  return (
    <Screen>
      <Header title={t('changePassword.title')} />
      <ChangePasswordForm />
    </Screen>
  )
}
