import type { RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentPosition } from '@/shared/location'
import { getCircleRegion, usePositionRequest } from '@/shared/map'
import type { MapHandle, Position } from '@/shared/services'

const VISIBLE_RADIUS_M = 600

/** Watches the user's position. Only `showMyLocation` prompts for the permission. */
export function useMyLocation(mapRef: RefObject<MapHandle | null>) {
  const { t } = useTranslation('map')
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

  const showMyLocation = () => (position ? centerMap(position) : requestPosition())
  return { position, failureSheet, showMyLocation }
}
