import { useEffect, useState } from 'react'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'

const IDLE_TIMEOUT_MS = 4000
const FADE_CONFIG = { duration: 220 }

export interface ControlsVisibility {
  isVisible: boolean
  /** Animates between 0 (faded) and 1 (visible). */
  progress: SharedValue<number>
  /** Shows the controls and restarts the idle timeout. */
  showControls: () => void
  /** Shows the controls without an idle timeout. */
  pinControls: () => void
  hideControls: () => void
  toggleControls: () => void
}

/** The controls fade after an idle timeout, but not while `isRequired`. */
export function useControlsVisibility(isRequired: boolean): ControlsVisibility {
  // Each new object restarts the timeout.
  const [request, setRequest] = useState<{ isPinned: boolean } | null>({ isPinned: false })
  const isVisible = isRequired || request !== null
  const progress = useSharedValue(1)

  useEffect(() => {
    if (request && !request.isPinned && !isRequired) {
      const timeout = setTimeout(() => setRequest(null), IDLE_TIMEOUT_MS)
      return () => clearTimeout(timeout)
    }
  }, [request, isRequired])

  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, FADE_CONFIG)), [progress, isVisible])

  return {
    isVisible,
    progress,
    showControls: () => setRequest(current => ({ isPinned: current?.isPinned ?? false })),
    pinControls: () => setRequest({ isPinned: true }),
    hideControls: () => setRequest(null),
    toggleControls: () => setRequest(current => (current ? null : { isPinned: false })),
  }
}
