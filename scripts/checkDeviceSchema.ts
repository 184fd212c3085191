// Fails if the device schema differs from the snapshot of the latest migration.
import { readdirSync, readFileSync } from 'node:fs'
import { generateSQLiteDrizzleJson } from 'drizzle-kit/api'
import config from '../drizzle.config'
import * as schema from '../src/shared/database/schema'

async function checkDeviceSchema() {
  const snapshotNames = readdirSync(`${config.out}/meta`).filter(name => name.endsWith('_snapshot.json'))
  const storedSnapshot = JSON.parse(readFileSync(`${config.out}/meta/${snapshotNames.sort().at(-1)}`, 'utf8'))
  const currentSnapshot = await generateSQLiteDrizzleJson(schema, undefined, config.casing)
  if (JSON.stringify(currentSnapshot.tables) !== JSON.stringify(storedSnapshot.tables)) {
    console.error('The device schema has changes without a migration: run `npm run generate:migration NAME`.')
    process.exitCode = 1
  }
}

void checkDeviceSchema()
