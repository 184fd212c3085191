import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, type Call } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { Button, FormTextField, Sheet, showToast, Text, useSheet } from '@/shared/ui'
import { noteSchema } from '@/shared/validation'
import { voidCall } from '../api/callDetail'

const voidSchema = z.object({
  reason: noteSchema.min(1, { error: () => i18n.t('calls:void.reasonRequired') }),
})

export function VoidCallButton({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  const user = useCurrentUser()
  const sheet = useSheet()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(voidSchema),
    defaultValues: { reason: '' },
  })
  const { mutateAsync: saveVoid } = useDatabaseMutation((executor, reason: string) =>
    voidCall(executor, call, user.id, reason),
  )
  const submitForm = handleSubmit(async ({ reason }) => {
    await saveVoid(reason)
    sheet.close()
    showToast(t('void.done'))
  })
  return (
    <>
      <Button icon='slash' label={t('void.action')} variant='danger' onPress={sheet.open} />
      <Sheet {...sheet.props} title={t('void.title')}>
        <Text color='textSecondary'>{t('void.message')}</Text>
        <FormTextField
          control={control}
          name='reason'
          label={t('void.reason')}
          hint={t('void.reasonHint')}
          multiline
        />
        <Button label={t('void.confirm')} variant='danger' onPress={submitForm} />
      </Sheet>
    </>
  )
}
