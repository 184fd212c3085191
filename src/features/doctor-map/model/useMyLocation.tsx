import type { RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'
import { useCurrentPosition } from '@/shared/location'
import { DotMarker, getCircleRegion, usePositionRequest } from '@/shared/map'
import type { MapCircle, MapHandle, MapMarker, Position } from '@/shared/services'

const VISIBLE_RADIUS_M = 600
const ACCURACY_ALPHA = '22'

/** Supplies the user's marker and accuracy circle. Only `showMyLocation` prompts for the permission. */
export function useMyLocation(mapRef: RefObject<MapHandle | null>) {
  const { t } = useTranslation('map')
  const accuracyColor = useTheme().colors.info + ACCURACY_ALPHA
  const { position, restartWatch } = useCurrentPosition({ canPrompt: false })

  function centerMap({ lat, lng, accuracyM }: Position) {
    mapRef.current?.animateToRegion(
      getCircleRegion({ lat, lng, radiusM: Math.max(VISIBLE_RADIUS_M, accuracyM) }),
    )
  }

  const { requestPosition, failureSheet } = usePositionRequest({
    requiredAccuracyM: Infinity,
    purpose: t('explore.locationPurpose'),
    onPosition(freshPosition) {
      centerMap(freshPosition)
      restartWatch()
    },
  })

  const markers: MapMarker[] = []
  const circles: MapCircle[] = []
  if (position) {
    const { lat, lng, accuracyM } = position
    markers.push({
      id: 'position',
      lat,
      lng,
      anchor: 'center',
      accessibilityLabel: t('explore.position'),
      content: <DotMarker tone='info' />,
    })
    circles.push({
      id: 'accuracy',
      lat,
      lng,
      radiusM: accuracyM,
      strokeColor: accuracyColor,
      fillColor: accuracyColor,
    })
  }
  const showMyLocation = () => (position ? centerMap(position) : requestPosition())
  return { markers, circles, failureSheet, showMyLocation }
}
