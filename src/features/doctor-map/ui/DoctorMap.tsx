import { useState, type ReactNode, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { styled, useTheme } from 'styled-components/native'
import type { TaggedDoctor } from '@/entities/doctor'
import type { Circle } from '@/shared/map'
import {
  useConnectionType,
  useDeviceServices,
  type MapHandle,
  type MapMarker,
  type MapViewProps,
  type Position,
} from '@/shared/services'
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '@/shared/theme'
import { Banner, Column, useSheet } from '@/shared/ui'
import { useDoctorMarkers } from '../model/useDoctorMarkers'
import { usePositionOverlay } from '../model/usePositionOverlay'
import { DoctorGroupSheet } from './DoctorGroupSheet'

const AREA_FILL_ALPHA = '26'

const TopOverlay = styled(Column)`
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  max-width: 560px;
`

interface DoctorMapProps extends Pick<MapViewProps, 'initialRegion' | 'onPress'> {
  mapRef: RefObject<MapHandle | null>
  /** Must keep its identity between renders, because each new array is clustered again. */
  doctors: TaggedDoctor[]
  /** The user's position, displayed below the doctors. */
  position?: Position | null
  /** A radius to highlight. */
  area?: Circle | null
  /** Unclustered markers above the doctors. */
  foregroundMarkers?: MapMarker[]
  onSelectDoctor: (doctor: TaggedDoctor) => void
  /** Displayed in a build without a Google Maps key. */
  fallback?: ReactNode
  /** Controls and notices over the top edge of the map. */
  children?: ReactNode
}

export function DoctorMap(props: DoctorMapProps) {
  const {
    mapRef,
    doctors,
    onSelectDoctor,
    fallback,
    children,
    position = null,
    area,
    foregroundMarkers = [],
    ...viewProps
  } = props
  const { t } = useTranslation('map')
  const { MapView } = useDeviceServices().views
  const { colors, colorScheme } = useTheme()
  const isOffline = useConnectionType() === 'none'
  const [mapWidth, setMapWidth] = useState(useSafeAreaFrame().width)
  const [region, setRegion] = useState(props.initialRegion)
  const [group, setGroup] = useState<TaggedDoctor[]>([])
  const groupSheet = useSheet()
  const positionOverlay = usePositionOverlay(position)
  const doctorMarkers = useDoctorMarkers({
    doctors,
    region,
    mapWidth,
    onSelectDoctor,
    onZoom: zoomedRegion => mapRef.current?.animateToRegion(zoomedRegion),
    onSelectGroup(groupDoctors) {
      setGroup(groupDoctors)
      groupSheet.open()
    },
  })

  if (!MapView) {
    return fallback
  }
  const areaCircles = area
    ? [{ ...area, id: 'area', strokeColor: colors.primary, fillColor: colors.primary + AREA_FILL_ALPHA }]
    : []
  return (
    // A hidden screen reports a width of 0.
    <Column flex={1} onLayout={event => setMapWidth(event.nativeEvent.layout.width || mapWidth)}>
      <MapView
        {...viewProps}
        ref={mapRef}
        colorScheme={colorScheme}
        circles={[...areaCircles, ...positionOverlay.circles]}
        markers={[positionOverlay.markers, doctorMarkers, foregroundMarkers].flatMap((layer, zIndex) =>
          layer.map(marker => ({ ...marker, id: `${marker.id}-${colorScheme}`, zIndex })),
        )}
        onRegionChange={setRegion}
      />
      <TopOverlay padding='lg' gap='md' pointerEvents='box-none'>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {children}
          {isOffline && <Banner icon='wifi-off' tone='neutral' title={t('offline')} />}
        </MaxFontScaleContext>
      </TopOverlay>
      <DoctorGroupSheet {...groupSheet.props} doctors={group} onSelect={onSelectDoctor} />
    </Column>
  )
}
