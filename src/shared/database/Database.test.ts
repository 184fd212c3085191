import { sql } from 'drizzle-orm'
import { createMemoryDatabaseDriver } from '@test/createMemoryDatabaseDriver'
import { createDoctor, createTestDatabase } from '@test/database'
import { Database } from './Database'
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

test('waitUntilIdle lets a query of several statements finish', async () => {
  const connection = await createMemoryDatabaseDriver().openDatabase('test', '')
  // As on a phone, each result arrives in a later task.
  const executeQuery = (statement, params) =>
    new Promise(setImmediate).then(() => connection.executeQuery(statement, params))
  const database = await Database.open({ ...connection, executeQuery })
  const rowCounts = []
  const runQuery = async () => {
    while (rowCounts.length < 5) {
      rowCounts.push(await database.reader.$count(doctors))
    }
  }

  void runQuery()
  await database.waitUntilIdle()

  expect(rowCounts).toHaveLength(5)
})

test('a transaction is durable after a failed one that was not', async () => {
  const database = await createTestDatabase()
  await database
    .runTransaction(() => Promise.reject(new Error('Failed')), { isDurable: false })
    .catch(() => {})

  const rows = await database.runTransaction(executor => executor.all(sql`pragma synchronous`))

  // SQLite's value for FULL.
  expect(rows).toEqual([[2]])
})
