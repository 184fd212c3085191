import { createDoctor, createTestDatabase, USER_ID } from '@test/database'
import { hasUnsentRecords, insertRecord, updateRecord } from './records'
import { doctors, syncMeta } from './schema'

const NEW_DOCTOR = { ownerId: USER_ID, name: 'Dr. Mira Test', specialty: 'Cardiology', class: 'A' }

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

const getDoctor = () => database.reader.select().from(doctors).get()
const insertDoctor = () => database.runTransaction(executor => insertRecord(executor, doctors, NEW_DOCTOR))
const updateDoctor = (id, values) =>
  database.runTransaction(executor => updateRecord(executor, doctors, id, values))

test('an edit marks only the fields whose values differ', async () => {
  const { id } = await createDoctor(database, { class: 'A', clinic: 'North' })

  await updateDoctor(id, { class: 'A', clinic: 'South' })

  expect(await getDoctor()).toMatchObject({ syncState: 'pending', changedFields: ['clinic'], revision: 1 })
})

test('an edit without a difference leaves the row synced', async () => {
  const { id } = await createDoctor(database, { interests: ['Tensora'] })

  await updateDoctor(id, { interests: ['Tensora'] })

  expect(await hasUnsentRecords(database.reader)).toBe(false)
})

test('an edited new row still sends every field', async () => {
  const id = await insertDoctor()

  await updateDoctor(id, { clinic: 'South' })

  expect((await getDoctor()).changedFields).toBeNull()
})

test('an edit is stamped after the previous one when the clock is behind', async () => {
  const { id } = await createDoctor(database, { updatedAt: '2999-01-01T00:00:00.000Z' })

  await updateDoctor(id, { clinic: 'South' })

  expect((await getDoctor()).fieldUpdatedAt.clinic).toBe('2999-01-01T00:00:00.001Z')
})

test('a timestamp includes the clock offset', async () => {
  const clockOffsetMs = -3_600_000
  await database.runTransaction(executor => executor.update(syncMeta).set({ clockOffsetMs }))

  await insertDoctor()

  expect(Date.parse((await getDoctor()).updatedAt)).toBeLessThanOrEqual(Date.now() + clockOffsetMs)
})
