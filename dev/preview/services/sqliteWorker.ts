import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm'
import { Mutex } from 'async-mutex'
import type { SqlValue } from '@/shared/services'
import type { SqliteCommand, SqliteResponse } from './sqliteMessages'

// The `dom` type library omits this method, which only workers have.
declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{ close(): void }>
  }
}

const POOL_DIRECTORY = 'databases'
const SPARE_FILE_COUNT = 4
const UNLOCK_POLL_INTERVAL_MS = 25

// The pool supports WAL only with exclusive locking.
const LOCKING_PRAGMA = 'pragma locking_mode = exclusive'

async function isFileLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    const accessHandle = await file.createSyncAccessHandle()
    accessHandle.close()
    return false
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') {
      return true
    }
    throw error
  }
}

async function waitUntilUnlocked(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      await waitUntilUnlocked(entry)
    }
    while (entry instanceof FileSystemFileHandle && (await isFileLocked(entry))) {
      await new Promise(resolve => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS))
    }
  }
}

async function installPool(): Promise<SAHPoolUtil> {
  const sqlite = await initializeSqlite()
  const root = await navigator.storage.getDirectory()
  // After a reload the previous worker may still hold the files, and a failed installation deletes them.
  await waitUntilUnlocked(await root.getDirectoryHandle(POOL_DIRECTORY, { create: true }))
  return sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY })
}

const poolPromise = installPool()
const databases = new Map<string, Database>()
const mutex = new Mutex()

function getOpenDatabase(path: string): Database {
  const database = databases.get(path)
  if (!database) {
    throw new Error(`Database ${path} is not open`)
  }
  return database
}

async function executeCommand(command: SqliteCommand): Promise<SqlValue[][]> {
  const pool = await poolPromise
  const path = `/${command.name}`
  switch (command.type) {
    case 'open':
      await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT)
      databases.set(path, new pool.OpfsSAHPoolDb(path).exec(LOCKING_PRAGMA))
      return []
    case 'execute': {
      const params = command.params.length > 0 ? command.params : undefined
      return getOpenDatabase(path).selectArrays(command.sql, params) as SqlValue[][]
    }
    case 'close':
      databases.get(path)?.close()
      databases.delete(path)
      return []
    case 'delete':
      pool.unlink(`${path}-wal`)
      pool.unlink(path)
      return []
  }
}

self.onmessage = ({ data }: MessageEvent<SqliteCommand>) =>
  mutex.runExclusive(async () => {
    const response: SqliteResponse = await executeCommand(data).then(
      rows => ({ rows }),
      (error: Error) => ({ errorMessage: error.message }),
    )
    self.postMessage(response)
  })
