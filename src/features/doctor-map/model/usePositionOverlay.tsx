import { useTranslation } from 'react-i18next'
import { useTheme } from 'styled-components/native'
import { DotMarker } from '@/shared/map'
import type { MapCircle, MapMarker, Position } from '@/shared/services'

const ACCURACY_ALPHA = '22'

/** Returns the user's marker and accuracy circle, or empty lists without a `position`. */
export function usePositionOverlay(position: Position | null): {
  markers: MapMarker[]
  circles: MapCircle[]
} {
  const { t } = useTranslation('map')
  const color = useTheme().colors.info + ACCURACY_ALPHA
  if (!position) {
    return { markers: [], circles: [] }
  }
  const { lat, lng, accuracyM } = position
  return {
    markers: [
      {
        id: 'position',
        lat,
        lng,
        anchor: 'center',
        accessibilityLabel: t('explore.position'),
        content: <DotMarker tone='info' />,
      },
    ],
    circles: [{ id: 'accuracy', lat, lng, radiusM: accuracyM, strokeColor: color, fillColor: color }],
  }
}
