import { and, eq, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import {
  isEditableTable,
  loadRecords,
  matchFailed,
  matchIds,
  matchPending,
  pushedTypes,
  type PushedType,
  type PushedTypeName,
} from '@/entities/sync-record'
import { supersededEdits, syncRejections, type Executor, type SyncRecord } from '@/shared/database'

/** A record as the Sync screen lists it. */
export interface SyncItem {
  typeName: PushedTypeName
  id: string
  /** Null if the record that supplies the name is not on the device. */
  label: string | null
  time: string
  date: string | null
  isDeleted: boolean
}

export interface RejectedItem extends SyncItem {
  code: string
  invalidFields: string[]
  hasServerRecord: boolean
}

export interface SupersededItem extends SyncItem {
  localValues: Record<string, unknown>
  currentRecord: SyncRecord
}

export interface SyncItems {
  pending: SyncItem[]
  rejected: RejectedItem[]
  superseded: SupersededItem[]
}

function getItemColumns({ name, table, summary }: PushedType) {
  return {
    typeName: sql<PushedTypeName>`${name}`,
    id: sql<string>`${table.id}`,
    label: sql<string | null>`${summary.label}`,
    time: sql<string>`${summary.time}`,
    date: sql<string | null>`${summary.date ?? null}`,
    isDeleted: sql`${isEditableTable(table) ? table.deletedAt : null} is not null`.mapWith(Boolean),
  }
}

function matchRecordKey(type: PushedType, key: Record<'recordType' | 'recordId', SQLiteColumn>) {
  return and(eq(key.recordType, type.name), eq(key.recordId, type.table.id))
}

function listPendingItems(executor: Executor, type: PushedType): Promise<SyncItem[]> {
  return executor.select(getItemColumns(type)).from(type.table).where(matchPending(type))
}

function listRejectedItems(executor: Executor, type: PushedType): Promise<RejectedItem[]> {
  return executor
    .select({
      ...getItemColumns(type),
      code: syncRejections.code,
      invalidFields: syncRejections.invalidFields,
      hasServerRecord: sql`${syncRejections.serverRecord} is not null`.mapWith(Boolean),
    })
    .from(syncRejections)
    .innerJoin(type.table, matchRecordKey(type, syncRejections))
    .where(matchFailed(type))
}

async function listSupersededItems(executor: Executor, type: PushedType): Promise<SupersededItem[]> {
  const items = await executor
    .select({ ...getItemColumns(type), localValues: supersededEdits.localValues })
    .from(supersededEdits)
    .innerJoin(type.table, matchRecordKey(type, supersededEdits))
  if (items.length === 0) {
    return []
  }
  const ids = items.map(item => item.id)
  const rows = await loadRecords(executor, type, matchIds(type.table.id, ids))
  return items.flatMap(item => {
    const row = rows.find(({ record }) => record.id === item.id)
    return row ? { ...item, currentRecord: row.record } : []
  })
}

/** Returns each list newest first. */
export async function listSyncItems(executor: Executor): Promise<SyncItems> {
  async function collectItems<Item extends SyncItem>(
    listItems: (executor: Executor, type: PushedType) => Promise<Item[]>,
  ): Promise<Item[]> {
    const lists = await Promise.all(pushedTypes.map(type => listItems(executor, type)))
    return lists.flat().sort((first, second) => Date.parse(second.time) - Date.parse(first.time))
  }
  return {
    pending: await collectItems(listPendingItems),
    rejected: await collectItems(listRejectedItems),
    superseded: await collectItems(listSupersededItems),
  }
}
