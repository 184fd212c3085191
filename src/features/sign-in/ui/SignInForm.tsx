import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useSessionManager, useSessionState } from '@/entities/session'
import { getErrorMessage, i18n } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Banner, Button, Column, FieldError, FormTextField, TextButton } from '@/shared/ui'

const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .includes('@', { error: () => i18n.t('accounts:signIn.emailRequired') }),
  password: z.string().min(1, { error: () => i18n.t('accounts:signIn.passwordRequired') }),
})

export function SignInForm() {
  const { t } = useTranslation(['accounts', 'errors'])
  const navigation = useAppNavigation()
  const sessionManager = useSessionManager()
  const state = useSessionState()
  const endReason = state.status === 'signedOut' && state.endReason
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  })
  const submitForm = handleSubmit(values =>
    sessionManager.signIn(values).catch(error => setError('root', { message: getErrorMessage(error) })),
  )

  return (
    <>
      {endReason && !formState.isSubmitted && <Banner icon='lock' title={t(`errors:${endReason}`)} />}
      <FormTextField
        control={control}
        name='email'
        label={t('signIn.email')}
        inputMode='email'
        autoComplete='username'
        autoCapitalize='none'
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name='password'
        label={t('signIn.password')}
        isPassword
        autoComplete='current-password'
        returnKeyType='go'
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button label={t('signIn.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
      <Column paddingY='md' align='center'>
        <TextButton
          label={t('forgotPassword.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </Column>
    </>
  )
}
