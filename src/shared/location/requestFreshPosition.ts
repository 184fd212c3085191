import type { DeviceServices, LocationErrorCode, Position } from '@/shared/services'

const MAX_POSITION_AGE_MS = 60_000
export const POSITION_TIMEOUT_MS = 15_000

export type LocationFailure = 'denied' | 'disabled' | 'timeout'

/** `coarse` holds the most accurate fresh position when none met `requiredAccuracyM`. */
export type PositionResult =
  { status: 'accurate' | 'coarse'; position: Position } | { status: LocationFailure; position: null }

interface PositionRequest {
  requiredAccuracyM: number
  /** Starts after the permission prompt. */
  timeoutMs?: number
  /** Ends the request early, with the same result as the timeout. */
  signal?: AbortSignal
  /** Receives each coarse position that improves on the previous one. */
  onProgress?: (position: Position) => void
}

export function isFreshPosition(position: Position): boolean {
  return Date.now() - position.timestamp <= MAX_POSITION_AGE_MS
}

export function toLocationFailure(code: LocationErrorCode): LocationFailure {
  return code === 'permission_denied' ? 'denied' : 'disabled'
}

/** Requests the location permission, then resolves with the first fresh position within `requiredAccuracyM`. */
export async function requestFreshPosition(
  { location, permissions }: Pick<DeviceServices, 'location' | 'permissions'>,
  { requiredAccuracyM, timeoutMs = POSITION_TIMEOUT_MS, signal, onProgress }: PositionRequest,
): Promise<PositionResult> {
  if ((await permissions.requestPermission('location')) !== 'granted') {
    return { status: 'denied', position: null }
  }
  let bestResult: PositionResult = { status: 'timeout', position: null }
  if (signal?.aborted) {
    return bestResult
  }

  let resolveResult!: (result: PositionResult) => void
  const result = new Promise<PositionResult>(resolve => (resolveResult = resolve))
  const resolveBestResult = () => resolveResult(bestResult)

  function handlePosition(position: Position) {
    if (!isFreshPosition(position)) {
      return
    }
    if (position.accuracyM <= requiredAccuracyM) {
      resolveResult({ status: 'accurate', position })
    } else if (position.accuracyM < (bestResult.position?.accuracyM ?? Infinity)) {
      bestResult = { status: 'coarse', position }
      onProgress?.(position)
    }
  }

  const stopWatch = location.watchPosition({
    accuracy: 'high',
    onPosition: handlePosition,
    onError: code => resolveResult({ status: toLocationFailure(code), position: null }),
  })
  const timeout = setTimeout(resolveBestResult, timeoutMs)
  signal?.addEventListener('abort', resolveBestResult)
  return result.finally(() => {
    stopWatch()
    clearTimeout(timeout)
    signal?.removeEventListener('abort', resolveBestResult)
  })
}
