import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { CLASS_TONES, type TaggedDoctor } from '@/entities/doctor'
import { DOCTOR_CLASSES } from '@/shared/database'
import { joinDetails, sortByName } from '@/shared/lib'
import { ClusterIndex, ClusterMarker, getZoomLevel, PinMarker, zoomRegion } from '@/shared/map'
import type { Coordinates, MapMarker, MapRegion } from '@/shared/services'

/** Zooming past the level at which a cluster splits separates its parts clearly. */
const EXTRA_ZOOM_LEVELS = 1.2

interface DoctorMarkerOptions {
  doctors: TaggedDoctor[]
  region: MapRegion
  mapWidth: number
  onZoom: (region: MapRegion) => void
  onSelectDoctor: (doctor: TaggedDoctor) => void
  /** Receives the doctors of a cluster that no zoom level splits. */
  onSelectGroup: (doctors: TaggedDoctor[]) => void
}

/** Returns the markers of the doctors and clusters in and around `region`. */
export function useDoctorMarkers(options: DoctorMarkerOptions): MapMarker[] {
  const { doctors, region, mapWidth, onZoom, onSelectDoctor, onSelectGroup } = options
  const { t } = useTranslation(['map', 'doctors'])
  const index = useMemo(() => new ClusterIndex(doctors, doctor => doctor.class), [doctors])
  const zoomLevel = getZoomLevel(region, mapWidth)

  function expandCluster(clusterId: number, center: Coordinates) {
    const expansionLevel = index.getExpansionZoomLevel(clusterId)
    if (expansionLevel === null) {
      onSelectGroup(sortByName(index.listItems(clusterId)))
    } else {
      onZoom(zoomRegion(region, center, expansionLevel - zoomLevel + EXTRA_ZOOM_LEVELS))
    }
  }

  return index.listClusters(region, zoomLevel).map((cluster): MapMarker => {
    const { lat, lng } = cluster
    if (cluster.item) {
      const doctor = cluster.item
      return {
        id: `doctor-${doctor.id}-${doctor.class}`,
        lat,
        lng,
        anchor: 'bottom',
        accessibilityLabel: joinDetails(doctor.name, t('doctors:classLabel', { doctorClass: doctor.class })),
        content: <PinMarker letter={doctor.class} tone={CLASS_TONES[doctor.class]} />,
        onPress: () => onSelectDoctor(doctor),
      }
    }
    const segments = DOCTOR_CLASSES.map(doctorClass => ({
      tone: CLASS_TONES[doctorClass],
      count: cluster.categoryCounts[doctorClass] ?? 0,
    }))
    return {
      id: `cluster-${cluster.id}-${segments.map(segment => segment.count).join('-')}`,
      lat,
      lng,
      anchor: 'center',
      accessibilityLabel: t('explore.cluster', { count: cluster.count }),
      content: <ClusterMarker segments={segments} />,
      onPress: () => expandCluster(cluster.id, cluster),
    }
  })
}
