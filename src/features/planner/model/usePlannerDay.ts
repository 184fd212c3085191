import { useMemo } from 'react'
import { isPendingPlan, type DayPlan, type PendingPlan } from '@/entities/call-plan'
import { useCurrentUser } from '@/entities/session'
import { useToday } from '@/shared/lib'
import { useCurrentPosition } from '@/shared/location'
import type { Coordinates } from '@/shared/services'
import type { PlannableDoctor } from '../api/listPlannableDoctors'
import { selectDueDoctors, type DueDoctor } from './dueDoctors'
import { rankSuggestions, type Suggestion } from './suggestions'

export interface DayRecords {
  repId: string
  date: string
  plans: DayPlan[]
  doctors: PlannableDoctor[]
  hasCallHistory: boolean
}

export interface PlannerDay extends DayRecords {
  isPast: boolean
  isOwnPlan: boolean
  pendingPlans: PendingPlan[]
  dueDoctors: DueDoctor[]
  suggestions: Suggestion[]
  /** The start of the route. Only the user's own plan for today has one: the device's position. */
  origin: Coordinates | null
}

export function usePlannerDay(records: DayRecords): PlannerDay {
  const { repId, date, plans, doctors, hasCallHistory } = records
  const today = useToday()
  const isPast = date < today
  const isOwnPlan = useCurrentUser().id === repId
  const hasOrigin = isOwnPlan && date === today
  const { position } = useCurrentPosition({ canPrompt: false, isEnabled: hasOrigin })
  const pendingPlans = useMemo(() => plans.filter(isPendingPlan), [plans])
  const dueDoctors = useMemo(
    () => (isPast || !hasCallHistory ? [] : selectDueDoctors(doctors, repId, date)),
    [isPast, hasCallHistory, doctors, repId, date],
  )
  const suggestions = useMemo(() => rankSuggestions(dueDoctors, plans), [dueDoctors, plans])
  const origin = hasOrigin ? position : null
  return { ...records, isPast, isOwnPlan, pendingPlans, dueDoctors, suggestions, origin }
}
