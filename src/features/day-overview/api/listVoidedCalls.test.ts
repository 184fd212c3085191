import { getToday } from '@/shared/lib'
import { createCallVoid } from '@test/callFactories'
import { createCall, createTestDatabase, USER_ID } from '@test/database'
import { listVoidedCalls } from './listVoidedCalls'

let database
let call

beforeEach(async () => {
  database = await createTestDatabase()
  call = await createCall(database)
})

const voidCall = (fields = {}) =>
  createCallVoid(database, { callId: call.id, createdAt: new Date().toISOString(), ...fields })
const readCalls = () => listVoidedCalls(database.reader, USER_ID, getToday())

test('returns a call that was voided today', async () => {
  await voidCall()

  expect(await readCalls()).toMatchObject([{ callId: call.id }])
})

test.each([
  ['an old void', { createdAt: '2020-01-01T00:00:00.000Z' }],
  ["the void of a colleague's call", { repId: 'colleague' }],
])('excludes %s', async (_name, fields) => {
  await voidCall(fields)

  expect(await readCalls()).toEqual([])
})

test('excludes a call that was entered again', async () => {
  await voidCall()
  await createCall(database, { doctorId: call.doctorId })

  expect(await readCalls()).toEqual([])
})
