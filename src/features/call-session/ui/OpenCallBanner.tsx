import { useTranslation } from 'react-i18next'
import { useOpenCall } from '@/entities/call'
import { formatDateTime } from '@/shared/i18n'
import { Banner } from '@/shared/ui'
import { useResumeCall } from '../model/useStartCall'

/** Renders nothing unless a call is open. */
export function OpenCallBanner() {
  const { t } = useTranslation('calls')
  const { data: call } = useOpenCall()
  const resumeCall = useResumeCall()
  if (!call) {
    return null
  }
  return (
    <Banner
      icon={call.checkOutAt ? 'edit-3' : 'play-circle'}
      tone='info'
      title={t(call.checkOutAt ? 'open.finishReport' : 'open.resumeWith', { name: call.doctorName })}
      message={t('open.checkInTime', { time: formatDateTime(call.checkInAt) })}
      onPress={() => resumeCall(call)}
    />
  )
}
