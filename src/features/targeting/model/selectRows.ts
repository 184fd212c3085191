import {
  filterDoctors,
  getMonthlyCallTarget,
  type DoctorFilters,
  type DoctorSummary,
} from '@/entities/doctor'
import { EMPTY_METRICS, type DoctorMetrics } from '../api/readDoctorMetrics'

export const SORT_ORDERS = ['name', 'remainingCalls', 'competitorUnits', 'feedback'] as const

export interface TargetingCriteria {
  filters: DoctorFilters
  /** An empty list matches every owner. */
  ownerIds: string[]
  isBelowTarget: boolean
  sortOrder: (typeof SORT_ORDERS)[number]
}

export interface DoctorWithMetrics {
  doctor: DoctorSummary
  metrics: DoctorMetrics
}

const countRemainingCalls = ({ doctor, metrics }: DoctorWithMetrics) =>
  getMonthlyCallTarget(doctor) - metrics.monthCallCount

/** The lowest key sorts first. */
const SORT_KEY_GETTERS: Record<TargetingCriteria['sortOrder'], (row: DoctorWithMetrics) => number> = {
  name: () => 0,
  remainingCalls: row => -countRemainingCalls(row),
  competitorUnits: ({ metrics }) => metrics.ownUnits - metrics.totalUnits,
  feedback: ({ metrics }) => metrics.averageFeedback ?? Number.MAX_SAFE_INTEGER,
}

/** `doctors` must be sorted by name, which also orders the rows with equal keys. */
export function selectRows(
  doctors: DoctorSummary[],
  metricsByDoctorId: Map<string, DoctorMetrics> | undefined,
  { filters, ownerIds, isBelowTarget, sortOrder }: TargetingCriteria,
): DoctorWithMetrics[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder]
  return filterDoctors(doctors, filters)
    .filter(doctor => ownerIds.length === 0 || ownerIds.includes(doctor.ownerId))
    .map(doctor => ({ doctor, metrics: metricsByDoctorId?.get(doctor.id) ?? EMPTY_METRICS }))
    .filter(row => !isBelowTarget || countRemainingCalls(row) > 0)
    .sort((left, right) => getSortKey(left) - getSortKey(right))
}
