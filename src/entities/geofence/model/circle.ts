import { computeDistanceM } from '@/shared/lib'
import type { Circle } from '@/shared/map'
import type { Coordinates } from '@/shared/services'

// The server enforces the same limits.
export const MIN_RADIUS_M = 100
export const MAX_RADIUS_M = 5000

export function isInsideCircle(point: Coordinates, circle: Circle): boolean {
  return computeDistanceM(point, circle) <= circle.radiusM
}
