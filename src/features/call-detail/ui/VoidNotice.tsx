import { useTranslation } from 'react-i18next'
import { getEarliestLateCallDate } from '@/entities/call'
import { useCurrentUser } from '@/entities/session'
import { formatDate } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import { Banner, Button } from '@/shared/ui'
import type { CallDetailData } from '../api/callDetail'

/** Renders nothing unless the call is voided. */
export function VoidNotice({ call, callVoid, hasDoctorRecord }: CallDetailData) {
  const { t } = useTranslation('calls', { keyPrefix: 'void' })
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  if (!callVoid) {
    return null
  }
  const { repId, doctorId, callDate } = call
  const canEnterAgain = repId === user.id && hasDoctorRecord && callDate >= getEarliestLateCallDate()
  return (
    <>
      <Banner
        icon='slash'
        tone='error'
        title={t(callVoid.authorName ? 'noticeWithName' : 'notice', {
          name: callVoid.authorName,
          date: formatDate(callVoid.createdAt),
        })}
        message={t('noticeMessage', { reason: callVoid.reason })}
      />
      {canEnterAgain && (
        <Button
          icon='edit-3'
          label={t('enterAgain')}
          variant='secondary'
          onPress={() => navigation.navigate('LateCall', { doctorId, callDate })}
        />
      )}
    </>
  )
}
