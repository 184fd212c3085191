import { createDoctor, createTestDatabase } from '@test/database'
import { doctors } from './schema'

test('a failed transaction is rolled back', async () => {
  const database = await createTestDatabase()
  await createDoctor(database)

  const transaction = database.runTransaction(async executor => {
    await executor.delete(doctors)
    throw new Error('simulated failure')
  })

  await expect(transaction).rejects.toThrow('simulated failure')
  expect(await database.reader.$count(doctors)).toBe(1)
})

test('a commit announces the table that it changed', async () => {
  const database = await createTestDatabase()
  const listener = jest.fn()
  database.addChangeListener(listener)

  await createDoctor(database)

  expect(listener).toHaveBeenCalledWith(new Set(['doctors']))
})

test('a commit that changes no row announces nothing', async () => {
  const database = await createTestDatabase()
  const listener = jest.fn()
  database.addChangeListener(listener)

  await database.runTransaction(executor => executor.delete(doctors))

  expect(listener).not.toHaveBeenCalled()
})
