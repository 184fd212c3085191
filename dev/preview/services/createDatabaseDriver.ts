import type { DatabaseDriver, SqlValue } from '@/shared/services'
import type { SqliteCommand, SqliteResponse } from './sqliteMessages'

/** Runs SQLite in a worker, on the origin private file system. The files are not encrypted. */
export function createDatabaseDriver(): DatabaseDriver {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' })
  const responseHandlers: ((response: SqliteResponse) => void)[] = []
  worker.onmessage = ({ data }: MessageEvent<SqliteResponse>) => responseHandlers.shift()?.(data)

  async function sendCommand(command: SqliteCommand): Promise<SqlValue[][]> {
    worker.postMessage(command)
    const response = await new Promise<SqliteResponse>(resolve => responseHandlers.push(resolve))
    if ('errorMessage' in response) {
      throw new Error(response.errorMessage)
    }
    return response.rows
  }

  return {
    async openDatabase(name) {
      await sendCommand({ type: 'open', name })
      return {
        executeQuery: (sql, params) => sendCommand({ type: 'execute', name, sql, params }),
        async close() {
          await sendCommand({ type: 'close', name })
        },
      }
    },
    async deleteDatabase(name) {
      await sendCommand({ type: 'delete', name })
    },
  }
}
