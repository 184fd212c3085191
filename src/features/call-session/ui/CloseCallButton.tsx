import { useTranslation } from 'react-i18next'
import { useDatabaseMutation, type Call } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { ActionSheet, IconButton, requestConfirmation, showToast, useSheet } from '@/shared/ui'
import { closeCallAsMissed, discardCall } from '../api/openCall'

/** Offers the two ways to close a call without a report. */
export function CloseCallButton({ call }: { call: Call }) {
  const { t } = useTranslation(['calls', 'common'])
  const navigation = useAppNavigation()
  const sheet = useSheet()

  function leaveCall(message: string) {
    navigation.goBack()
    showToast(message)
  }
  const closeAsMissed = useDatabaseMutation(closeCallAsMissed, {
    onSuccess: hasMissedPlan => leaveCall(t(hasMissedPlan ? 'close.markedMissed' : 'close.closed')),
  })
  const discard = useDatabaseMutation(discardCall, { onSuccess: () => leaveCall(t('close.discarded')) })

  async function confirmUnavailable() {
    const isConfirmed = await requestConfirmation({
      icon: 'user-x',
      title: t('close.unavailableTitle'),
      message: t('close.unavailableMessage', { name: call.doctorName }),
      confirmLabel: t('close.unavailableConfirm'),
      cancelLabel: t('close.keep'),
    })
    if (isConfirmed) {
      closeAsMissed.mutate(call)
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('close.discardTitle'),
      message: t('close.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('close.keep'),
      isDestructive: true,
    })
    if (isConfirmed) {
      discard.mutate(call)
    }
  }

  return (
    <>
      <IconButton icon='more-vertical' label={t('common:actions.more')} onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t('close.title')}
        actions={[
          {
            icon: 'user-x',
            label: t('close.unavailable'),
            description: t('close.unavailableDescription'),
            onPress: confirmUnavailable,
          },
          {
            icon: 'trash-2',
            label: t('close.discard'),
            description: t('close.discardDescription'),
            isDestructive: true,
            onPress: confirmDiscard,
          },
        ]}
      />
    </>
  )
}
