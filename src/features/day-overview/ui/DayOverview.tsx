import type { ReactNode } from 'react'
import { isPendingPlan, type DayPlan } from '@/entities/call-plan'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseQuery } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { formatDistanceTo, useCurrentPosition } from '@/shared/location'
import { QueryView, ScrollContent, Skeleton, TwoColumns } from '@/shared/ui'
import { readDay, type Day } from '../api/readDay'
import { summarizeDay } from '../model/summarizeDay'
import { DayHero } from './DayHero'
import { DoneSection, LaterSection } from './DaySections'
import { MissingContentBanner } from './MissingContentBanner'
import { NextCallCard } from './NextCallCard'
import { NoPendingPlansCard } from './NoPendingPlansCard'
import { VoidedCallBanners } from './VoidedCallBanners'

interface DayOverviewProps {
  /** Replaces the next call while a call is open. */
  openCallCard?: ReactNode
  /** Displayed below the next call. */
  alerts?: ReactNode
  renderMissedPlans: (plans: DayPlan[]) => ReactNode
  onStartCall: (doctorId: string) => unknown
}

function DayContent({
  day,
  openCallCard,
  alerts,
  renderMissedPlans,
  onStartCall,
}: DayOverviewProps & { day: Day }) {
  const hasPendingPlan = day.plans.some(isPendingPlan)
  const { position } = useCurrentPosition({ canPrompt: false, isEnabled: hasPendingPlan })
  const summary = summarizeDay(day, position)
  const [nextPlan] = summary.pendingPlans
  const currentDoctorId = day.openCallDoctorId ?? nextPlan?.doctorId
  const laterPlans = summary.pendingPlans.filter(plan => plan.doctorId !== currentDoctorId)
  const hasSections = day.plans.length > 0 || day.calls.length > 0
  const nextStepCard = nextPlan ? (
    <NextCallCard
      doctor={nextPlan.doctor}
      distanceText={formatDistanceTo(position, nextPlan.doctor)}
      onStartCall={() => onStartCall(nextPlan.doctorId)}
    />
  ) : (
    <NoPendingPlansCard day={day} />
  )
  const sections = (
    <>
      {nextPlan && <LaterSection plans={laterPlans} position={position} />}
      {summary.missedPlans.length > 0 && renderMissedPlans(summary.missedPlans)}
      <DoneSection calls={day.calls} />
    </>
  )
  return (
    <ScrollContent isWide={hasSections} hasFloatingButton>
      <TwoColumns isEnabled={hasSections} secondColumn={sections}>
        <DayHero summary={summary} />
        {day.openCallDoctorId ? openCallCard : nextStepCard}
        <VoidedCallBanners />
        <MissingContentBanner />
        {alerts}
      </TwoColumns>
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
