import type { DoctorClass } from '@/shared/database'
import { createTextSearch } from '@/shared/lib'
import type { DoctorSummary } from '../api/queries'

/** An empty list matches every doctor. */
export interface DoctorFilters {
  specialties: string[]
  classes: DoctorClass[]
  territoryIds: string[]
}

export type FilterableDoctor = Pick<DoctorSummary, 'specialty' | 'class' | 'territoryId'>

export const EMPTY_DOCTOR_FILTERS: DoctorFilters = { specialties: [], classes: [], territoryIds: [] }

const matchesFilter = (values: (string | null)[], value: string | null) =>
  values.length === 0 || values.includes(value)

export function filterDoctors<Item extends FilterableDoctor>(
  doctors: Item[],
  filters: DoctorFilters,
): Item[] {
  return doctors.filter(
    doctor =>
      matchesFilter(filters.specialties, doctor.specialty) &&
      matchesFilter(filters.classes, doctor.class) &&
      matchesFilter(filters.territoryIds, doctor.territoryId),
  )
}

export function createDoctorSearch(doctors: DoctorSummary[]): (searchText: string) => DoctorSummary[] {
  return createTextSearch(doctors, ({ name, clinic, specialty }) => `${name} ${clinic} ${specialty}`)
}
