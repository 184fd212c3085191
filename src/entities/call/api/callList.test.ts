import { createCallVoid, createOpenCall, createSampleLine } from '@test/callFactories'
import { createCall, createTestDatabase, createUser } from '@test/database'
import { countCalls, listCalls } from './callList'

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const listIds = async (filter, limit?) =>
  (await listCalls(database.reader, filter, limit)).map(call => call.id)

test('returns the newest calls up to the limit', async () => {
  await createCall(database, { callDate: '2026-03-01' })
  const morningCall = await createCall(database, {
    callDate: '2026-03-02',
    checkInAt: '2026-03-02T09:00:00.000Z',
  })
  const eveningCall = await createCall(database, {
    callDate: '2026-03-02',
    checkInAt: '2026-03-02T18:00:00.000Z',
  })

  expect(await listIds({}, 2)).toEqual([eveningCall.id, morningCall.id])
})

test('omits the open call', async () => {
  await createOpenCall(database)

  expect(await listIds({})).toEqual([])
})

test.each([
  ['representative', { repId: 'a' }, { repId: 'a' }, { repId: 'b' }],
  ['doctor', { doctorId: 'a' }, { doctorId: 'a' }, { doctorId: 'b' }],
  [
    'inclusive date range',
    { range: { startDate: '2026-03-01', endDate: '2026-03-31' } },
    { callDate: '2026-03-31' },
    { callDate: '2026-04-01' },
  ],
  [
    'exact product',
    { product: 'Glycora' },
    { productsDiscussed: ['Tensora', 'Glycora'] },
    { productsDiscussed: ['Glycora XR'] },
  ],
  ['off-location flag', { isOffLocation: true }, { offLocation: true }, { offLocation: null }],
  ['late flag', { isLate: true }, { isLate: true }, {}],
  [
    'name without case, accents or title',
    { searchText: 'dr NUNEZ jose' },
    { doctorName: 'Dr. José Núñez' },
    {},
  ],
  ['product text', { searchText: 'glyc' }, { productsDiscussed: ['Glycora'] }, {}],
  [
    'note text with a literal wildcard',
    { searchText: '5%' },
    { note: 'Wants 5% off' },
    { note: 'Wants 5 packs' },
  ],
])('filters by %s', async (_name, filter, matchingFields, otherFields) => {
  const matchingCall = await createCall(database, matchingFields)
  await createCall(database, otherFields)

  expect(await listIds(filter)).toEqual([matchingCall.id])
})

test('a row sums the samples of its own call', async () => {
  const call = await createCall(database, { doctorId: 'a' })
  await createSampleLine(database, { callId: call.id, qty: 4 })
  await createSampleLine(database, { callId: call.id, qty: 6 })
  await createSampleLine(database, { callId: (await createCall(database)).id, qty: 100 })

  expect(await listCalls(database.reader, { doctorId: 'a' })).toMatchObject([{ sampleCount: 10 }])
})

test.each([
  [{ lat: null }, true],
  [{ lat: 0, lng: 0 }, false],
  [{ lat: null, isLate: true }, false],
])('a call with %j has lacksPosition %s', async (fields, lacksPosition) => {
  await createCall(database, fields)

  expect(await listCalls(database.reader, {})).toMatchObject([{ lacksPosition }])
})

test('a row names its representative', async () => {
  const rep = await createUser(database, { name: 'Ravi Kumar' })
  await createCall(database, { repId: rep.id })

  expect(await listCalls(database.reader, {})).toMatchObject([{ repName: 'Ravi Kumar' }])
})

test('a voided call stays in the list and is marked', async () => {
  await createCallVoid(database, { callId: (await createCall(database)).id })

  expect(await listCalls(database.reader, {})).toMatchObject([{ isVoided: true }])
})

test('counts voided calls separately', async () => {
  await createCall(database)
  await createCall(database)
  await createCallVoid(database, { callId: (await createCall(database)).id })

  expect(await countCalls(database.reader, {})).toEqual({ callCount: 2, voidedCount: 1 })
})
