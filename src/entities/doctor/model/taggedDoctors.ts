import { useDatabaseQuery } from '@/shared/database'
import { hasCoordinates } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'
import { listDoctors, type DoctorSummary } from '../api/queries'

export type TaggedDoctor = DoctorSummary & Coordinates

/** Returns the active doctors that have coordinates, sorted by name. */
export function useTaggedDoctors() {
  return useDatabaseQuery(['taggedDoctors'], async executor =>
    (await listDoctors(executor)).filter(hasCoordinates),
  )
}
