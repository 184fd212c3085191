import { useTranslation } from 'react-i18next'
import { useStartCall } from '@/features/call-session'
import { PlanDoctorSheet } from '@/features/planner'
import type { Doctor } from '@/shared/database'
import { Button, useSheet } from '@/shared/ui'

/** The main actions for an active doctor, in the screen's footer or the tablet pane's header. */
export function DoctorButtons({ doctor, isInFooter }: { doctor: Doctor; isInFooter?: boolean }) {
  const { t } = useTranslation(['doctors', 'planner'])
  const startCall = useStartCall()
  const planSheet = useSheet()
  return (
    <>
      <Button
        label={t('planner:actions.plan')}
        icon='calendar'
        variant='secondary'
        onPress={planSheet.open}
      />
      <Button
        label={t('actions.startCall')}
        icon='play'
        flex={isInFooter ? 1 : undefined}
        onPress={() => startCall(doctor.id)}
      />
      <PlanDoctorSheet {...planSheet.props} doctor={doctor} />
    </>
  )
}
