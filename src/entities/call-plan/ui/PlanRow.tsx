import { useTranslation } from 'react-i18next'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { ListRow, type ListRowProps } from '@/shared/ui'
import type { DayPlan } from '../api/queries'

interface PlanRowProps extends Pick<ListRowProps, 'subtitle' | 'leading' | 'trailing' | 'children'> {
  plan: DayPlan
  /** Pass true if the row holds its own controls. */
  isStatic?: boolean
}

/** Opens the plan's call when pressed, or its doctor if it has no call. */
export function PlanRow({ plan, subtitle, isStatic, ...rowProps }: PlanRowProps) {
  const { t } = useTranslation('planner')
  const navigation = useAppNavigation()
  const { doctor, doctorId, doctorName, callId, isVoided } = plan
  const canOpen = !isStatic && (callId !== null || doctor !== null)
  const openRecord = () =>
    callId ? navigation.navigate('CallDetail', { callId }) : navigation.navigate('DoctorDetail', { doctorId })
  return (
    <ListRow
      {...rowProps}
      title={doctorName ?? t('plan.unknownDoctor')}
      subtitle={joinDetails(isVoided && t('plan.voided'), doctor ? subtitle : t('plan.movedDoctor'))}
      hasChevron={canOpen && !rowProps.trailing}
      onPress={canOpen ? openRecord : undefined}
    />
  )
}
