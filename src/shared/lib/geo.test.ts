import { computeDistanceM, computeRouteDistanceM, hasCoordinates } from './geo'

const METERS_PER_DEGREE = 111_195

test('one degree of latitude is about 111 km', () => {
  expect(computeDistanceM({ lat: 12, lng: 77 }, { lat: 13, lng: 77 })).toBeCloseTo(METERS_PER_DEGREE, 0)
})

test('a distance crosses the antimeridian', () => {
  expect(computeDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(METERS_PER_DEGREE, 0)
})

test('a route distance sums its segments', () => {
  const waypoints = [0, 1, 0].map(lat => ({ lat, lng: 0 }))

  expect(computeRouteDistanceM(waypoints)).toBeCloseTo(2 * METERS_PER_DEGREE, 0)
})

test.each([
  [0, 77, true],
  [12, 0, true],
  [12, null, false],
  [null, null, false],
])('hasCoordinates with lat %p and lng %p is %p', (lat, lng, expected) => {
  expect(hasCoordinates({ lat, lng })).toBe(expected)
})
