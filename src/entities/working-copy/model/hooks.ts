import { useQuery, useQueryClient } from '@tanstack/react-query'
import type { AxiosRequestConfig } from 'axios'
import { useApi, type ApiSchemas } from '@/shared/api'
import { useIsOnline } from '@/shared/services'
import type { WorkingCopy, WorkingCopySummary } from './workingCopy'

const POLL_INTERVAL_MS = 1500
const ROOT_KEY = ['workingCopies']
const LIST_KEY = [...ROOT_KEY, 'list']

const getItemKey = (collateralId: string) => [...ROOT_KEY, collateralId]
const isProcessing = (item?: WorkingCopySummary) => item?.processingState === 'processing'

/** Polls while the server processes an upload, and reloads when the connection returns. */
export function useWorkingCopies() {
  const { http } = useApi()
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: async () => (await http.get<ApiSchemas['CollateralListResponse']>('/collateral')).data.items,
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => (state.data?.some(isProcessing) ? POLL_INTERVAL_MS : false),
  })
}

export function useWorkingCopy(collateralId: string) {
  const { http } = useApi()
  return useQuery({
    queryKey: getItemKey(collateralId),
    queryFn: async () => (await http.get<WorkingCopy>(`/collateral/${collateralId}`)).data,
    enabled: useIsOnline(),
    refetchInterval: ({ state }) => (isProcessing(state.data) ? POLL_INTERVAL_MS : false),
  })
}

/** Returns a function that sends a request and caches the working copy in its response. */
export function useWorkingCopyRequest(): (request: AxiosRequestConfig) => Promise<WorkingCopy> {
  const { http } = useApi()
  const queryClient = useQueryClient()
  return async request => {
    try {
      const { data: item } = await http.request<WorkingCopy>(request)
      queryClient.setQueryData(getItemKey(item.id), item)
      queryClient.setQueryData<WorkingCopySummary[]>(
        LIST_KEY,
        items => items && [item, ...items.filter(({ id }) => id !== item.id)],
      )
      return item
    } finally {
      // A failed request may have been applied, or refused because of another admin's change.
      void queryClient.invalidateQueries({ queryKey: ROOT_KEY })
    }
  }
}

/** The server deletes an item that was never published together with its draft. */
export function useDiscardDraft(item: WorkingCopy): () => Promise<void> {
  const { http } = useApi()
  const queryClient = useQueryClient()
  return async () => {
    await http.delete(`/collateral/${item.id}/draft`)
    if (item.version > 0) {
      await queryClient.invalidateQueries({ queryKey: getItemKey(item.id) })
    }
    await queryClient.invalidateQueries({ queryKey: LIST_KEY })
  }
}
