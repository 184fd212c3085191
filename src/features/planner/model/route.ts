import { measureRouteM, type RouteStop } from '@/entities/call-plan'
import { computeDistanceM, hasCoordinates } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

/** A smaller gain is rounding error, and accepting it could loop forever. */
const MIN_GAIN_M = 1

/** The route is open, so an edge past either end has length 0. */
function measureEdgeM(from?: Coordinates | null, to?: Coordinates): number {
  return from && to ? computeDistanceM(from, to) : 0
}

function buildNearestNeighborRoute<Item extends Coordinates>(stops: Item[], firstStop: Item): Item[] {
  const route = [firstStop]
  const remainingStops = stops.filter(stop => stop !== firstStop)
  while (remainingStops.length > 0) {
    const distances = remainingStops.map(stop => computeDistanceM(route.at(-1)!, stop))
    route.push(...remainingStops.splice(distances.indexOf(Math.min(...distances)), 1))
  }
  return route
}

/** Applies 2-opt: reverses segments until no reversal shortens the route. */
function applyTwoOpt<Item extends Coordinates>(stops: Item[], origin: Coordinates | null): Item[] {
  const route = [...stops]
  let hasImproved = true
  while (hasImproved) {
    hasImproved = false
    for (let startIndex = 0; startIndex < route.length; startIndex++) {
      for (let endIndex = startIndex + 1; endIndex < route.length; endIndex++) {
        const previous = route[startIndex - 1] ?? origin
        const next = route[endIndex + 1]
        const currentM = measureEdgeM(previous, route[startIndex]) + measureEdgeM(route[endIndex], next)
        const reversedM = measureEdgeM(previous, route[endIndex]) + measureEdgeM(route[startIndex], next)
        if (currentM - reversedM >= MIN_GAIN_M) {
          const segment = route.slice(startIndex, endIndex + 1).reverse()
          route.splice(startIndex, segment.length, ...segment)
          hasImproved = true
        }
      }
    }
  }
  return route
}

/**
 * Orders `stops` by haversine distance, with untagged stops last. It runs 2-opt on the given order and on the
 * nearest-neighbor route from each stop. The result is not always optimal, but never longer than the input.
 */
export function sortByShortestRoute<Item extends RouteStop>(
  stops: Item[],
  origin: Coordinates | null,
): Item[] {
  const taggedStops = stops.filter(hasCoordinates)
  const initialRoutes = [
    taggedStops,
    ...taggedStops.map(stop => buildNearestNeighborRoute(taggedStops, stop)),
  ]
  const shortestRoute = initialRoutes
    .map(route => applyTwoOpt(route, origin))
    .reduce((best, route) =>
      measureRouteM(best, origin) - measureRouteM(route, origin) >= MIN_GAIN_M ? route : best,
    )
  return [...shortestRoute, ...stops.filter(stop => !hasCoordinates(stop))]
}
