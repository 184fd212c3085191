import { getCoordinatesAt, ORIGIN } from '@test/positions'
import { sumBy } from '@/shared/lib'
import { ClusterIndex } from './ClusterIndex'
import { getBoundingRegion, getCircleRegion, getZoomLevel } from './regions'

const PHONE_WIDTH = 390
const REGION = getCircleRegion({ ...ORIGIN, radiusM: 1000 })
const GRID_ITEMS = Array.from({ length: 2000 }, (_, index) => ({
  lat: ORIGIN.lat + (index % 50) * 0.002,
  lng: ORIGIN.lng + Math.floor(index / 50) * 0.002,
}))

const createIndex = items => new ClusterIndex(items, item => item.category)

function listGridClusters() {
  const region = getBoundingRegion(GRID_ITEMS)
  return createIndex(GRID_ITEMS).listClusters(region, getZoomLevel(region, PHONE_WIDTH))
}

test('2,000 items yield fewer than 100 markers on a phone', () => {
  expect(listGridClusters().length).toBeLessThan(100)
})

test('the markers of the bounding region account for every item', () => {
  expect(sumBy(listGridClusters(), cluster => cluster.count ?? 1)).toBe(2000)
})

test('items far outside the region yield no marker', () => {
  const index = createIndex([ORIGIN, getCoordinatesAt(50_000)])

  expect(index.listClusters(REGION, 14)).toEqual([{ ...ORIGIN, item: ORIGIN }])
})

test('a cluster splits at its expansion zoom level', () => {
  const index = createIndex([ORIGIN, getCoordinatesAt(300)])
  const [cluster] = index.listClusters(REGION, 10)

  expect(index.listClusters(REGION, index.getExpansionZoomLevel(cluster.id))).toHaveLength(2)
})

test('items with equal coordinates stay clustered at the closest zoom level', () => {
  expect(createIndex([ORIGIN, ORIGIN]).listClusters(REGION, 21)).toMatchObject([{ count: 2 }])
})

test('a cluster of equal coordinates has no expansion zoom level', () => {
  const index = createIndex([ORIGIN, ORIGIN])
  const [cluster] = index.listClusters(REGION, 10)

  expect(index.getExpansionZoomLevel(cluster.id)).toBeNull()
})

test('a large cluster lists all of its items', () => {
  const index = createIndex(Array(40).fill(ORIGIN))
  const [cluster] = index.listClusters(REGION, 10)

  expect(index.listItems(cluster.id)).toHaveLength(40)
})

test('a cluster counts its items by category at each zoom level', () => {
  const index = createIndex([
    { ...ORIGIN, category: 'A' },
    { ...ORIGIN, category: 'B' },
    { ...getCoordinatesAt(300), category: 'A' },
  ])
  const listCounts = zoomLevel =>
    index.listClusters(REGION, zoomLevel).flatMap(cluster => cluster.categoryCounts ?? [])

  expect([listCounts(10), listCounts(17)]).toEqual([[{ A: 2, B: 1 }], [{ A: 1, B: 1 }]])
})
