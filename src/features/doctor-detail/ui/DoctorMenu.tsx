import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, useDatabaseQuery, type Doctor } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices } from '@/shared/services'
import { ActionSheet, IconButton, requestConfirmation, showToast, useSheet } from '@/shared/ui'
import { hasCalls, removeDoctor, type Removal } from '../api/doctorStatus'

/** The Edit button and the menu of further actions. */
export function DoctorMenu({ doctor, onRemoved }: { doctor: Doctor; onRemoved: () => void }) {
  const { t } = useTranslation(['doctors', 'common'])
  const navigation = useAppNavigation()
  const { sharing } = useDeviceServices()
  const { id: userId } = useCurrentUser()
  const { id: doctorId, name } = doctor
  const sheet = useSheet()
  const canDelete =
    useDatabaseQuery(['doctorHasCalls', doctorId], executor => hasCalls(executor, doctorId)).data === false
  const { mutate } = useDatabaseMutation(
    (executor, removal: Removal) => removeDoctor(executor, { doctorId, userId, removal }),
    {
      onSuccess(removal) {
        showToast(t(`${removal}.done`))
        onRemoved()
      },
    },
  )

  async function confirmRemoval(removal: Removal) {
    const isConfirmed = await requestConfirmation({
      icon: removal === 'delete' ? 'trash-2' : 'user-x',
      title: t(`${removal}.title`, { name }),
      message: t(`${removal}.message`),
      confirmLabel: t(`${removal}.confirm`),
      isDestructive: true,
    })
    if (isConfirmed) {
      mutate(removal)
    }
  }

  return (
    <>
      <IconButton
        icon='edit-2'
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('DoctorForm', { doctorId })}
      />
      <IconButton icon='more-vertical' label={t('common:actions.more')} isTrailing onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={name}
        actions={[
          {
            label: t('detail.share'),
            description: t('detail.shareDescription'),
            icon: 'share-2',
            onPress: () => sharing.shareText(`callora://doctors/${doctorId}`),
          },
          doctor.active && {
            label: t('deactivate.label'),
            description: t(canDelete ? 'deactivate.description' : 'deactivate.descriptionWithCalls'),
            icon: 'user-x',
            isDestructive: true,
            onPress: () => confirmRemoval('deactivate'),
          },
          canDelete && {
            label: t('common:actions.delete'),
            description: t('delete.description'),
            icon: 'trash-2',
            isDestructive: true,
            onPress: () => confirmRemoval('delete'),
          },
        ]}
      />
    </>
  )
}
