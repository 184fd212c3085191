import { useTranslation } from 'react-i18next'
import { useDatabase, useDatabaseMutation, type Call } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { requestConfirmation } from '@/shared/ui'
import { closeCallAsMissed, findPendingPlan } from '../api/openCall'

/** Returns a function that closes `call` after a confirmation and opens the replan sheet on Home. */
export function useCloseCallAsMissed(call: Call): () => Promise<void> {
  const { t } = useTranslation('calls', { keyPrefix: 'close' })
  const navigation = useAppNavigation()
  const { reader } = useDatabase()
  const { mutate: closeCall } = useDatabaseMutation(closeCallAsMissed, {
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Home', params: { replanDoctorId: call.doctorId } }),
  })
  return async () => {
    const plan = await findPendingPlan(reader, call)
    const isConfirmed = await requestConfirmation({
      icon: 'user-x',
      title: t('unavailableTitle'),
      message: t(plan ? 'unavailablePlannedMessage' : 'unavailableMessage', { name: call.doctorName }),
      confirmLabel: t('unavailableConfirm'),
      cancelLabel: t('keep'),
    })
    if (isConfirmed) {
      closeCall(call)
    }
  }
}
