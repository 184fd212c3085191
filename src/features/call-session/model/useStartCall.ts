import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, type Call } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { requestConfirmation } from '@/shared/ui'
import { findOrCreateOpenCall } from '../api/openCall'

/** Returns a function that opens the Call screen, and the report on top of it if the call has ended. */
export function useResumeCall(): (call: Call) => void {
  const navigation = useAppNavigation()
  return call => {
    navigation.navigate('Call', undefined, { pop: true })
    if (call.checkOutAt) {
      navigation.navigate('CallReport')
    }
  }
}

/** Returns a function that checks in with a doctor, or offers to resume the open call with another one. */
export function useStartCall(): (doctorId: string) => void {
  const { t } = useTranslation('calls')
  const user = useCurrentUser()
  const resumeCall = useResumeCall()

  const confirmResume = (call: Call) =>
    requestConfirmation({
      icon: 'clock',
      title: t('open.conflictTitle'),
      message: t('open.conflictMessage', { name: call.doctorName }),
      confirmLabel: t('open.resume'),
    })

  return useDatabaseMutation((executor, doctorId: string) => findOrCreateOpenCall(executor, user, doctorId), {
    async onSuccess(call, doctorId) {
      if (call.doctorId === doctorId || (await confirmResume(call))) {
        resumeCall(call)
      }
    },
  }).mutate
}
