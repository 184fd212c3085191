import type { DatabaseConnection } from '@/shared/services'
import { runInTransaction } from './connection'

/** Applies the outstanding `migrations` in one transaction. `user_version` counts the applied ones. */
export async function applyMigrations(connection: DatabaseConnection, migrations: string[][]): Promise<void> {
  const rows = await connection.executeQuery('pragma user_version', [])
  const appliedCount = Number(rows[0]?.[0])
  if (appliedCount > migrations.length) {
    throw new Error(`user_version is ${appliedCount}, but this build has ${migrations.length} migrations`)
  }
  if (appliedCount === migrations.length) {
    return
  }
  await runInTransaction(connection, async () => {
    for (const statement of migrations.slice(appliedCount).flat()) {
      await connection.executeQuery(statement, [])
    }
    await connection.executeQuery(`pragma user_version = ${migrations.length}`, [])
  })
}
