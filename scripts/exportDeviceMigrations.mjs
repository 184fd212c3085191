// Writes the statements of drizzle-kit's SQL migrations to a JSON file that the app can import.
import { writeFileSync } from 'node:fs'
import { readMigrationFiles } from 'drizzle-orm/migrator'

const directory = 'src/shared/database/migrations'
const migrations = readMigrationFiles({ migrationsFolder: directory }).map(migration =>
  migration.sql.map(statement => statement.trim()),
)
writeFileSync(`${directory}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`)
