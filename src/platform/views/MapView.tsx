import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps'
import type { Coordinates, MapMarker, MapRegion, MapViewProps } from '@/shared/services'
import { mapStyles } from './mapStyles'

const MARKER_RENDER_DURATION_MS = 500
const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } }

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng })

const toCoordinates = ({ latitude, longitude }: LatLng): Coordinates => ({ lat: latitude, lng: longitude })

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta }
}

function toMapRegion(region: Region): MapRegion {
  return { ...toCoordinates(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta }
}

/** While `tracksViewChanges` is set, the map rasterizes the content continuously. */
function RasterizedMarker({ marker }: { marker: MapMarker }) {
  const [isRendered, setIsRendered] = useState(false)

  useEffect(() => {
    const timeout = setTimeout(() => setIsRendered(true), MARKER_RENDER_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [])

  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={MARKER_ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!isRendered}
      onPress={() => marker.onPress?.()}
    >
      {marker.content}
    </Marker>
  )
}

export function MapView(props: MapViewProps) {
  const { ref, initialRegion, colorScheme, markers, circles, onRegionChange, onPress } = props
  const mapRef = useRef<NativeMapView>(null)
  // The native map ignores camera commands until it is ready.
  const pendingRegion = useRef<MapRegion>(undefined)
  const [isReady, setIsReady] = useState(false)

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (isReady) {
        mapRef.current?.animateToRegion(toNativeRegion(region))
      } else {
        pendingRegion.current = region
      }
    },
  }))

  function handleMapReady() {
    // Android repeats this event when the screen is attached again.
    if (isReady) {
      return
    }
    setIsReady(true)
    if (pendingRegion.current) {
      mapRef.current?.animateToRegion(toNativeRegion(pendingRegion.current))
    }
    onRegionChange?.(pendingRegion.current ?? initialRegion)
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={toNativeRegion(initialRegion)}
      userInterfaceStyle='light'
      customMapStyle={mapStyles[colorScheme]}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region => onRegionChange?.(toMapRegion(region))}
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(toCoordinates(nativeEvent.coordinate))
        }
      }}
    >
      {circles?.map(circle => (
        <Circle
          key={circle.id}
          center={toLatLng(circle)}
          radius={circle.radiusM}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
          fillColor={circle.fillColor}
        />
      ))}
      {isReady && markers.map(marker => <RasterizedMarker key={marker.id} marker={marker} />)}
    </NativeMapView>
  )
}
