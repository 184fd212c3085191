import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CLASS_TONES } from '@/entities/doctor'
import { DoctorMap, MapUnavailableState } from '@/features/doctor-map'
import type { GeofenceEditor } from '@/features/geofence-form'
import { DotMarker, getBoundingRegion, getCircleRegion, PinMarker } from '@/shared/map'
import type { MapMarker } from '@/shared/services'

export function GeofenceMap({ editor }: { editor: GeofenceEditor }) {
  const { t } = useTranslation('geofences')
  const { circle, doctors, input } = editor
  const centerDoctor = input.centerKind === 'doctor' ? input.doctor : null
  const centerDoctorId = centerDoctor?.id
  const otherDoctors = useMemo(
    () => doctors.filter(({ id }) => id !== centerDoctorId),
    [doctors, centerDoctorId],
  )
  const [initialRegion] = useState(() => (circle ? getCircleRegion(circle) : getBoundingRegion(doctors)))

  const centerAppearance: Pick<MapMarker, 'id' | 'anchor' | 'content'> = centerDoctor
    ? {
        id: `center-${centerDoctor.class}`,
        anchor: 'bottom',
        content: <PinMarker letter={centerDoctor.class} tone={CLASS_TONES[centerDoctor.class]} isLarge />,
      }
    : { id: 'center', anchor: 'center', content: <DotMarker tone='primary' /> }

  return (
    <DoctorMap
      mapRef={editor.mapRef}
      initialRegion={initialRegion}
      doctors={otherDoctors}
      foregroundMarkers={
        circle ? [{ ...circle, ...centerAppearance, accessibilityLabel: t('form.center') }] : []
      }
      area={circle}
      onSelectDoctor={editor.selectDoctor}
      // An accidental tap must not replace a selected doctor.
      onPress={centerDoctor ? undefined : editor.selectPoint}
      fallback={<MapUnavailableState message={t('form.mapUnavailable')} isCompact />}
    />
  )
}
