import { syncMeta, type Executor } from '@/shared/database'

type SyncMeta = typeof syncMeta.$inferSelect

export interface ServerState {
  serverTime: string
  databaseId: string
  clockOffsetMs: number
}

export async function getSyncMeta(executor: Executor): Promise<SyncMeta> {
  return (await executor.select().from(syncMeta).get())!
}

export async function updateSyncMeta(executor: Executor, values: Partial<SyncMeta>): Promise<void> {
  await executor.update(syncMeta).set(values)
}

export function storeServerState(
  executor: Executor,
  { serverTime, databaseId, clockOffsetMs }: ServerState,
): Promise<void> {
  return updateSyncMeta(executor, { serverTime, databaseId, clockOffsetMs })
}
