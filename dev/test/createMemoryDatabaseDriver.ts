import type { DatabaseDriver } from '@/shared/services'

// Node loads this ES module itself, because Jest's module registry cannot.
const requireWithNode = process.getBuiltinModule('module').createRequire(__filename)
const sqlitePromise = requireWithNode('@sqlite.org/sqlite-wasm').default({
  print: () => {},
  printErr: () => {},
})

/** Real SQLite in memory. A database keeps its rows after `close`, like a file. */
export function createMemoryDatabaseDriver(): DatabaseDriver {
  const databases = new Map()
  return {
    async openDatabase(name) {
      const sqlite = await sqlitePromise
      const database = databases.get(name) ?? new sqlite.oo1.DB(':memory:')
      databases.set(name, database)
      return {
        // Array.from copies the rows into the test's realm, where `instanceof Array` holds.
        executeQuery: async (sql, params) =>
          Array.from(database.selectArrays(sql, params.length > 0 ? params : undefined), row =>
            Array.from(row),
          ),
        close: async () => {},
      }
    },
    async deleteDatabase(name) {
      databases.get(name)?.close()
      databases.delete(name)
    },
  }
}
