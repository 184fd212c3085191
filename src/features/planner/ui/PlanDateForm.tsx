import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDatabaseQuery } from '@/shared/database'
import { Banner, Button } from '@/shared/ui'
import { listUpcomingPlans } from '../api/listUpcomingPlans'
import { formatPlanDate } from '../model/calendar'
import { PlanCalendar } from './PlanCalendar'

interface PlanDateFormProps {
  repId: string
  /** If set, the form refuses a date on which this doctor has a pending or done plan. */
  doctorId?: string
  action: 'plan' | 'move'
  initialDate: string
  onSubmit: (date: string) => Promise<unknown>
}

export function PlanDateForm({ repId, doctorId, action, initialDate, onSubmit }: PlanDateFormProps) {
  const { t } = useTranslation('planner', { keyPrefix: 'dateForm' })
  const [date, setDate] = useState(initialDate)
  const { data: upcomingPlans = [] } = useDatabaseQuery(['upcomingPlans', repId], executor =>
    listUpcomingPlans(executor, repId),
  )
  const doctorPlans = upcomingPlans.filter(plan => plan.doctorId === doctorId)
  const pendingDates = doctorPlans.filter(plan => plan.status === 'planned').map(plan => plan.date)
  const existingStatus = doctorPlans.find(plan => plan.date === date)?.status
  const isDuplicate = existingStatus === 'planned' || existingStatus === 'done'
  return (
    <>
      {pendingDates.length > 0 && (
        <Banner
          icon='calendar'
          tone='info'
          title={t('pendingDates', { dates: pendingDates.map(formatPlanDate).join(', ') })}
        />
      )}
      <PlanCalendar repId={repId} unit='month' value={date} onChange={setDate} disablesPastDates />
      <Button
        label={t(isDuplicate ? existingStatus : action, { date: formatPlanDate(date) })}
        isDisabled={isDuplicate}
        onPress={() => onSubmit(date)}
      />
    </>
  )
}
