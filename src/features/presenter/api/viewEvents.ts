import { and, eq, inArray } from 'drizzle-orm'
import {
  insertRecord,
  replaceViewSummaries,
  viewCheckpoints,
  viewEvents,
  type Executor,
  type ViewCheckpoint,
} from '@/shared/database'

export async function saveViewCheckpoint(executor: Executor, checkpoint: ViewCheckpoint): Promise<void> {
  await executor
    .insert(viewCheckpoints)
    .values(checkpoint)
    .onConflictDoUpdate({ target: viewCheckpoints.id, set: checkpoint })
}

/** Clears the like from the earlier views of the slide in this presentation and in this call. */
export async function clearLikes(
  executor: Executor,
  { callId, collateralId, slideIndex }: ViewCheckpoint,
): Promise<void> {
  const isSameSlide = (table: typeof viewEvents | typeof viewCheckpoints) =>
    and(eq(table.collateralId, collateralId), eq(table.slideIndex, slideIndex))
  await executor.update(viewCheckpoints).set({ liked: false }).where(isSameSlide(viewCheckpoints))
  if (callId) {
    await executor
      .update(viewEvents)
      .set({ liked: false })
      .where(and(eq(viewEvents.callId, callId), isSameSlide(viewEvents)))
  }
}

/** Turns the checkpoints with `checkpointIds`, or all of them, into view events. */
export async function finalizeViewEvents(executor: Executor, checkpointIds?: string[]): Promise<void> {
  const condition = checkpointIds && inArray(viewCheckpoints.id, checkpointIds)
  const checkpoints = await executor.select().from(viewCheckpoints).where(condition)
  for (const checkpoint of checkpoints) {
    if (checkpoint.callId) {
      await executor.insert(viewEvents).values(checkpoint)
    } else {
      await insertRecord(executor, viewEvents, checkpoint)
    }
  }
  await executor.delete(viewCheckpoints).where(condition)
  // After a failed write, the recovery of a checkpoint can follow the submission of its call.
  await replaceViewSummaries(
    executor,
    checkpoints.flatMap(checkpoint => checkpoint.callId ?? []),
  )
}
