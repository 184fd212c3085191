import { createMemoryDatabaseDriver } from '@test/createMemoryDatabaseDriver'
import { applyMigrations } from './applyMigrations'
import { Database } from './Database'
import migrations from './migrations/statements.json'
import { calls, sampleLines } from './schema'

let connection

beforeEach(async () => {
  connection = await createMemoryDatabaseDriver().openDatabase('test', '')
  await applyMigrations(connection, migrations.slice(0, 1))
  await connection.executeQuery(
    `insert into calls (id, sync_state, status, rep_id, doctor_id, doctor_name, doctor_class, doctor_specialty, call_date, check_in_at)
     values ('call', 'pending', 'submitted', 'rep', 'doctor', 'Dr. Mira Test', 'A', 'Cardiology', '2027-01-12', '2027-01-12T09:00:00.000Z')`,
    [],
  )
  await connection.executeQuery(
    "insert into sample_lines (id, call_id, product, qty) values ('line', 'call', 'Tensora', 2)",
    [],
  )
})

test('an upgrade from the first version keeps a pending call and its samples', async () => {
  const { reader } = await Database.open(connection)

  expect(await reader.select().from(calls)).toMatchObject([{ id: 'call', syncState: 'pending' }])
  expect(await reader.select().from(sampleLines)).toMatchObject([{ callId: 'call', repId: 'rep', qty: 2 }])
})

test('a failed migration leaves the rows and the version unchanged', async () => {
  const upgrade = applyMigrations(connection, [migrations[0], ['delete from calls'], ['invalid statement']])

  await expect(upgrade).rejects.toThrow('syntax error')
  expect(
    await connection.executeQuery('select id, user_version from calls, pragma_user_version', []),
  ).toEqual([['call', 1]])
})

test('a database of a newer build is refused', async () => {
  await expect(applyMigrations(connection, [])).rejects.toThrow('user_version is 1')
})
