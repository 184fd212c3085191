import { getCoordinates } from '@test/planFactories'
import { measureRouteM } from '@/entities/call-plan'
import { sortByShortestRoute } from './route'

const createLine = (...eastKms) => eastKms.map(eastKm => getCoordinates(eastKm))

test('the route starts at the end that is nearer to the origin', () => {
  expect(sortByShortestRoute(createLine(1, 3, 2), getCoordinates(4))).toEqual(createLine(3, 2, 1))
})

test('the nearest stop is not first if that would lengthen the route', () => {
  expect(sortByShortestRoute(createLine(1, -2, 9), getCoordinates(0))).toEqual(createLine(-2, 1, 9))
})

test('a shuffled 3 by 3 grid with a spacing of 1 km takes 8 km', () => {
  const stops = [4, 0, 8, 2, 6, 1, 7, 3, 5].map(index => getCoordinates(index % 3, Math.floor(index / 3)))

  expect(measureRouteM(sortByShortestRoute(stops, null), null)).toBeCloseTo(8000, 0)
})

test('an order that is already shortest is not reversed', () => {
  expect(sortByShortestRoute(createLine(3, 2, 1), null)).toEqual(createLine(3, 2, 1))
})

test('untagged stops go last', () => {
  const untaggedStop = { lat: null, lng: null }

  expect(sortByShortestRoute([untaggedStop, ...createLine(0, 1)], null)).toEqual([
    ...createLine(0, 1),
    untaggedStop,
  ])
})

test('an empty day stays empty', () => {
  expect(sortByShortestRoute([], getCoordinates(0))).toEqual([])
})
