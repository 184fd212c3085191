import { useTranslation } from 'react-i18next'
import { DoctorAvatar } from '@/entities/doctor'
import type { Call } from '@/shared/database'
import { formatDateTime } from '@/shared/i18n'
import { useIsLargeText } from '@/shared/theme'
import { Button, Card, Column, Row, Text } from '@/shared/ui'
import { useCheckInPosition } from '../model/useCheckInPosition'
import { useResumeCall } from '../model/useStartCall'

export function OpenCallCard({ call }: { call: Call }) {
  const { t } = useTranslation('calls', { keyPrefix: 'openCard' })
  const resumeCall = useResumeCall()
  const isLargeText = useIsLargeText()
  const state = call.checkOutAt ? 'ended' : 'running'
  // Keeps the position request running if the user leaves the Call screen before a position arrives.
  useCheckInPosition(call)
  return (
    <Card>
      <Text role='heading' variant='overline' color='info'>
        {t(`${state}.title`)}
      </Text>
      <Row gap='md'>
        {!isLargeText && <DoctorAvatar doctor={{ name: call.doctorName, class: call.doctorClass }} />}
        <Column flex={1} gap='xxs'>
          <Text variant='rowTitle'>{call.doctorName}</Text>
          <Text color='textSecondary'>{t('checkInTime', { time: formatDateTime(call.checkInAt) })}</Text>
        </Column>
      </Row>
      <Button
        label={t(`${state}.action`)}
        icon={call.checkOutAt ? 'edit-3' : 'play'}
        onPress={() => resumeCall(call)}
      />
    </Card>
  )
}
