import { useQuery } from '@tanstack/react-query'
import { useApi, type ApiSchemas } from '@/shared/api'
import { useIsOnline } from '@/shared/services'

const POLL_INTERVAL_MS = 60_000

export type UnforwardedEvents = ApiSchemas['UnforwardedEventsResponse']
export type UnforwardedEvent = UnforwardedEvents['items'][number]

/** For an admin only. */
export function useUnforwardedEvents() {
  const { http } = useApi()
  return useQuery({
    queryKey: ['unforwardedEvents'],
    queryFn: async () => (await http.get<UnforwardedEvents>('/adverse-events/unforwarded')).data,
    enabled: useIsOnline(),
    refetchInterval: POLL_INTERVAL_MS,
  })
}
