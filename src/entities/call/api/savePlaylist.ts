import { playlistItems, type Executor } from '@/shared/database'

/** Replaces the playlist of the open call with `collateralIds`, in that order. */
export async function savePlaylist(
  executor: Executor,
  callId: string,
  collateralIds: string[],
): Promise<void> {
  await executor.delete(playlistItems)
  if (collateralIds.length > 0) {
    await executor
      .insert(playlistItems)
      .values(collateralIds.map((collateralId, sortOrder) => ({ callId, collateralId, sortOrder })))
  }
}
