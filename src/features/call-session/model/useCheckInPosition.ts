import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useDatabaseMutation, type Call } from '@/shared/database'
import { hasCoordinates } from '@/shared/lib'
import { requestFreshPosition, type PositionResult } from '@/shared/location'
import { useDeviceServices, type Position } from '@/shared/services'
import { attachPosition, isWithinCheckInWindow } from '../api/checkInPosition'

const REQUIRED_ACCURACY_M = 30
// A first position indoors can take this long, and nothing waits for it.
const TIMEOUT_MS = 60_000

type RequestStatus = PositionResult['status'] | 'locating' | 'saved' | 'skipped'

/**
 * Attaches a position to a new `call`, and retries when the user returns from the system settings.
 * All callers share one request, which ends when the last of them unmounts.
 */
export function useCheckInPosition(call: Call): RequestStatus | undefined {
  const services = useDeviceServices()
  const savePosition = useDatabaseMutation((executor, position: Position) =>
    attachPosition(executor, call.id, position),
  )

  async function requestMissingPosition(signal: AbortSignal): Promise<RequestStatus> {
    if (hasCoordinates(call) || !isWithinCheckInWindow(call, Date.now())) {
      return 'skipped'
    }
    const { status, position } = await requestFreshPosition(services, {
      requiredAccuracyM: REQUIRED_ACCURACY_M,
      timeoutMs: TIMEOUT_MS,
      signal,
      onProgress: savePosition.mutate,
    })
    if (!position || !isWithinCheckInWindow(call, position.timestamp)) {
      return status
    }
    await savePosition.mutateAsync(position)
    return 'saved'
  }

  const {
    data: status,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['checkInPosition', call.id],
    queryFn: ({ signal }) => requestMissingPosition(signal),
    staleTime: Infinity,
  })

  useEffect(
    () =>
      services.lifecycle.addForegroundListener(async isInForeground => {
        // Android's permission prompt moves the app to the background, so a request on every return would loop.
        if (isInForeground && (await services.permissions.checkPermission('location')) === 'granted') {
          await refetch({ cancelRefetch: false })
        }
      }),
    [services, refetch],
  )

  return isFetching ? 'locating' : status
}
