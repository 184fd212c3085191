import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { getErrorMessage } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices } from '@/shared/services'
import { Button, EmptyState, FieldError, FormTextField } from '@/shared/ui'
import { emailSchema } from '@/shared/validation'
import { requestPasswordReset } from '../api/requests'

const forgotPasswordSchema = z.object({ email: emailSchema })

export function ForgotPasswordForm({ initialEmail }: { initialEmail: string }) {
  const { t } = useTranslation('accounts')
  const navigation = useAppNavigation()
  const { config } = useDeviceServices()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: initialEmail },
  })
  const mutation = useMutation({
    mutationFn: (email: string) => requestPasswordReset(config.apiUrl, { email }),
    onError: () => undefined,
  })
  const submitForm = handleSubmit(({ email }) => mutation.mutate(email))

  if (mutation.isSuccess) {
    return (
      <EmptyState
        icon='mail'
        title={t('forgotPassword.sentTitle')}
        message={t('forgotPassword.sentMessage', { email: mutation.variables })}
      >
        <Button label={t('forgotPassword.back')} onPress={() => navigation.goBack()} />
        <Button label={t('forgotPassword.again')} variant='secondary' onPress={mutation.reset} />
      </EmptyState>
    )
  }
  return (
    <>
      <EmptyState
        icon='key'
        title={t('forgotPassword.link')}
        message={t('forgotPassword.introduction')}
        isCompact
      />
      <FormTextField
        control={control}
        name='email'
        label={t('signIn.email')}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='send'
        onSubmitEditing={() => submitForm()}
      />
      {mutation.isError && <FieldError message={getErrorMessage(mutation.error)} />}
      <Button
        label={t('forgotPassword.submit')}
        isLoading={mutation.isPending}
        onPress={() => submitForm()}
      />
    </>
  )
}
