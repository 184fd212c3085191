import { findCall, findOpenCall } from '@/entities/call'
import { callPlans, calls, viewEvents } from '@/shared/database'
import { createOpenCall, createViewEvent } from '@test/callFactories'
import {
  createCall,
  createDoctor,
  createPlan,
  createTestDatabase,
  TERRITORY_ID,
  USER_ID,
} from '@test/database'
import { attachPosition } from './checkInPosition'
import { closeCallAsMissed, discardCall, findOrCreateOpenCall } from './openCall'

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const runWrite = (write, ...args) => database.runTransaction(executor => write(executor, ...args))
const checkIn = doctorId =>
  runWrite(findOrCreateOpenCall, { id: USER_ID, territoryId: TERRITORY_ID }, doctorId)
const createPosition = (fields = {}) => ({
  lat: 12,
  lng: 77,
  accuracyM: 10,
  timestamp: Date.now(),
  ...fields,
})

test("a check-in creates a draft with the doctor's details", async () => {
  const doctor = await createDoctor(database, { name: 'Dr. Anita Rao', class: 'B' })

  expect(await checkIn(doctor.id)).toMatchObject({
    status: 'draft',
    doctorName: 'Dr. Anita Rao',
    doctorClass: 'B',
  })
})

test('concurrent check-ins open one call', async () => {
  const doctors = [await createDoctor(database), await createDoctor(database)]

  await Promise.all(doctors.map(doctor => checkIn(doctor.id)))

  expect(await database.reader.select().from(calls)).toMatchObject([{ doctorId: doctors[0].id }])
})

test('a check-in with a deleted doctor is refused', async () => {
  const doctor = await createDoctor(database, { deletedAt: new Date().toISOString() })

  await expect(checkIn(doctor.id)).rejects.toMatchObject({ code: 'not_found' })
})

test('discarding a call deletes its view events', async () => {
  const call = await createOpenCall(database)
  await createViewEvent(database, { callId: call.id })

  await runWrite(discardCall, call)

  expect(await database.reader.select().from(viewEvents)).toEqual([])
})

test('a submitted call cannot be discarded', async () => {
  const call = await createCall(database)

  await runWrite(discardCall, call)

  expect(await findCall(database.reader, call.id)).toEqual(call)
})

test.each([
  ['planned', 'missed'],
  ['done', 'done'],
])('an unavailable doctor leaves a %s plan %s', async (status, expectedStatus) => {
  const call = await createOpenCall(database)
  await createPlan(database, { doctorId: call.doctorId, status })

  await runWrite(closeCallAsMissed, call)

  expect(await database.reader.select().from(callPlans)).toMatchObject([{ status: expectedStatus }])
})

test('the call keeps its most accurate position', async () => {
  const call = await createOpenCall(database)

  for (const accuracyM of [500, 20, 80]) {
    await runWrite(attachPosition, call.id, createPosition({ accuracyM }))
  }

  expect(await findOpenCall(database.reader)).toMatchObject({ accuracyM: 20 })
})

test('a position measured long after the check-in is ignored', async () => {
  const call = await createOpenCall(database)

  await runWrite(attachPosition, call.id, createPosition({ timestamp: Date.now() + 6 * 60_000 }))

  expect(await findOpenCall(database.reader)).toMatchObject({ lat: null })
})

test('a position that arrives after the submission is ignored', async () => {
  const call = await createCall(database, { checkInAt: new Date().toISOString() })

  await runWrite(attachPosition, call.id, createPosition())

  expect(await findCall(database.reader, call.id)).toEqual(call)
})
