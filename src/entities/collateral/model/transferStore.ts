import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

export type Transfer =
  | { status: 'queued' }
  | { status: 'downloading'; receivedBytes: number }
  | { status: 'failed'; error: unknown }

/** The unfinished downloads of the session, by collateral ID. Only `DownloadManager` writes to it. */
export const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}))

export function setTransfer(collateralId: string, transfer: Transfer | undefined): void {
  useTransferStore.setState({ [collateralId]: transfer })
}

/** Returns the IDs of the items that are queued or downloading. */
export function useActiveDownloadIds(): string[] {
  return useTransferStore(
    useShallow(transfers =>
      Object.keys(transfers).filter(id => transfers[id] && transfers[id].status !== 'failed'),
    ),
  )
}
