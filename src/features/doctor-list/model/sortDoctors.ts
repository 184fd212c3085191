import type { DoctorSummary } from '@/entities/doctor'
import { computeDistanceM, hasCoordinates } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

export const SORT_ORDERS = ['name', 'oldestCall', 'newestCall', 'distance'] as const
export type SortOrder = (typeof SORT_ORDERS)[number]

function getSortKey(doctor: DoctorSummary, sortOrder: SortOrder, position: Coordinates | null): number {
  if (sortOrder === 'distance') {
    return position && hasCoordinates(doctor) ? computeDistanceM(position, doctor) : Number.MAX_SAFE_INTEGER
  }
  const lastCallTime = doctor.lastCallDate ? Date.parse(doctor.lastCallDate) : 0
  return sortOrder === 'oldestCall' ? lastCallTime : -lastCallTime
}

/** `doctors` must be sorted by name, which remains the order of ties. */
export function sortDoctors(
  doctors: DoctorSummary[],
  sortOrder: SortOrder,
  position: Coordinates | null,
): DoctorSummary[] {
  if (sortOrder === 'name') {
    return doctors
  }
  return doctors
    .map(doctor => ({ doctor, sortKey: getSortKey(doctor, sortOrder, position) }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ doctor }) => doctor)
}
