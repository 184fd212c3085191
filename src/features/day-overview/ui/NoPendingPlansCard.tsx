import { useTranslation } from 'react-i18next'
import { formatLongDate } from '@/shared/i18n'
import { addDays, getToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Card, EmptyState } from '@/shared/ui'
import type { Day } from '../api/readDay'

function NoDoctorsState() {
  const { t } = useTranslation(['home', 'imports'])
  const navigation = useAppNavigation()
  return (
    <EmptyState icon='user-plus' title={t('noDoctors.title')} message={t('noDoctors.message')} isCompact>
      <Button label={t('noDoctors.action')} onPress={() => navigation.navigate('DoctorForm')} />
      <Button
        label={t('imports:open')}
        variant='secondary'
        onPress={() => navigation.navigate('Import', { kind: 'doctors' })}
      />
    </EmptyState>
  )
}

function NoPlansState() {
  const { t } = useTranslation('home', { keyPrefix: 'empty' })
  const navigation = useAppNavigation()
  return (
    <EmptyState icon='calendar' title={t('title')} message={t('message')} isCompact>
      <Button label={t('action')} onPress={() => navigation.navigate('Planner')} />
    </EmptyState>
  )
}

function FinishedState({ nextPlannedDay }: Pick<Day, 'nextPlannedDay'>) {
  const { t } = useTranslation('home')
  const navigation = useAppNavigation()
  const date = nextPlannedDay?.date ?? addDays(getToday(), 1)
  const message = nextPlannedDay
    ? t('finished.nextCalls', { count: nextPlannedDay.planCount, date: formatLongDate(date) })
    : t('finished.message')
  return (
    <EmptyState icon='check-circle' title={t('finished.title')} message={message} isCompact>
      <Button
        label={t(nextPlannedDay ? 'openPlanner' : 'finished.action')}
        onPress={() => navigation.navigate('Planner', { date })}
      />
    </EmptyState>
  )
}

export function NoPendingPlansCard({ day }: { day: Day }) {
  const emptyState = day.hasDoctors ? <NoPlansState /> : <NoDoctorsState />
  return (
    <Card>{day.plans.length > 0 ? <FinishedState nextPlannedDay={day.nextPlannedDay} /> : emptyState}</Card>
  )
}
