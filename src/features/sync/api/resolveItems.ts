import { and, eq } from 'drizzle-orm'
import { getPushedType, matchFailed, replaceChildren } from '@/entities/sync-record'
import {
  supersededEdits,
  syncRejections,
  updateRecord,
  type EditableTable,
  type Executor,
} from '@/shared/database'
import { matchRejections } from './rejections'
import { deleteRows, markRowsSynced } from './storePushResults'
import { matchSupersededEdits } from './supersededEdits'
import type { SupersededItem, SyncItem } from './syncItems'

type ItemKey = Pick<SyncItem, 'typeName' | 'id'>

/** Restores the server's copy, or deletes the row if there is none. Does nothing if the row is no longer rejected. */
export async function discardRejectedItem(executor: Executor, { typeName, id }: ItemKey): Promise<void> {
  const type = getPushedType(typeName)
  const [rejection] = await executor
    .select({ serverRecord: syncRejections.serverRecord })
    .from(syncRejections)
    .innerJoin(type.table, eq(type.table.id, syncRejections.recordId))
    .where(and(matchRejections(type, [id]), matchFailed(type)))
  if (rejection?.serverRecord) {
    await markRowsSynced(executor, type, [id], [rejection.serverRecord])
  } else if (rejection) {
    await deleteRows(executor, type, [id])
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
