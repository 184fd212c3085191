import { createDoctor, createTestDatabase } from '@test/database'
import { updateRecords } from './records'
import { doctors } from './schema'

test('only the rows that differ become pending', async () => {
  const database = await createTestDatabase()
  const ids = [
    (await createDoctor(database, { class: 'A' })).id,
    (await createDoctor(database, { class: 'C' })).id,
  ]

  await database.runTransaction(executor => updateRecords(executor, doctors, ids, { class: 'A' }))

  expect(await database.reader.select().from(doctors)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'pending', class: 'A', changedFields: ['class'] },
  ])
})

test('an unknown ID is named in the error', async () => {
  const database = await createTestDatabase()
  const ids = [(await createDoctor(database)).id, 'unknown']

  const update = database.runTransaction(executor => updateRecords(executor, doctors, ids, { class: 'B' }))

  await expect(update).rejects.toThrow('doctors has no row with id unknown')
})
