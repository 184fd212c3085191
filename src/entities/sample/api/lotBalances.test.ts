import { createCallVoid } from '@test/callFactories'
import { createTestDatabase, USER_ID } from '@test/database'
import { createSampleCall, createStockMovement } from '@test/sampleFactories'
import { listLotBalances } from './lotBalances'

let database
beforeEach(async () => {
  database = await createTestDatabase()
  await createStockMovement(database, { qty: 100, expiryDate: '2030-06-30' })
})

const listLots = () => listLotBalances(database.reader, [USER_ID])

test('the balance is issues minus returns and submitted calls', async () => {
  await createStockMovement(database, { qty: 50 })
  await createStockMovement(database, { kind: 'return', qty: 20 })
  await createSampleCall(database, 3)
  await createSampleCall(database, 4)

  expect(await listLots()).toMatchObject([{ issuedQty: 150, returnedQty: 20, givenQty: 7, balance: 123 }])
})

test('a voided call returns its units to the balance', async () => {
  const call = await createSampleCall(database, 10)
  await createCallVoid(database, { callId: call.id })

  expect(await listLots()).toMatchObject([{ balance: 100 }])
})

test('the records of a former territory count', async () => {
  await createStockMovement(database, { qty: 50, territoryId: 'former' })
  await createSampleCall(database, 10, { territoryId: 'former' })

  expect(await listLots()).toMatchObject([{ balance: 140 }])
})

test("a predecessor's records of the same lot do not count", async () => {
  await createStockMovement(database, { qty: 50, repId: 'predecessor' })
  await createSampleCall(database, 10, { repId: 'predecessor' })

  expect(await listLots()).toMatchObject([{ balance: 100 }])
})

test('lots are ordered by expiry date', async () => {
  await createStockMovement(database, { lotNumber: 'Z1', expiryDate: '2030-01-31' })

  expect((await listLots()).map(lot => lot.expiryDate)).toEqual(['2030-01-31', '2030-06-30'])
})

test('the latest issue sets the expiry date', async () => {
  await createStockMovement(database, { expiryDate: '2031-01-31', createdAt: '2026-06-01T00:00:00.000Z' })

  expect(await listLots()).toMatchObject([{ expiryDate: '2031-01-31' }])
})
