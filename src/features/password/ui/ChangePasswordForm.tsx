import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useApi } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { FormContent, FormTextField, OfflineBanner, RequestFooter, Text } from '@/shared/ui'
import { requestPasswordChange } from '../api/requests'

// The server enforces the same limits.
const MIN_PASSWORD_LENGTH = 10
const MAX_PASSWORD_LENGTH = 200

const changePasswordSchema = z
  .object({
    currentPassword: z.string().min(1, { error: () => i18n.t('accounts:signIn.passwordRequired') }),
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, {
        error: () => i18n.t('accounts:changePassword.tooShort', { count: MIN_PASSWORD_LENGTH }),
      })
      .max(MAX_PASSWORD_LENGTH, { error: () => i18n.t('form.tooLong', { count: MAX_PASSWORD_LENGTH }) }),
    confirmation: z.string(),
  })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
    error: () => i18n.t('accounts:changePassword.mismatch'),
  })

export function ChangePasswordForm() {
  const { t } = useTranslation('accounts')
  const { http } = useApi()
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  })
  const { control } = form
  return (
    <>
      <FormContent>
        <OfflineBanner />
        <Text color='textSecondary'>{t('changePassword.introduction')}</Text>
        <FormTextField
          control={control}
          name='currentPassword'
          label={t('changePassword.current')}
          isPassword
          autoComplete='current-password'
        />
        <FormTextField
          control={control}
          name='newPassword'
          label={t('changePassword.new')}
          hint={t('changePassword.hint', { count: MIN_PASSWORD_LENGTH })}
          isPassword
          autoComplete='new-password'
        />
        <FormTextField
          control={control}
          name='confirmation'
          label={t('changePassword.confirmation')}
          isPassword
          autoComplete='new-password'
          returnKeyType='done'
        />
      </FormContent>
      <RequestFooter
        form={form}
        label={t('changePassword.submit')}
        successMessage={t('changePassword.done')}
        errorFields={{ incorrect_password: 'currentPassword' }}
        sendRequest={({ currentPassword, newPassword }) =>
          requestPasswordChange(http, { currentPassword, newPassword })
        }
      />
    </>
  )
}
