import type { ReactNode } from 'react'
import { DownloadProvider } from '@/entities/collateral'
import { useSession } from '@/entities/session'
import { useViewEventRecovery } from '@/features/presenter'

/** Runs the session's downloads, and recovers the view events of an interrupted presentation. */
export function ContentProvider({ children }: { children: ReactNode }) {
  useViewEventRecovery()
  return <DownloadProvider session={useSession()}>{children}</DownloadProvider>
}
