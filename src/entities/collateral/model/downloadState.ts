import { useConnectionType } from '@/shared/services'
import type { CollateralSummary } from '../api/queries'
import { useTransferStore } from './transferStore'

export type DownloadableItem = Pick<CollateralSummary, 'id' | 'version' | 'localVersion' | 'sizeBytes'>

export interface DownloadState {
  status: 'downloaded' | 'outdated' | 'queued' | 'downloading' | 'notDownloaded' | 'unavailableOffline'
  /** The received part of the file, from 0 to 1. */
  fraction: number
  /** The cause of the last failed download. */
  error?: unknown
}

export function useDownloadState(item: DownloadableItem): DownloadState {
  const transfer = useTransferStore(transfers => transfers[item.id])
  const isOffline = useConnectionType() === 'none'

  if (item.localVersion === item.version) {
    return { status: 'downloaded', fraction: 1 }
  }
  if (transfer?.status === 'downloading') {
    return { status: 'downloading', fraction: Math.min(1, transfer.receivedBytes / item.sizeBytes) }
  }
  if (transfer?.status === 'queued') {
    return { status: 'queued', fraction: 0 }
  }
  if (item.localVersion !== null) {
    return { status: 'outdated', fraction: 0, error: transfer?.error }
  }
  const status = isOffline || transfer ? 'unavailableOffline' : 'notDownloaded'
  return { status, fraction: 0, error: transfer?.error }
}
