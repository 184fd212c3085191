import type { Doctor } from '@/shared/database'
import { computeRouteDistanceM, hasCoordinates } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

export type RouteStop = Pick<Doctor, 'lat' | 'lng'>

/** Returns the straight-line distance from `origin`, if known, through the tagged `stops`. */
export function measureRouteM(stops: RouteStop[], origin: Coordinates | null): number {
  const waypoints = stops.filter(hasCoordinates)
  return computeRouteDistanceM(origin ? [origin, ...waypoints] : waypoints)
}
