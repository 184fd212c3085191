import { and, eq } from 'drizzle-orm'
import { getPushedType, matchFailed, replaceChildren } from '@/entities/sync-record'
import {
  supersededEdits,
  syncCursors,
  syncRejections,
  updateRecord,
  type EditableTable,
  type Executor,
} from '@/shared/database'
import { matchRejections } from './rejections'
import { deleteRows, markRowsSynced } from './storePushResults'
import { matchSupersededEdits } from './supersededEdits'
import type { RejectedItem, SupersededItem, SyncItem } from './syncItems'

type ItemKey = Pick<SyncItem, 'typeName' | 'id'>

/** A call report or adverse event is never discarded. After `too_large`, it is unknown whether the server has a copy. */
export function canDiscardItem({ typeName, code }: RejectedItem): boolean {
  return typeName !== 'calls' && typeName !== 'adverseEvents' && code !== 'too_large'
}

/** Restores the server's copy, or deletes the row if there is none. Does nothing if the row is no longer rejected. */
export async function discardRejectedItem(executor: Executor, { typeName, id }: ItemKey): Promise<void> {
  const type = getPushedType(typeName)
  const [rejection] = await executor
    .select({ code: syncRejections.code, serverRecord: syncRejections.serverRecord })
    .from(syncRejections)
    .innerJoin(type.table, eq(type.table.id, syncRejections.recordId))
    .where(and(matchRejections(type, [id]), matchFailed(type)))
  if (rejection?.serverRecord) {
    await markRowsSynced(executor, type, [id], [rejection.serverRecord])
  } else if (rejection) {
    await deleteRows(executor, type, [id])
  }
  if (rejection?.code === 'forbidden') {
    // If access has returned since the last pull, only a pull from the start delivers the row again.
    await executor.delete(syncCursors).where(eq(syncCursors.scope, type.scope))
  }
}

export async function dismissSupersededItem(executor: Executor, { typeName, id }: ItemKey): Promise<void> {
  await executor.delete(supersededEdits).where(matchSupersededEdits(getPushedType(typeName), [id]))
}

/** Saves the superseded values as a new edit, which is then the newest. */
export async function reapplySupersededItem(executor: Executor, item: SupersededItem): Promise<void> {
  const { id, localValues } = item
  const { table, children = [] } = getPushedType(item.typeName)
  const changedChildren = children.filter(child => child.field in localValues)
  const columnValues = Object.fromEntries(Object.entries(localValues).filter(([field]) => field in table))
  await updateRecord(
    executor,
    table as EditableTable,
    id,
    columnValues,
    changedChildren.map(child => child.field),
  )
  for (const child of changedChildren) {
    await replaceChildren(executor, child, [{ id, ...localValues }])
  }
  await dismissSupersededItem(executor, item)
}
