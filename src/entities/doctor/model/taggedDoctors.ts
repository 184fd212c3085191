import { hasCoordinates } from '@/shared/lib'
import { useFocusedQuery } from '@/shared/navigation'
import type { Coordinates } from '@/shared/services'
import { listDoctors, type DoctorSummary } from '../api/queries'

export type TaggedDoctor = DoctorSummary & Coordinates

/** Returns the active doctors that have coordinates, sorted by name. */
export function useTaggedDoctors() {
  return useFocusedQuery(['taggedDoctors'], async executor =>
    (await listDoctors(executor)).filter(hasCoordinates),
  )
}
