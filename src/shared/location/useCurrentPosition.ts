import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState, useSyncExternalStore } from 'react'
import { useDeviceServices, type LocationService, type Position, type Unsubscribe } from '@/shared/services'
import {
  isFreshPosition,
  POSITION_TIMEOUT_MS,
  toLocationFailure,
  type LocationFailure,
} from './requestFreshPosition'

type PositionState =
  { status: 'available'; position: Position } | { status: 'locating' | LocationFailure; position: null }

export type CurrentPosition = PositionState & { restartWatch: () => void }

const LOCATING_STATE: PositionState = { status: 'locating', position: null }

function watchFreshPositions(
  location: LocationService,
  onChange: (state: PositionState) => void,
): Unsubscribe {
  const timeout = setTimeout(() => onChange({ status: 'timeout', position: null }), POSITION_TIMEOUT_MS)
  function reportState(state: PositionState) {
    clearTimeout(timeout)
    onChange(state)
  }
  const stopWatch = location.watchPosition({
    accuracy: 'balanced',
    onPosition: position => isFreshPosition(position) && reportState({ status: 'available', position }),
    onError: code => reportState({ status: toLocationFailure(code), position: null }),
  })
  return () => {
    clearTimeout(timeout)
    stopWatch()
  }
}

/**
 * Watches the position while `isEnabled`, the screen is focused and the app is in the foreground.
 * Without `canPrompt`, a permission that was never requested is reported as `denied`.
 */
export function useCurrentPosition({ canPrompt = true, isEnabled = true } = {}): CurrentPosition {
  const { location, permissions, lifecycle } = useDeviceServices()
  const isFocused = useIsFocused()
  const isInForeground = useSyncExternalStore(lifecycle.addForegroundListener, lifecycle.isInForeground)
  const isWatching = isEnabled && isFocused && isInForeground
  const [state, setState] = useState<PositionState>(LOCATING_STATE)
  const [restartCount, setRestartCount] = useState(0)
  // Android's prompt moves the app to the background, so prompting on each return would loop.
  const hasPrompted = useRef(false)

  useEffect(() => {
    if (!isWatching) {
      return
    }
    let isCanceled = false
    let stopWatch: Unsubscribe | undefined
    const shouldPrompt = canPrompt && !hasPrompted.current
    hasPrompted.current ||= shouldPrompt
    setState(current => (current.position && isFreshPosition(current.position) ? current : LOCATING_STATE))
    const permission = shouldPrompt
      ? permissions.requestPermission('location')
      : permissions.checkPermission('location')
    void permission.then(status => {
      if (isCanceled) {
        return
      }
      if (status === 'granted') {
        stopWatch = watchFreshPositions(location, setState)
      } else {
        setState({ status: 'denied', position: null })
      }
    })
    return () => {
      isCanceled = true
      stopWatch?.()
    }
  }, [isWatching, canPrompt, restartCount, location, permissions])

  return { ...state, restartWatch: () => setRestartCount(count => count + 1) }
}
