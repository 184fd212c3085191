import { formatDistance } from '@/shared/i18n'
import { computeDistanceM, hasCoordinates } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

/** Returns null if `position` is unknown or `destination` is not tagged. */
export function formatDistanceTo(
  position: Coordinates | null,
  destination: { lat: number | null; lng: number | null },
): string | null {
  return position && hasCoordinates(destination)
    ? formatDistance(computeDistanceM(position, destination))
    : null
}
