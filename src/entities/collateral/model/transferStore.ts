import { create } from 'zustand'

export type Transfer =
  | { status: 'queued' }
  | { status: 'downloading'; receivedBytes: number }
  | { status: 'failed'; error: unknown }

/** The unfinished downloads of the session, by collateral ID. Only `DownloadManager` writes to it. */
export const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}))

export function setTransfer(collateralId: string, transfer: Transfer | undefined): void {
  useTransferStore.setState({ [collateralId]: transfer })
}
