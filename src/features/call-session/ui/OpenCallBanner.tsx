import { useTranslation } from 'react-i18next'
import { useOpenCall } from '@/entities/call'
import type { Call } from '@/shared/database'
import { formatDateTime } from '@/shared/i18n'
import { Banner } from '@/shared/ui'
import { useCheckInPosition } from '../model/useCheckInPosition'
import { useResumeCall } from '../model/useStartCall'

function ResumeBanner({ call }: { call: Call }) {
  const { t } = useTranslation('calls')
  const resumeCall = useResumeCall()
  // Keeps the position request running if the user leaves the Call screen before a position arrives.
  useCheckInPosition(call)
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

/** Renders nothing unless a call is open. */
export function OpenCallBanner() {
  const { data: call } = useOpenCall()
  return call && <ResumeBanner call={call} />
}
