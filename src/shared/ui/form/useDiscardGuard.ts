import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { requestConfirmation } from '../sheets/ConfirmationHost'

/** Asks for confirmation before the screen closes while `isDirty`. Call `disableGuard` before leaving after a save. */
export function useDiscardGuard(isDirty: boolean): { disableGuard: () => void } {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isDisabled = useRef(false)

  const confirmDiscard = () =>
    requestConfirmation({
      icon: 'trash-2',
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    })

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action)
    }
  })

  return {
    disableGuard: () => {
      isDisabled.current = true
    },
  }
}
