import type { SQL } from 'drizzle-orm'
import type { Executor, SyncRecord } from '@/shared/database'
import { groupBy } from '@/shared/lib'
import { isEditableTable, type PushedType } from '../model/recordTypes'
import { getApiColumns, getItemColumns, getParentColumn, matchIds } from './columns'

export interface LocalRecord {
  record: SyncRecord
  revision: number
}

/** Returns the rows that match `condition` in the shape of the API. */
export async function loadRecords(
  executor: Executor,
  type: PushedType,
  condition?: SQL,
): Promise<LocalRecord[]> {
  const { table, children = [], localFields } = type
  const record = {
    ...getApiColumns(table, localFields),
    ...(isEditableTable(table) && { changedFields: table.changedFields }),
  }
  const rows = (await executor
    .select({ record, revision: table.revision })
    .from(table)
    .where(condition)) as LocalRecord[]
  const ids = rows.map(row => row.record.id)
  for (const child of children) {
    const childRows = await executor
      .select({ parentId: getParentColumn(child), record: getItemColumns(child) })
      .from(child.table)
      .where(matchIds(getParentColumn(child), ids))
    const childRowsByParentId = groupBy(childRows, row => row.parentId)
    for (const row of rows) {
      row.record[child.field] = childRowsByParentId.get(row.record.id)?.map(childRow => childRow.record) ?? []
    }
  }
  return rows
}
