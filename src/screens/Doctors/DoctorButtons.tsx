import { useTranslation } from 'react-i18next'
import { useStartCall } from '@/features/call-session'
import type { Doctor } from '@/shared/database'
import { Button } from '@/shared/ui'

/** The main actions for an active doctor, in the screen's footer or the tablet pane's header. */
export function DoctorButtons({ doctor, isInFooter }: { doctor: Doctor; isInFooter?: boolean }) {
  const { t } = useTranslation('doctors')
  const startCall = useStartCall()
  return (
    <Button
      label={t('actions.startCall')}
      icon='play'
      flex={isInFooter ? 1 : undefined}
      onPress={() => startCall(doctor.id)}
    />
  )
}
