import { useTranslation } from 'react-i18next'
import { ForgotPasswordForm } from '@/features/password'
import type { ScreenProps } from '@/shared/navigation'
import { FormContent, Header, Screen } from '@/shared/ui'

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('accounts')
  return (
    <Screen>
      <Header title={t('forgotPassword.title')} />
      <FormContent>
        <ForgotPasswordForm initialEmail={route.params.email} />
      </FormContent>
    </Screen>
  )
}
