import type { ReactNode } from 'react'
import { DownloadProvider } from '@/entities/collateral'
import { useSession } from '@/entities/session'
import { useUploadCleanup } from '@/entities/working-copy'
import { useViewEventRecovery } from '@/features/presenter'

/** Runs the session's file transfers, and recovers the view events of an interrupted presentation. */
export function ContentProvider({ children }: { children: ReactNode }) {
  useViewEventRecovery()
  useUploadCleanup()
  return <DownloadProvider session={useSession()}>{children}</DownloadProvider>
}
