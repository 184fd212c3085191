import { getTableName } from 'drizzle-orm'
import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { callPlans, collateral, doctors } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { useDeviceServices } from '@/shared/services'
import { RefreshContext } from '@/shared/ui'
import { DownloadManager, type DownloadManagerOptions } from './DownloadManager'

const RETRY_INTERVAL_MS = 10 * 60_000
const TRIGGER_TABLE_NAMES = [collateral, callPlans, doctors].map(getTableName)

const DownloadManagerContext = createContext<DownloadManager | null>(null)

export function useDownloadManager(): DownloadManager {
  const manager = use(DownloadManagerContext)
  if (!manager) {
    throw new Error('useDownloadManager was called outside DownloadProvider')
  }
  return manager
}

interface DownloadProviderProps {
  session: Pick<DownloadManagerOptions, 'api' | 'database' | 'userId' | 'contentDirectory'>
  children: ReactNode
}

/** Provides the session's `DownloadManager` and keeps the local copies current while it is mounted. */
export function DownloadProvider({ session, children }: DownloadProviderProps) {
  const services = useDeviceServices()
  const runSync = use(RefreshContext)
  const today = useToday()
  const { database } = session
  const [manager] = useState(
    () => new DownloadManager({ ...session, services, refreshCollateral: async () => runSync?.() }),
  )

  // `today` is a dependency because a new date expires items and changes the planned calls.
  useEffect(() => {
    function updateLocalCopies() {
      void manager.storage.deleteUnusedContent()
      // The next trigger repeats a run whose query failed.
      manager.runAutomaticDownloads().catch(() => undefined)
    }
    updateLocalCopies()
    const interval = setInterval(updateLocalCopies, RETRY_INTERVAL_MS)
    const subscriptions = [
      services.network.addConnectionListener(updateLocalCopies),
      services.lifecycle.addForegroundListener(isInForeground => isInForeground && updateLocalCopies()),
      database.addChangeListener(
        changedTables => TRIGGER_TABLE_NAMES.some(name => changedTables.has(name)) && updateLocalCopies(),
      ),
    ]
    return () => {
      clearInterval(interval)
      subscriptions.forEach(unsubscribe => unsubscribe())
    }
  }, [manager, services, database, today])

  useEffect(() => () => manager.abortDownloads(), [manager])

  return <DownloadManagerContext value={manager}>{children}</DownloadManagerContext>
}
