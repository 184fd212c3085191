import { useQuery } from '@tanstack/react-query'
import { create } from 'zustand'
import { useSession } from '@/entities/session'
import type { WorkingCopy } from '@/entities/working-copy'
import { useDeviceServices } from '@/shared/services'
import { downloadDraft } from '../api/downloadDraft'

/** One draft downloads at a time, and several screens can display its progress. */
const useProgressStore = create(() => ({ fraction: 0 }))

export interface DraftFiles {
  /** True for a form, which has no files, and once `directory` is set. */
  isReady: boolean
  directory?: string
  fraction: number
  error: unknown
  retryDownload: () => unknown
}

/** Downloads the files of `item` while a component uses them. */
export function useDraftFiles(item: WorkingCopy): DraftFiles {
  const services = useDeviceServices()
  const { api, contentDirectory } = useSession()
  const { fraction } = useProgressStore()
  const isForm = item.format === 'form'
  const query = useQuery({
    queryKey: ['draftFiles', item.id, item.sha256],
    queryFn: ({ signal }) => {
      useProgressStore.setState({ fraction: 0 })
      return downloadDraft({ services, api }, item, `${contentDirectory}/draft`, {
        signal,
        onProgress: receivedBytes => useProgressStore.setState({ fraction: receivedBytes / item.sizeBytes }),
      })
    },
    enabled: !isForm,
    staleTime: Infinity,
    // The download of another item deletes the directory.
    gcTime: 0,
  })
  return {
    isReady: isForm || query.isSuccess,
    directory: query.data,
    fraction,
    error: query.error,
    retryDownload: query.refetch,
  }
}
