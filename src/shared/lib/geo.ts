import type { Coordinates } from '@/shared/services'

const EARTH_RADIUS_M = 6_371_000

const toRadians = (degrees: number) => (degrees * Math.PI) / 180

/** Returns the haversine distance in meters. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Returns the sum of the distances between consecutive `waypoints`. */
export function computeRouteDistanceM(waypoints: Coordinates[]): number {
  return waypoints
    .slice(1)
    .reduce((total, waypoint, index) => total + computeDistanceM(waypoints[index]!, waypoint), 0)
}

export function hasCoordinates<Row extends { lat: number | null; lng: number | null }>(
  row: Row,
): row is Row & Coordinates {
  return row.lat !== null && row.lng !== null
}
