import { useEffect, useState } from 'react'
import { usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Size } from './stageLayout'

const MAX_SCALE = 4
const DOUBLE_TAP_SCALE = 2.5
/** A pinch that ends below this scale returns to the fitted size. */
const MIN_ZOOMED_SCALE = 1.1
const NO_ZOOM = { scale: 1, x: 0, y: 0 }
const ZOOM_CONFIG = { duration: 200 }

interface ZoomOptions {
  content: Size
  stage: Size
  /** Disabling resets the zoom. */
  isEnabled: boolean
  onZoomStart: () => void
}

/** Zooms `content`, which is centered in `stage`. Attach the gestures to views of the stage's size. */
export function useZoom({ content, stage, isEnabled, onZoomStart }: ZoomOptions) {
  const zoom = useSharedValue(NO_ZOOM)
  const [isZoomed, setIsZoomed] = useState(false)

  // A rotation changes stage.width, which invalidates the offsets.
  useEffect(
    () => () => {
      zoom.set(NO_ZOOM)
      setIsZoomed(false)
    },
    [zoom, isEnabled, stage.width],
  )

  function clampZoom(scale: number, x: number, y: number) {
    'worklet'
    const maxX = Math.max(0, (content.width * scale - stage.width) / 2)
    const maxY = Math.max(0, (content.height * scale - stage.height) / 2)
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
  }

  /** Returns the zoom at `scale` that keeps the content under the focal point in position. */
  function computeZoom(scale: number, focalX: number, focalY: number) {
    'worklet'
    const current = zoom.get()
    const ratio = scale / current.scale
    const originX = focalX - stage.width / 2
    const originY = focalY - stage.height / 2
    return clampZoom(scale, originX + (current.x - originX) * ratio, originY + (current.y - originY) * ratio)
  }

  const pinchGesture = usePinchGesture({
    enabled: isEnabled,
    onActivate: () => {
      'worklet'
      scheduleOnRN(onZoomStart)
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet'
      zoom.set(computeZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY))
    },
    onDeactivate: () => {
      'worklet'
      const staysZoomed = zoom.get().scale >= MIN_ZOOMED_SCALE
      if (!staysZoomed) {
        zoom.set(withTiming(NO_ZOOM, ZOOM_CONFIG))
      }
      scheduleOnRN(setIsZoomed, staysZoomed)
    },
  })

  const panGesture = usePanGesture({
    enabled: isEnabled && isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet'
      const { scale, x, y } = zoom.get()
      zoom.set(clampZoom(scale, x + changeX, y + changeY))
    },
  })

  const doubleTapGesture = useTapGesture({
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDelay: 200,
    maxDistance: 32,
    onActivate: ({ x, y }) => {
      'worklet'
      zoom.set(withTiming(isZoomed ? NO_ZOOM : computeZoom(DOUBLE_TAP_SCALE, x, y), ZOOM_CONFIG))
      scheduleOnRN(setIsZoomed, !isZoomed)
      scheduleOnRN(onZoomStart)
    },
  })

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return { isZoomed, pinchGesture, panGesture, doubleTapGesture, style }
}
