import { useTranslation } from 'react-i18next'
import { useDatabaseMutation, type Call } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { ActionSheet, IconButton, requestConfirmation, showToast, useSheet } from '@/shared/ui'
import { discardCall } from '../api/openCall'
import { useCloseCallAsMissed } from '../model/useCloseCallAsMissed'

/** Offers the two ways to close a call without a report. */
export function CloseCallButton({ call }: { call: Call }) {
  const { t } = useTranslation(['calls', 'common'])
  const navigation = useAppNavigation()
  const sheet = useSheet()
  const closeAsMissed = useCloseCallAsMissed(call)
  const discard = useDatabaseMutation(discardCall, {
    onSuccess() {
      navigation.goBack()
      showToast(t('close.discarded'))
    },
  })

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
      <IconButton icon='more-vertical' label={t('common:actions.more')} isTrailing onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t('close.title')}
        actions={[
          {
            icon: 'user-x',
            label: t('close.unavailable'),
            description: t('close.unavailableDescription'),
            onPress: closeAsMissed,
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
