import type { Coordinates, MapRegion } from '@/shared/services'

export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** `x` and `y` are the center of the view in Web Mercator meters, with `y` increasing southward. */
export interface Camera extends Point {
  pixelsPerMeter: number
}

const EARTH_RADIUS_M = 6_371_000
const RADIANS_PER_DEGREE = Math.PI / 180
const MAXIMUM_LATITUDE = 85
const MINIMUM_PIXELS_PER_METER = 0.0001
const MAXIMUM_PIXELS_PER_METER = 6

const clampValue = (value: number, minimum: number, maximum: number) =>
  Math.min(maximum, Math.max(minimum, value))
const clampScale = (scale: number) => clampValue(scale, MINIMUM_PIXELS_PER_METER, MAXIMUM_PIXELS_PER_METER)

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latRadians = clampValue(lat, -MAXIMUM_LATITUDE, MAXIMUM_LATITUDE) * RADIANS_PER_DEGREE
  return {
    x: EARTH_RADIUS_M * lng * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(latRadians)),
  }
}

/** `offset` is in pixels from the center of the view. */
export function getCoordinatesAtOffset(camera: Camera, offset: Point): Coordinates {
  const { x, y } = panCamera(camera, offset)
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lng: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  }
}

/** Returns pixels from the top left corner of the view. */
export function getScreenPoint(camera: Camera, size: Size, coordinates: Coordinates): Point {
  const { x, y } = projectCoordinates(coordinates)
  return {
    x: size.width / 2 + (x - camera.x) * camera.pixelsPerMeter,
    y: size.height / 2 + (y - camera.y) * camera.pixelsPerMeter,
  }
}

export function getScreenDistance(camera: Camera, lat: number, distanceM: number): number {
  return (distanceM * camera.pixelsPerMeter) / Math.cos(lat * RADIANS_PER_DEGREE)
}

/** Returns the closest camera that displays all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const { lat, lng, latDelta, lngDelta } = region
  const topLeft = projectCoordinates({ lat: lat + latDelta / 2, lng: lng - lngDelta / 2 })
  const bottomRight = projectCoordinates({ lat: lat - latDelta / 2, lng: lng + lngDelta / 2 })
  const scale = Math.min(size.width / (bottomRight.x - topLeft.x), size.height / (bottomRight.y - topLeft.y))
  return { ...projectCoordinates(region), pixelsPerMeter: clampScale(scale) }
}

export function getVisibleRegion(camera: Camera, { width, height }: Size): MapRegion {
  const topLeft = getCoordinatesAtOffset(camera, { x: -width / 2, y: -height / 2 })
  const bottomRight = getCoordinatesAtOffset(camera, { x: width / 2, y: height / 2 })
  return {
    ...getCoordinatesAtOffset(camera, { x: 0, y: 0 }),
    latDelta: topLeft.lat - bottomRight.lat,
    lngDelta: bottomRight.lng - topLeft.lng,
  }
}

/** Moves the center by `offset` pixels. */
function panCamera({ x, y, pixelsPerMeter }: Camera, offset: Point): Camera {
  return { x: x + offset.x / pixelsPerMeter, y: y + offset.y / pixelsPerMeter, pixelsPerMeter }
}

/** Zooms so that the map point at `fromOffset` ends at `toOffset`. Both are in pixels from the center. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  fromOffset: Point = { x: 0, y: 0 },
  toOffset: Point = fromOffset,
): Camera {
  const zoomedCamera = {
    ...panCamera(camera, fromOffset),
    pixelsPerMeter: clampScale(camera.pixelsPerMeter * factor),
  }
  return panCamera(zoomedCamera, { x: -toOffset.x, y: -toOffset.y })
}

export function interpolateCamera(from: Camera, to: Camera, progress: number): Camera {
  const interpolateValue = (start: number, end: number) => start + (end - start) * progress
  return {
    x: interpolateValue(from.x, to.x),
    y: interpolateValue(from.y, to.y),
    pixelsPerMeter: 1 / interpolateValue(1 / from.pixelsPerMeter, 1 / to.pixelsPerMeter),
  }
}
