import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import type { EdgeInsets, Metrics } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { sizes } from '@/shared/theme'
import { deviceStore } from './deviceStore'

interface ScreenProfile {
  width: number
  height: number
  insets: EdgeInsets
}

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 }
const TABLET_INSETS: EdgeInsets = { ...NO_INSETS, top: 28, bottom: 20 }

const SCREEN_PROFILES = {
  phone: {
    natural: { width: 390, height: 844, insets: { ...NO_INSETS, top: 50, bottom: 28 } },
    rotated: { width: 844, height: 390, insets: { top: 0, right: 50, bottom: 20, left: 50 } },
  },
  tablet: {
    natural: { width: 1180, height: 820, insets: TABLET_INSETS },
    rotated: { width: 768, height: 1024, insets: TABLET_INSETS },
  },
} satisfies Record<string, Record<string, ScreenProfile>>

const isTouchScreen = matchMedia('(pointer: coarse)').matches

/** A smaller window, like a touch screen of any size, has no frame and no panel. */
const MINIMUM_FRAMED_WINDOW = { width: 860, height: 540 }

/** The window area that the panel, the bezel and the margins occupy. */
const RESERVED_AREA = { width: 404, height: 56 }

/** The screen shrinks to fit the window. A CSS scale would distort the coordinates of gestures. */
export function useScreenMetrics(): Metrics & { isFramed: boolean } {
  const { width, height } = useWindowDimensions()
  const profile = useStore(
    deviceStore,
    state => SCREEN_PROFILES[state.formFactor][state.isRotated ? 'rotated' : 'natural'],
  )

  return useMemo(() => {
    if (isTouchScreen || width < MINIMUM_FRAMED_WINDOW.width || height < MINIMUM_FRAMED_WINDOW.height) {
      return { isFramed: false, insets: NO_INSETS, frame: { x: 0, y: 0, width, height } }
    }
    const frame = {
      x: 0,
      y: 0,
      width: Math.min(profile.width, Math.max(width - RESERVED_AREA.width, sizes.tabletBreakpoint)),
      height: Math.min(profile.height, height - RESERVED_AREA.height),
    }
    return { isFramed: true, insets: profile.insets, frame }
  }, [profile, width, height])
}
