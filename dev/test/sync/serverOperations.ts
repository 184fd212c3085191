import type { TestServer } from '../server'

// Parents come before their children.
const RECORD_TABLES = [
  'former_territories',
  'doctors',
  'chemists',
  'call_plans',
  'geofences',
  'calls',
  'sample_lines',
  'view_events',
  'call_voids',
  'stock_movements',
  'sample_flags',
  'sample_reviews',
  'rcpa_entries',
  'rcpa_lines',
  'adverse_events',
]

export async function createBackup(server: TestServer) {
  const copies = ['users', 'territories', ...RECORD_TABLES].map(
    name => `CREATE TABLE backup.${name} AS TABLE ${name};`,
  )
  await server.queryRows(`DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup; ${copies.join('')}`)
}

/** Returns every synced table to the last `createBackup`. Sessions stay valid. */
export async function restoreBackup(server: TestServer) {
  await server.queryRows(`
    TRUNCATE ${RECORD_TABLES.join()} CASCADE;
    ${RECORD_TABLES.map(name => `INSERT INTO ${name} TABLE backup.${name};`).join('')}
    UPDATE users SET territory_id = copy.territory_id, manager_id = copy.manager_id
      FROM backup.users copy WHERE copy.id = users.id;
    UPDATE territories SET departure_count = copy.departure_count
      FROM backup.territories copy WHERE copy.id = territories.id;
  `)
  await server.runCommand('rotate_database_id')
}

const OWNER_COLUMNS = {
  doctors: 'owner_id',
  chemists: 'owner_id',
  call_plans: 'rep_id',
  geofences: 'created_by',
  calls: 'rep_id',
  rcpa_entries: 'rep_id',
  view_events: 'rep_id',
  call_voids: 'rep_id',
  adverse_events: 'rep_id',
  stock_movements: 'rep_id',
  sample_flags: 'rep_id',
  sample_reviews: 'rep_id',
}

/** Returns the sorted IDs that a user may see, by table. It does not use the server's visibility module. */
export async function listVisibleIds(server: TestServer, userId: string) {
  const idsByTable: Record<string, string[]> = {}
  for (const [tableName, ownerColumn] of Object.entries(OWNER_COLUMNS)) {
    const rows = await server.queryRows(
      `SELECT DISTINCT record.id FROM ${tableName} record
       JOIN users ON users.id = record.${ownerColumn} OR users.territory_id = record.territory_id
       WHERE $1 IN (users.id, users.manager_id) ORDER BY 1`,
      [userId],
    )
    idsByTable[tableName] = rows.map(row => row.id)
  }
  return idsByTable
}
