import { useMutation } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useDatabaseMutation, type Call } from '@/shared/database'
import { hasCoordinates } from '@/shared/lib'
import { requestFreshPosition, type PositionResult } from '@/shared/location'
import { useDeviceServices, type Position } from '@/shared/services'
import { attachPosition, isWithinCheckInWindow } from '../api/checkInPosition'

const REQUIRED_ACCURACY_M = 30
// A first position indoors can take this long, and nothing waits for it.
const TIMEOUT_MS = 60_000

/**
 * Attaches a position to a new `call`. The request outlives the screen, and is repeated when the user returns
 * from the system settings. The result is undefined if no request was necessary.
 */
export function useCheckInPosition(call: Call): PositionResult['status'] | 'locating' | undefined {
  const services = useDeviceServices()
  const { mutate: savePosition } = useDatabaseMutation((executor, position: Position) =>
    attachPosition(executor, call.id, position),
  )
  const request = useMutation({
    mutationFn: () =>
      requestFreshPosition(services, {
        requiredAccuracyM: REQUIRED_ACCURACY_M,
        timeoutMs: TIMEOUT_MS,
        onProgress: savePosition,
      }),
    onSuccess: ({ position }) => position && savePosition(position),
  })

  const requestMissingPosition = useEffectEvent(() => {
    if (!request.isPending && !hasCoordinates(call) && isWithinCheckInWindow(call, Date.now())) {
      request.mutate()
    }
  })
  useEffect(() => {
    requestMissingPosition()
    // Android's permission prompt moves the app to the background, so a request on every return would loop.
    return services.lifecycle.addForegroundListener(async isInForeground => {
      if (isInForeground && (await services.permissions.checkPermission('location')) === 'granted') {
        requestMissingPosition()
      }
    })
  }, [services])

  return request.isPending ? 'locating' : request.data?.status
}
