import Supercluster from 'supercluster'
import type { Coordinates, MapRegion } from '@/shared/services'
import { TILE_SIZE } from './regions'

/** A pin extends upward from its point. At a smaller radius it would cover the count of a cluster above it. */
const CLUSTER_RADIUS_POINTS = 56
/** At this level the cluster radius covers about 60 m, so a remaining cluster is one building. */
const MAX_ZOOM_LEVEL = 17
/** The fraction of the region's size, from its center, within which clusters are listed. */
const OVERSCAN_FRACTION = 0.7

/** The number of items in each category that has any. */
type CategoryCounts = Record<string, number>

/** `count` items at one marker, or a single `item`. */
export type Cluster<Item> = Coordinates &
  ({ item: Item } | { item?: undefined; id: number; count: number; categoryCounts: CategoryCounts })

function addCounts(left: CategoryCounts, right: CategoryCounts): CategoryCounts {
  const sums = { ...left }
  for (const [category, count] of Object.entries(right)) {
    sums[category] = (sums[category] ?? 0) + count
  }
  return sums
}

/** Groups nearby items, so that the marker count depends on the size of the map and not on the item count. */
export class ClusterIndex<Item extends Coordinates> {
  private readonly index: Supercluster<{ item: Item }, { categoryCounts: CategoryCounts }>

  constructor(items: Item[], getCategory: (item: Item) => string) {
    this.index = new Supercluster({
      radius: CLUSTER_RADIUS_POINTS,
      extent: TILE_SIZE,
      maxZoom: MAX_ZOOM_LEVEL,
      map: ({ item }) => ({ categoryCounts: { [getCategory(item)]: 1 } }),
      // Supercluster copies a cluster's properties shallowly, so `categoryCounts` must be replaced, not mutated.
      reduce(cluster, member) {
        cluster.categoryCounts = addCounts(cluster.categoryCounts, member.categoryCounts)
      },
    })
    this.index.load(
      items.map(item => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
        properties: { item },
      })),
    )
  }

  listClusters(region: MapRegion, zoomLevel: number): Cluster<Item>[] {
    const latMargin = region.latDelta * OVERSCAN_FRACTION
    const lngMargin = region.lngDelta * OVERSCAN_FRACTION
    const features = this.index.getClusters(
      [region.lng - lngMargin, region.lat - latMargin, region.lng + lngMargin, region.lat + latMargin],
      // Above `maxZoom`, items with equal coordinates would be returned separately and cover each other.
      Math.min(zoomLevel, MAX_ZOOM_LEVEL),
    )
    return features.map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates as [number, number]
      return 'cluster' in properties
        ? {
            lat,
            lng,
            id: properties.cluster_id,
            count: properties.point_count,
            categoryCounts: properties.categoryCounts,
          }
        : { lat: properties.item.lat, lng: properties.item.lng, item: properties.item }
    })
  }

  listItems(clusterId: number): Item[] {
    return this.index.getLeaves(clusterId, Infinity).map(feature => feature.properties.item)
  }

  /** Returns the zoom level at which the cluster splits, or null if it never does. */
  getExpansionZoomLevel(clusterId: number): number | null {
    const zoomLevel = this.index.getClusterExpansionZoom(clusterId)
    return zoomLevel > MAX_ZOOM_LEVEL ? null : zoomLevel
  }
}
