import { createCallVoid } from '@test/callFactories'
import { createCatalogEntry, createTestDatabase, USER_ID } from '@test/database'
import { createSampleCall, createStockMovement, LOT } from '@test/sampleFactories'
import { readSampleRules } from '../api/readSampleRules'
import { findNextLot, validateSamples } from './sampleRules'

const CALL = { repId: USER_ID, doctorId: 'doctor', callDate: '2026-03-10' }

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const readRules = () => readSampleRules(database.reader, CALL)

async function listMessages(...lines) {
  const sampleLines = lines.map(line => ({ ...LOT, qty: 1, ...line }))
  return validateSamples(await readRules(), { sampleLines, signature: null }).map(error => error.message)
}

test('without stock or rules, a product and a quantity suffice', async () => {
  await createCatalogEntry(database)

  expect(await listMessages({ lotNumber: null, qty: 999 })).toEqual([])
})

describe('stock', () => {
  test('the next lot is the first to expire that is valid and not empty', async () => {
    await createStockMovement(database, { lotNumber: 'EXPIRED', expiryDate: '2026-03-09' })
    await createStockMovement(database, { qty: 5, expiryDate: '2026-04-01' })
    await createSampleCall(database, 5)
    await createStockMovement(database, { lotNumber: 'LATER', expiryDate: '2026-12-01' })
    await createStockMovement(database, { lotNumber: 'NEXT', expiryDate: '2026-05-01' })

    expect(findNextLot(await readRules(), 'Tensora', [])).toMatchObject({ lotNumber: 'NEXT' })
  })

  test('the whole balance can be given on the expiry date', async () => {
    await createStockMovement(database, { qty: 5, expiryDate: CALL.callDate })

    expect(await listMessages({ qty: 5 })).toEqual([])
  })

  test('more than the balance is blocked', async () => {
    await createStockMovement(database, { qty: 5 })

    expect(await listMessages({ qty: 6 })).toEqual(['Only 5 are left in this lot.'])
  })

  test('an expired lot is blocked', async () => {
    await createStockMovement(database, { expiryDate: '2026-03-09' })

    expect(await listMessages({})).toEqual([expect.stringContaining('This lot expired on 9 Mar')])
  })

  test('an issued product needs a lot', async () => {
    await createStockMovement(database)

    expect(await listMessages({ lotNumber: null })).toEqual(['Choose the lot that you gave.'])
  })

  test('an issued product without a valid lot is blocked', async () => {
    await createStockMovement(database, { expiryDate: '2026-03-09' })

    expect(await listMessages({ lotNumber: null })).toEqual([expect.stringContaining('used up or expired')])
  })
})

describe('a yearly limit of 10', () => {
  beforeEach(() => createCatalogEntry(database, { yearlySampleLimit: 10 }))

  test("counts a colleague's earlier call", async () => {
    await createSampleCall(database, 6, { ...CALL, repId: 'colleague', callDate: '2026-01-01' })

    expect(await listMessages({ qty: 5 })).toEqual(['The yearly limit is 10. This doctor can have 4 more.'])
  })

  test.each([{ callDate: '2025-12-31' }, { doctorId: 'other' }])('ignores a call with %o', async fields => {
    await createSampleCall(database, 6, { ...CALL, ...fields })

    expect(await listMessages({ qty: 10 })).toEqual([])
  })

  test('ignores a voided call', async () => {
    const call = await createSampleCall(database, 6, CALL)
    await createCallVoid(database, { callId: call.id })

    expect(await listMessages({ qty: 10 })).toEqual([])
  })

  test('sums the lots of one call', async () => {
    expect(await listMessages({ qty: 6 }, { lotNumber: 'T2', qty: 6 })).toHaveLength(2)
  })
})

test('a required signature is missing', async () => {
  await createCatalogEntry(database, { requiresSignature: true })

  expect(await listMessages({})).toEqual(['Ask the doctor to sign for these samples.'])
})
