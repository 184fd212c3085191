import type { Coordinates, MapRegion } from '@/shared/services'

/** The width of the world at zoom level 0, in points. */
export const TILE_SIZE = 256

const METERS_PER_DEGREE = 111_195
const PADDING_FACTOR = 1.4
const MIN_FITTED_DELTA = 0.01
const WORLD_REGION: MapRegion = { lat: 20, lng: 0, latDelta: 100, lngDelta: 180 }

export interface Circle extends Coordinates {
  radiusM: number
}

export function getCircleRegion({ lat, lng, radiusM }: Circle): MapRegion {
  const latDelta = (2 * radiusM * PADDING_FACTOR) / METERS_PER_DEGREE
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) }
}

function fitAxis(values: number[]): [center: number, delta: number] {
  const minimum = values.reduce((left, right) => Math.min(left, right))
  const maximum = values.reduce((left, right) => Math.max(left, right))
  return [(minimum + maximum) / 2, Math.max(MIN_FITTED_DELTA, (maximum - minimum) * PADDING_FACTOR)]
}

/** Returns a region that contains all `points`, or the world if there are none. */
export function getBoundingRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) {
    return WORLD_REGION
  }
  const [lat, latDelta] = fitAxis(points.map(point => point.lat))
  const [lng, lngDelta] = fitAxis(points.map(point => point.lng))
  return { lat, lng, latDelta, lngDelta }
}

/** Returns the fractional zoom level at which `region` fills a map of `mapWidth` points. */
export function getZoomLevel(region: MapRegion, mapWidth: number): number {
  return Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngDelta))
}

/** Returns `region` moved to `center` and zoomed in by `levelCount` zoom levels. */
export function zoomRegion(region: MapRegion, center: Coordinates, levelCount: number): MapRegion {
  const scale = 2 ** levelCount
  return {
    lat: center.lat,
    lng: center.lng,
    latDelta: region.latDelta / scale,
    lngDelta: region.lngDelta / scale,
  }
}
