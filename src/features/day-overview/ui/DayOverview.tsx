import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { formatDistanceTo, useCurrentPosition } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import { Button, Card, EmptyState, QueryView, ScrollContent, Skeleton } from '@/shared/ui'
import { readDay, type Day } from '../api/readDay'
import { summarizeDay } from '../model/summarizeDay'
import { DayHero } from './DayHero'
import { DoneSection, PlanSection } from './DaySections'
import { NextCallCard } from './NextCallCard'

interface DayOverviewProps {
  /** Displayed above the hero card. */
  banner?: ReactNode
  onStartCall: (doctorId: string) => unknown
}

function NoPendingPlansCard({ hasPlans }: { hasPlans: boolean }) {
  const { t } = useTranslation('home')
  const navigation = useAppNavigation()
  const state = hasPlans ? 'finished' : 'empty'
  return (
    <Card>
      <EmptyState
        icon={hasPlans ? 'check-circle' : 'calendar'}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
        isCompact
      >
        <Button
          label={t('openDoctors')}
          icon='users'
          variant={hasPlans ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Tabs', { screen: 'Doctors' })}
        />
      </EmptyState>
    </Card>
  )
}

function DayContent({ day, banner, onStartCall }: DayOverviewProps & { day: Day }) {
  const { t } = useTranslation('home')
  const hasPendingPlan = day.plans.some(plan => plan.status === 'planned')
  const { position } = useCurrentPosition({ canPrompt: false, isEnabled: hasPendingPlan })
  const summary = summarizeDay(day, position)
  const [nextPlan, ...laterPlans] = summary.pendingPlans
  return (
    <ScrollContent>
      {banner}
      <DayHero summary={summary} />
      {nextPlan ? (
        <NextCallCard
          doctor={nextPlan.doctor}
          distanceText={formatDistanceTo(position, nextPlan.doctor)}
          onStartCall={() => onStartCall(nextPlan.doctor.id)}
        />
      ) : (
        <NoPendingPlansCard hasPlans={summary.planCount > 0} />
      )}
      <PlanSection title={t('sections.later')} plans={laterPlans} position={position} />
      <DoneSection calls={day.calls} />
      <PlanSection title={t('sections.missed')} plans={summary.missedPlans} position={null} />
    </ScrollContent>
  )
}

export function DayOverview(props: DayOverviewProps) {
  const { id: repId } = useCurrentUser()
  const today = useToday()
  const dayQuery = useDatabaseQuery(['dayOverview', repId, today], executor =>
    readDay(executor, repId, today),
  )
  return (
    <QueryView query={dayQuery} skeleton={<Skeleton shape='cards' />}>
      {day => <DayContent {...props} day={day} />}
    </QueryView>
  )
}
