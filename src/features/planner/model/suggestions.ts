import { isPendingPlan, type DayPlan, type PlannedDoctor } from '@/entities/call-plan'
import type { DoctorClass } from '@/shared/database'
import { computeDistanceM, hasCoordinates } from '@/shared/lib'
import type { DueDoctor } from './dueDoctors'

const DAILY_CALL_TARGET = 10

// A score counts one point per day overdue. The other terms use the same unit.
const CLASS_POINTS: Record<DoctorClass, number> = { A: 40, B: 20, C: 0 }
const MAX_OVERDUE_POINTS = 30
const PENALTY_POINTS_PER_KM = 5
/** Caps the distance penalty, so that a remote doctor with enough days overdue is still proposed. */
const MAX_SCORED_DISTANCE_M = 10_000
/** The assumed distance of a doctor who is untagged or has no tagged stop to be compared with. */
const DEFAULT_DISTANCE_M = 3_000

type Stop = Pick<PlannedDoctor, 'id' | 'name' | 'lat' | 'lng'>

export interface Suggestion {
  doctor: DueDoctor
  /** The nearest planned or previously suggested doctor. */
  nearest: { stop: Stop; distanceM: number } | null
}

function computeScore({ doctor, nearest }: Suggestion): number {
  const distanceM = Math.min(nearest?.distanceM ?? DEFAULT_DISTANCE_M, MAX_SCORED_DISTANCE_M)
  const overduePoints = Math.min(doctor.daysOverdue, MAX_OVERDUE_POINTS)
  return CLASS_POINTS[doctor.class] + overduePoints - (PENALTY_POINTS_PER_KM * distanceM) / 1000
}

const compareScores = (left: Suggestion, right: Suggestion) => computeScore(right) - computeScore(left)

function updateNearestStop(suggestion: Suggestion, stop: Stop): Suggestion {
  const { doctor, nearest } = suggestion
  if (!hasCoordinates(doctor) || !hasCoordinates(stop)) {
    return suggestion
  }
  const distanceM = computeDistanceM(stop, doctor)
  return nearest && nearest.distanceM <= distanceM ? suggestion : { doctor, nearest: { stop, distanceM } }
}

/** Ranks the due doctors that are not in `plans` by class, days overdue and distance to a pending plan. */
export function rankSuggestions(dueDoctors: DueDoctor[], plans: DayPlan[]): Suggestion[] {
  const plannedDoctorIds = new Set(plans.map(plan => plan.doctorId))
  const stops = plans.filter(isPendingPlan).map(plan => plan.doctor)
  return dueDoctors
    .filter(doctor => !plannedDoctorIds.has(doctor.id))
    .map(doctor => stops.reduce(updateNearestStop, { doctor, nearest: null }))
    .sort(compareScores)
}

/** Returns how many calls the day lacks to reach DAILY_CALL_TARGET. Missed plans do not count. */
export function countFreeSlots(plans: DayPlan[]): number {
  return Math.max(0, DAILY_CALL_TARGET - plans.filter(plan => plan.status !== 'missed').length)
}

/** Fills the free slots greedily. Each selected doctor becomes a stop, which keeps the day in one area. */
export function fillDay(dueDoctors: DueDoctor[], plans: DayPlan[]): Suggestion[] {
  const freeSlotCount = countFreeSlots(plans)
  const selection: Suggestion[] = []
  let candidates = rankSuggestions(dueDoctors, plans)
  while (selection.length < freeSlotCount && candidates.length > 0) {
    const best = candidates.reduce((left, right) => (compareScores(left, right) <= 0 ? left : right))
    selection.push(best)
    candidates = candidates
      .filter(candidate => candidate !== best)
      .map(candidate => updateNearestStop(candidate, best.doctor))
  }
  return selection
}
