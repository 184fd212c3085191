import { eq, getTableName } from 'drizzle-orm'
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

/** Returns the time on the server's clock, and always later than `previousUpdatedAt`. */
async function createEditTimestamp(executor: Executor, previousUpdatedAt?: string): Promise<string> {
  const meta = await executor.select({ clockOffsetMs: syncMeta.clockOffsetMs }).from(syncMeta).get()
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0
  return new Date(Math.max(Date.now() + meta!.clockOffsetMs, earliestTime)).toISOString()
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

/**
 * Writes the `values` that differ from the stored row, and marks those fields for the next push.
 * `extraChangedFields` names changed fields that have no column, such as `lines`.
 */
export async function updateRecord<Table extends EditableTable>(
  executor: Executor,
  table: Table,
  id: string,
  values: Partial<RecordValues<Table>>,
  extraChangedFields: string[] = [],
): Promise<void> {
  const row = (await executor.select().from<SQLiteTable>(table).where(eq(table.id, id)).get()) as
    EditableRow | undefined
  if (!row) {
    throw new AppError('not_found', `${getTableName(table)} has no row with id ${id}`)
  }
  const changes = Object.entries(values).filter(
    ([field, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(row[field]),
  )
  const fields = [...changes.map(([field]) => field), ...extraChangedFields]
  if (fields.length === 0) {
    return
  }
  const updatedAt = await createEditTimestamp(executor, row.updatedAt)
  const unsentFields = row.syncState === 'synced' ? [] : row.changedFields
  // A push of every field gives an unstamped field the new `updatedAt`, with which it would win over newer edits.
  const unstampedFields = unsentFields ? [] : Object.keys(row).filter(isDataField)
  await executor
    .update<SQLiteTable>(table)
    .set({
      ...Object.fromEntries(changes),
      updatedAt,
      fieldUpdatedAt: {
        ...stampFields(unstampedFields, row.updatedAt),
        ...row.fieldUpdatedAt,
        ...stampFields(fields, updatedAt),
      },
      changedFields: unsentFields && [...new Set([...unsentFields, ...fields])],
      syncState: 'pending',
      isStale: false,
      revision: row.revision + 1,
    })
    .where(eq(table.id, id))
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
