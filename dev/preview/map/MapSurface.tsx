import type { MouseEvent } from 'react'
import type { MapViewProps } from '@/shared/services'
import { getCenterOffset } from './attachGestures'
import { getCoordinatesAtOffset, getScreenDistance, getScreenPoint } from './camera'
import type { Viewport } from './CameraController'
import { City } from './City'

interface MapSurfaceProps extends Pick<MapViewProps, 'colorScheme' | 'circles' | 'onPress'> {
  viewport: Viewport
}

/** The browser rasterizes an SVG off the main thread, as a phone does its map. A canvas would block it. */
export function MapSurface({ viewport, colorScheme, circles, onPress }: MapSurfaceProps) {
  const { camera, size } = viewport

  function handleClick(event: MouseEvent) {
    onPress?.(getCoordinatesAtOffset(camera, getCenterOffset(event.currentTarget, event)))
  }

  return (
    <svg className='native-view map-surface' aria-hidden onClick={handleClick}>
      <City viewport={viewport} colorScheme={colorScheme} />
      {circles?.map(circle => {
        const { x, y } = getScreenPoint(camera, size, circle)
        return (
          <circle
            key={circle.id}
            cx={x}
            cy={y}
            r={getScreenDistance(camera, circle.lat, circle.radiusM)}
            fill={circle.fillColor}
            stroke={circle.strokeColor}
            strokeWidth={2}
          />
        )
      })}
    </svg>
  )
}
