import { useEffect, useRef, useState } from 'react'
import { useDatabaseMutation } from '@/shared/database'
import { requestFreshPosition, type LocationFailure } from '@/shared/location'
import { useDeviceServices, type Position } from '@/shared/services'
import { saveLocationTag, type TaggableTable } from '../api/saveLocationTag'

export const REQUIRED_ACCURACY_M = 100

export type TaggingState =
  | { status: 'locating'; accuracyM?: number }
  | { status: 'coarse'; accuracyM: number }
  | { status: 'unavailable'; reason: LocationFailure }
  | { status: 'failed'; error: unknown }

export function useLocationTagging(
  table: TaggableTable,
  recordId: string,
  onTagged: (position: Position) => void,
) {
  const services = useDeviceServices()
  const [state, setState] = useState<TaggingState>({ status: 'locating' })
  const abortController = useRef<AbortController>(null)
  const { mutateAsync: saveTag } = useDatabaseMutation(
    (executor, position: Position) => saveLocationTag(executor, table, recordId, position),
    // The sheet displays the error.
    { onError: () => {} },
  )

  const cancelTagging = () => abortController.current?.abort()
  useEffect(() => cancelTagging, [])

  async function tagLocation(signal: AbortSignal) {
    const { status, position } = await requestFreshPosition(services, {
      requiredAccuracyM: REQUIRED_ACCURACY_M,
      signal,
      onProgress: ({ accuracyM }) => setState({ status: 'locating', accuracyM }),
    })
    if (signal.aborted) {
      return
    }
    if (position === null) {
      setState({ status: 'unavailable', reason: status })
    } else if (status === 'coarse') {
      setState({ status, accuracyM: position.accuracyM })
    } else {
      await saveTag(position)
      onTagged(position)
    }
  }

  function startTagging() {
    cancelTagging()
    abortController.current = new AbortController()
    setState({ status: 'locating' })
    tagLocation(abortController.current.signal).catch(error => setState({ status: 'failed', error }))
  }

  return { state, startTagging, cancelTagging }
}
