import { isSQLCipher, open } from '@op-engineering/op-sqlite'
import type { DatabaseDriver, SqlValue } from '@/shared/services'
import { createDataDirectory, DATABASE_DIRECTORY, deleteIfExists } from './paths'

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal']

/** `Database` serializes all statements and owns the transactions, so op-sqlite's queue is not used. */
export const databaseDriver: DatabaseDriver = {
  async openDatabase(name, encryptionKey) {
    // Without SQLCipher, op-sqlite ignores `encryptionKey` and writes plaintext.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher: set op-sqlite.sqlcipher in package.json')
    }
    await createDataDirectory(DATABASE_DIRECTORY)
    const database = open({ name, location: DATABASE_DIRECTORY, encryptionKey })
    return {
      executeQuery: async (sql, params) => (await database.executeRaw(sql, params)).rawRows as SqlValue[][],
      close: () => database.closeAsync(),
    }
  },

  async deleteDatabase(name) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      await deleteIfExists(`${DATABASE_DIRECTORY}/${name}${suffix}`)
    }
  },
}
