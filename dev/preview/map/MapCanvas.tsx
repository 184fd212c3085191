import { useLayoutEffect, useRef, type MouseEvent } from 'react'
import type { MapCircle, MapViewProps } from '@/shared/services'
import { getCenterOffset } from './attachGestures'
import { getCoordinatesAtOffset, getScreenDistance, getScreenPoint } from './camera'
import type { Viewport } from './CameraController'
import { drawCity } from './drawCity'

function drawCircle(context: CanvasRenderingContext2D, { camera, size }: Viewport, circle: MapCircle): void {
  const { x, y } = getScreenPoint(camera, size, circle)
  context.fillStyle = circle.fillColor
  context.strokeStyle = circle.strokeColor
  context.lineWidth = 2
  context.beginPath()
  context.arc(x, y, getScreenDistance(camera, circle.lat, circle.radiusM), 0, 2 * Math.PI)
  context.fill()
  context.stroke()
}

interface MapCanvasProps extends Pick<MapViewProps, 'colorScheme' | 'circles' | 'onPress'> {
  viewport: Viewport
}

export function MapCanvas({ viewport, colorScheme, circles, onPress }: MapCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null)

  useLayoutEffect(() => {
    const canvas = canvasRef.current!
    canvas.width = viewport.size.width * devicePixelRatio
    canvas.height = viewport.size.height * devicePixelRatio
    const context = canvas.getContext('2d')!
    context.scale(devicePixelRatio, devicePixelRatio)
    drawCity(context, viewport, colorScheme)
    circles?.forEach(circle => drawCircle(context, viewport, circle))
  }, [viewport, colorScheme, circles])

  function handleClick(event: MouseEvent) {
    onPress?.(getCoordinatesAtOffset(viewport.camera, getCenterOffset(event.currentTarget, event)))
  }

  return <canvas ref={canvasRef} className='native-view' onClick={handleClick} />
}
