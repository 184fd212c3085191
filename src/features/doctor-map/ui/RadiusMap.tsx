import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTaggedDoctors } from '@/entities/doctor'
import { getCircleRegion, MapSkeleton } from '@/shared/map'
import { useAppNavigation } from '@/shared/navigation'
import type { MapHandle, Position } from '@/shared/services'
import { QueryView } from '@/shared/ui'
import { DoctorMap } from './DoctorMap'

/** Displays the tagged doctors and a circle of `radiusM` around `position`. Only a new radius moves the camera. */
export function RadiusMap({ position, radiusM }: { position: Position; radiusM: number }) {
  const navigation = useAppNavigation()
  const query = useTaggedDoctors()
  const mapRef = useRef<MapHandle>(null)
  const area = { lat: position.lat, lng: position.lng, radiusM }
  const [initialRegion] = useState(() => getCircleRegion(area))
  const fitMapToArea = useEffectEvent(() => mapRef.current?.animateToRegion(getCircleRegion(area)))

  useEffect(() => {
    fitMapToArea()
  }, [radiusM])

  return (
    <QueryView query={query} skeleton={<MapSkeleton />}>
      {doctors => (
        <DoctorMap
          mapRef={mapRef}
          initialRegion={initialRegion}
          doctors={doctors}
          position={position}
          area={area}
          onSelectDoctor={doctor => navigation.navigate('DoctorDetail', { doctorId: doctor.id })}
        />
      )}
    </QueryView>
  )
}
