// Writes the statements of drizzle-kit's SQL migrations to a JSON file that the app can import.
// With --check, fails if that file is stale.
import { readFileSync, writeFileSync } from 'node:fs'
import { readMigrationFiles } from 'drizzle-orm/migrator'

const directory = 'src/shared/database/migrations'
const outputPath = `${directory}/statements.json`
const migrations = readMigrationFiles({ migrationsFolder: directory }).map(migration =>
  migration.sql.map(statement => statement.trim()),
)
const output = `${JSON.stringify(migrations, null, 2)}\n`

if (!process.argv.includes('--check')) {
  writeFileSync(outputPath, output)
} else if (readFileSync(outputPath, 'utf8') !== output) {
  console.error(`${outputPath} is stale: run \`node scripts/exportDeviceMigrations.mjs\`.`)
  process.exitCode = 1
}
