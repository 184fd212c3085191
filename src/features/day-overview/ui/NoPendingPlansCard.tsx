import { useTranslation } from 'react-i18next'
import { addDays, getToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Card, EmptyState } from '@/shared/ui'
import type { Day } from '../api/readDay'

const ICONS = { noDoctors: 'user-plus', empty: 'calendar', finished: 'check-circle' } as const

function getDayState({ plans, hasDoctors }: Day): keyof typeof ICONS {
  if (plans.length > 0) {
    return 'finished'
  }
  return hasDoctors ? 'empty' : 'noDoctors'
}

export function NoPendingPlansCard({ day }: { day: Day }) {
  const { t } = useTranslation('home')
  const navigation = useAppNavigation()
  const state = getDayState(day)
  const actions = {
    noDoctors: () => navigation.navigate('DoctorForm'),
    empty: () => navigation.navigate('Planner'),
    finished: () => navigation.navigate('Planner', { date: addDays(getToday(), 1) }),
  }
  return (
    <Card>
      <EmptyState icon={ICONS[state]} title={t(`${state}.title`)} message={t(`${state}.message`)} isCompact>
        <Button label={t(`${state}.action`)} onPress={actions[state]} />
      </EmptyState>
    </Card>
  )
}
