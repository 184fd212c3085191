import { useTranslation } from 'react-i18next'
import { getUserStatus, useAdminRequest } from '@/entities/administration'
import type { User } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { Button, requestConfirmation, showToast } from '@/shared/ui'

export function PersonActions({ user }: { user: User }) {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const sendRequest = useAdminRequest()
  const { id, name, email } = user

  async function postAction(action: 'invitation' | 'disable' | 'enable') {
    await sendRequest({ method: 'POST', url: `/users/${id}/${action}` })
    showToast(t(`person.results.${action}`, { name, email }))
  }

  async function disableUser() {
    const isConfirmed = await requestConfirmation({
      icon: 'user-x',
      title: t('person.disableTitle', { name }),
      message: t('person.disableMessage'),
      confirmLabel: t('person.disableConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await postAction('disable')
    }
  }

  return (
    <>
      {getUserStatus(user) === 'invited' && (
        <Button icon='send' label={t('person.resend')} onPress={() => postAction('invitation')} />
      )}
      {!user.active && (
        <Button icon='user-check' label={t('person.enable')} onPress={() => postAction('enable')} />
      )}
      {user.role !== 'admin' && (
        <Button
          icon='repeat'
          variant='secondary'
          label={t('handover.title')}
          onPress={() => navigation.navigate('Handover', { userId: id })}
        />
      )}
      {user.active && (
        <Button icon='user-x' variant='danger' label={t('person.disable')} onPress={disableUser} />
      )}
    </>
  )
}
