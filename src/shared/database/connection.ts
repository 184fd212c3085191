import type { DatabaseConnection } from '@/shared/services'

// A report's queries read the same pages, which the default 2 MiB cache would evict and decrypt again.
const PAGE_CACHE_KIB = 32_000
// One pulled page changes about 1,000 database pages, so the default would checkpoint after each commit.
const CHECKPOINT_PAGE_COUNT = 8000

export async function configureConnection(connection: DatabaseConnection): Promise<void> {
  for (const pragma of [
    'journal_mode = wal',
    'synchronous = full',
    'foreign_keys = on',
    'busy_timeout = 5000',
    'temp_store = memory',
    `wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`,
    `cache_size = -${PAGE_CACHE_KIB}`,
  ]) {
    await connection.executeQuery(`pragma ${pragma}`, [])
  }
}

export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('begin immediate', [])
  try {
    const result = await operation()
    await connection.executeQuery('commit', [])
    return result
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back and this statement fails.
    await connection.executeQuery('rollback', []).catch(() => undefined)
    throw error
  }
}

/** Like `runInTransaction`, but the commit does not wait for the disk. A power loss can undo it, never corrupt it. */
export async function runInUnflushedTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('pragma synchronous = normal', [])
  try {
    return await runInTransaction(connection, operation)
  } finally {
    await connection.executeQuery('pragma synchronous = full', [])
  }
}
