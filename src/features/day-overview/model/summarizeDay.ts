import { isPendingPlan, measureRouteM, type DayPlan, type PendingPlan } from '@/entities/call-plan'
import type { Coordinates } from '@/shared/services'
import type { Day } from '../api/readDay'

export interface DaySummary {
  pendingPlans: PendingPlan[]
  missedPlans: DayPlan[]
  planCount: number
  donePlanCount: number
  unplannedCallCount: number
  /** The straight-line route from the position, if known, through the tagged doctors of `pendingPlans`. */
  remainingDistanceM: number
}

export function summarizeDay({ plans, calls }: Day, position: Coordinates | null): DaySummary {
  const pendingPlans = plans.filter(isPendingPlan)
  const stops = pendingPlans.map(plan => plan.doctor)
  return {
    pendingPlans,
    missedPlans: plans.filter(plan => plan.status === 'missed'),
    planCount: plans.length,
    donePlanCount: plans.filter(plan => plan.status === 'done').length,
    unplannedCallCount: calls.filter(call => call.planId === null).length,
    remainingDistanceM: measureRouteM(stops, position),
  }
}
