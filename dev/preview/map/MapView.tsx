import './map.css'
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { useStore } from 'zustand'
import type { MapMarker, MapRegion, MapViewProps } from '@/shared/services'
import { Glyph } from '../shell/Glyph'
import { attachGestures } from './attachGestures'
import { getScreenPoint, zoomCamera } from './camera'
import { CameraController, type Viewport } from './CameraController'
import { MapSurface } from './MapSurface'

const MARKER_OVERSCAN_PIXELS = 48

function Marker({ marker, viewport: { camera, size } }: { marker: MapMarker; viewport: Viewport }) {
  const { x, y } = getScreenPoint(camera, size, marker)
  if (Math.min(x, y, size.width - x, size.height - y) < -MARKER_OVERSCAN_PIXELS) {
    return null
  }
  const elementProps = {
    className: `map-marker map-marker-${marker.anchor}`,
    // Unlike `left` and `top`, a transform needs no layout in each frame.
    style: { transform: `translate(${x}px, ${y}px)` },
    'aria-label': marker.accessibilityLabel,
    children: marker.content,
  }
  const { onPress } = marker
  return onPress ? (
    <button {...elementProps} onClick={() => onPress()} />
  ) : (
    <div {...elementProps} role='img' />
  )
}

export function MapView(props: MapViewProps) {
  const { ref, initialRegion, colorScheme, markers, circles, onRegionChange, onPress } = props
  const containerRef = useRef<HTMLDivElement>(null)
  const [controller] = useState(() => new CameraController(initialRegion))
  const { viewport, idleRegion } = useStore(controller.store)
  const reportRegion = useEffectEvent((region: MapRegion) => onRegionChange?.(region))

  useImperativeHandle(ref, () => ({ animateToRegion: region => controller.animateToRegion(region) }), [
    controller,
  ])

  useEffect(() => {
    const container = containerRef.current!
    const abortController = new AbortController()
    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = container
      // A hidden screen has no size.
      if (width > 0 && height > 0) {
        controller.setSize({ width, height })
      }
    })
    observer.observe(container)
    attachGestures(container, controller, abortController.signal)
    return () => {
      observer.disconnect()
      abortController.abort()
    }
  }, [controller])

  useEffect(() => {
    if (idleRegion) {
      reportRegion(idleRegion)
    }
  }, [idleRegion])

  const animateZoom = (factor: number) => controller.animateCamera(camera => zoomCamera(camera, factor))

  return (
    <div ref={containerRef} className='native-view map' role='group' aria-label='Street map'>
      {viewport && (
        <MapSurface viewport={viewport} colorScheme={colorScheme} circles={circles} onPress={onPress} />
      )}
      {viewport && markers.map(marker => <Marker key={marker.id} marker={marker} viewport={viewport} />)}
      <div className='map-zoom'>
        <button aria-label='Zoom in' onClick={() => animateZoom(2)}>
          <Glyph name='plus' />
        </button>
        <button aria-label='Zoom out' onClick={() => animateZoom(0.5)}>
          <Glyph name='minus' />
        </button>
      </div>
    </div>
  )
}
