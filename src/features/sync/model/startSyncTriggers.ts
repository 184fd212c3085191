import { getTableName } from 'drizzle-orm'
import type { Session } from '@/entities/session'
import { getPendingChecksum, pushedTypes } from '@/entities/sync-record'
import type { Database } from '@/shared/database'
import type { DeviceServices, Unsubscribe } from '@/shared/services'
import { connectSyncSocket } from './connectSyncSocket'
import type { SyncRunner } from './SyncRunner'

const SYNC_INTERVAL_MS = 30 * 60_000

/** Calls `listener` after a commit that changes the pending items, which a draft's input does not. */
function addSaveListener(database: Database, listener: () => unknown): Unsubscribe {
  let lastChecksum = ''
  return database.addChangeListener(async changedTables => {
    if (!pushedTypes.some(type => changedTables.has(getTableName(type.table)))) {
      return
    }
    // The read fails if the session closes directly after the commit.
    const checksum = await getPendingChecksum(database.reader).catch(() => '')
    if (checksum && checksum !== lastChecksum) {
      listener()
    }
    lastChecksum = checksum
  })
}

/** Requests a sync now and on every later trigger, until the session closes. */
export function startSyncTriggers(
  { requestSync }: SyncRunner,
  session: Session,
  services: DeviceServices,
): void {
  const { backgroundScheduler, config, lifecycle, network } = services
  let disconnectSocket: Unsubscribe | undefined

  async function updateSocket(): Promise<void> {
    const isOnline = (await network.getConnectionType()) !== 'none'
    if (isOnline && lifecycle.isInForeground() && !session.signal.aborted) {
      disconnectSocket ??= connectSyncSocket(config.apiUrl, session.api, requestSync)
    } else {
      disconnectSocket?.()
      disconnectSocket = undefined
    }
  }

  function handleAvailability(isAvailable: boolean): void {
    void updateSocket()
    if (isAvailable) {
      void requestSync()
    }
  }

  const subscriptions = [
    lifecycle.addForegroundListener(handleAvailability),
    network.addConnectionListener(connectionType => handleAvailability(connectionType !== 'none')),
    backgroundScheduler.scheduleTask(requestSync, SYNC_INTERVAL_MS),
    addSaveListener(session.database, requestSync),
  ]
  session.signal.addEventListener('abort', () => {
    subscriptions.forEach(unsubscribe => unsubscribe())
    handleAvailability(false)
  })
  handleAvailability(true)
}
