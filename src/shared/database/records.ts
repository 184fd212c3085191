import { eq, getTableName, inArray, sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { AppError, createId } from '@/shared/lib'
import { isUnsent } from './conditions'
import type { Executor } from './Database'
import { syncMeta, type Chemist } from './schema'
import { editableColumns, type pushedColumns } from './schema/columns'
import { allTables } from './tableNames'

export type PushedTable = SQLiteTable & Record<keyof typeof pushedColumns, SQLiteColumn>
export type EditableTable = SQLiteTable & Record<keyof typeof editableColumns, SQLiteColumn>

type EditableRow = Pick<Chemist, keyof typeof editableColumns> & Record<string, unknown>
type ManagedColumnName = Exclude<keyof typeof editableColumns, 'deletedAt'>
export type RecordValues<Table extends SQLiteTable> = Omit<Table['$inferInsert'], ManagedColumnName>

/** Returns the time on the server's clock, in milliseconds since the epoch. */
async function readServerTime(executor: Executor): Promise<number> {
  const meta = await executor.select({ clockOffsetMs: syncMeta.clockOffsetMs }).from(syncMeta).get()
  return Date.now() + meta!.clockOffsetMs
}

async function createEditTimestamp(executor: Executor): Promise<string> {
  return new Date(await readServerTime(executor)).toISOString()
}

const isDataField = (field: string) => field === 'deletedAt' || !(field in editableColumns)

function stampFields(fields: string[], timestamp: string): Record<string, string> {
  return Object.fromEntries(fields.map(field => [field, timestamp]))
}

/** Inserts a pending row and returns its ID. */
export async function insertRecord<Table extends PushedTable>(
  executor: Executor,
  table: Table,
  values: RecordValues<Table> & { id?: string },
): Promise<string> {
  const id = values.id ?? createId()
  const timestamp = 'updatedAt' in table && { updatedAt: await createEditTimestamp(executor) }
  await executor
    .insert<SQLiteTable>(table)
    .values({ ...values, ...timestamp, id, syncState: 'pending', revision: 1 })
  return id
}

/** Returns the ID and the columns that an edit of `row` sets, or null if the edit changes nothing. */
function createRowUpdate(row: EditableRow, values: object, extraChangedFields: string[], serverTime: number) {
  const changes = Object.entries(values).filter(
    ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(row[field]),
  )
  const fields = [...changes.map(([field]) => field), ...extraChangedFields]
  if (fields.length === 0) {
    return null
  }
  const updatedAt = new Date(Math.max(serverTime, Date.parse(row.updatedAt) + 1)).toISOString()
  const unsentFields = row.syncState === 'synced' ? [] : row.changedFields
  return {
    ...values,
    id: row.id,
    updatedAt,
    fieldUpdatedAt: {
      // In a push of every field, an unstamped one would take the new `updatedAt` and win over newer edits.
      ...stampFields(Object.keys(row).filter(isDataField), row.updatedAt),
      ...row.fieldUpdatedAt,
      ...stampFields(fields, updatedAt),
    },
    changedFields: unsentFields && [...new Set([...unsentFields, ...fields])],
    syncState: 'pending',
    isStale: false,
    revision: row.revision + 1,
  }
}

/** Writes `updates` in one statement. Every element must have the same defined fields. */
async function writeRowUpdates(
  executor: Executor,
  table: EditableTable,
  updates: { id: string }[],
): Promise<void> {
  const assignments = Object.entries(updates[0]!)
    .filter(([field, value]) => field !== 'id' && value !== undefined)
    .map(([field]) => [field, sql`edit.value ->> ${field}`])
  await executor
    .update<SQLiteTable>(table)
    .set(Object.fromEntries(assignments))
    .from(sql`json_each(${JSON.stringify(updates)}) as edit`)
    .where(eq(table.id, sql`edit.value ->> 'id'`))
}

/**
 * Writes the `values` that differ from each stored row, and marks those fields for the next push.
 * `ids` must be distinct. `extraChangedFields` names changed fields that have no column, such as `lines`.
 */
export async function updateRecords<Table extends EditableTable>(
  executor: Executor,
  table: Table,
  ids: string[],
  values: Partial<RecordValues<Table>>,
  extraChangedFields: string[] = [],
): Promise<void> {
  const rows = (await executor
    .select()
    .from<SQLiteTable>(table)
    .where(inArray(table.id, ids))) as EditableRow[]
  if (rows.length < ids.length) {
    const missingId = ids.find(id => rows.every(row => row.id !== id))
    throw new AppError('not_found', `${getTableName(table)} has no row with id ${missingId}`)
  }
  const serverTime = await readServerTime(executor)
  const updates = rows.flatMap(row => createRowUpdate(row, values, extraChangedFields, serverTime) ?? [])
  if (updates.length > 0) {
    await writeRowUpdates(executor, table, updates)
  }
}

/** Like `updateRecords`, for one row. */
export function updateRecord<Table extends EditableTable>(
  executor: Executor,
  table: Table,
  id: string,
  values: Partial<RecordValues<Table>>,
  extraChangedFields?: string[],
): Promise<void> {
  return updateRecords(executor, table, [id], values, extraChangedFields)
}

/** Turns the row into a tombstone, which syncs like any other edit. */
export async function deleteRecord(executor: Executor, table: EditableTable, id: string): Promise<void> {
  await updateRecord(executor, table, id, { deletedAt: await createEditTimestamp(executor) })
}

/** Reports whether any row, including a draft call, has not reached the server. */
export async function hasUnsentRecords(executor: Executor): Promise<boolean> {
  const pushedTables = allTables.filter((table): table is PushedTable => 'syncState' in table)
  for (const table of pushedTables) {
    if (await executor.select({ id: table.id }).from(table).where(isUnsent(table)).limit(1).get()) {
      return true
    }
  }
  return false
}
