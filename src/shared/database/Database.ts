import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { AppError } from '@/shared/lib'
import type { DatabaseConnection, Unsubscribe } from '@/shared/services'
import { applyMigrations } from './applyMigrations'
import { configureConnection, runInTransaction, runInUnflushedTransaction } from './connection'
import migrations from './migrations/statements.json'
import { syncMeta } from './schema'
import { findWrittenTable } from './tableNames'

/** Runs Drizzle queries, either on their own or inside a transaction. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>

type ChangeListener = (changedTables: ReadonlySet<string>) => void

function createExecutor(executeQuery: DatabaseConnection['executeQuery']): Executor {
  return drizzle(
    async (sql, params, method) => {
      const rows = await executeQuery(sql, params)
      return { rows: method === 'get' ? rows[0]! : rows }
    },
    undefined,
    { casing: 'snake_case' },
  )
}

/** Serializes all access to one connection, so that a read never sees an uncommitted write. */
export class Database {
  /** For reads outside a transaction. Awaiting it inside `runTransaction` deadlocks. */
  readonly reader: Executor
  private readonly connection: DatabaseConnection
  private readonly mutex = new Mutex()
  private readonly idleMutex = new Mutex()
  private readonly changeListeners = new Set<ChangeListener>()
  private isClosed = false

  private constructor(connection: DatabaseConnection) {
    this.connection = connection
    this.reader = this.createReader()
  }

  static async open(connection: DatabaseConnection): Promise<Database> {
    const database = new Database(connection)
    try {
      await configureConnection(connection)
      await applyMigrations(connection, migrations)
      await database.runTransaction(executor =>
        executor.insert(syncMeta).values({ id: 1 }).onConflictDoNothing(),
      )
    } catch (error) {
      await connection.close()
      throw error
    }
    return database
  }

  createReader(onStatement?: (sql: string) => void): Executor {
    return createExecutor((sql, params) => {
      onStatement?.(sql)
      return this.runExclusive(() => this.connection.executeQuery(sql, params))
    })
  }

  /**
   * Commits `operation` as one transaction, then announces the tables in which it changed rows.
   * Set `isDurable` to false only for data that the server can send again.
   */
  async runTransaction<Result>(
    operation: (executor: Executor) => PromiseLike<Result>,
    { isDurable = true } = {},
  ): Promise<Result> {
    const changedTables = new Set<string>()
    const executor = createExecutor(async (sql, params) => {
      const rows = await this.connection.executeQuery(sql, params)
      const tableName = findWrittenTable(sql)
      if (tableName && !changedTables.has(tableName) && (await this.hasChangedRows())) {
        changedTables.add(tableName)
      }
      return rows
    })
    const commitOperation = isDurable ? runInTransaction : runInUnflushedTransaction
    const result = await this.runExclusive(() =>
      commitOperation(this.connection, async () => operation(executor)),
    )
    if (changedTables.size > 0) {
      this.changeListeners.forEach(listener => listener(changedTables))
    }
    return result
  }

  /**
   * Resolves once no operation is queued. A series of long transactions awaits it before each one.
   * Otherwise every statement of a screen's query would wait for another of those transactions.
   */
  waitUntilIdle(): Promise<void> {
    // Concurrent calls would each see the other's statement as activity.
    return this.idleMutex.runExclusive(async () => {
      do {
        // Gives a running query the time to queue its next statement. Android suspends timers in the background.
        await this.runExclusive(() => this.connection.executeQuery('select 1', []))
      } while (this.mutex.isLocked())
    })
  }

  addChangeListener(listener: ChangeListener): Unsubscribe {
    this.changeListeners.add(listener)
    return () => this.changeListeners.delete(listener)
  }

  /** Closes the connection after the queued operations finish. */
  close(): Promise<void> {
    return this.runExclusive(() => {
      this.isClosed = true
      return this.connection.close()
    })
  }

  private async hasChangedRows(): Promise<boolean> {
    const rows = await this.connection.executeQuery('select changes()', [])
    return rows[0]?.[0] !== 0
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) {
        throw new AppError('database_closed', 'The database is closed')
      }
      return operation()
    })
  }
}
