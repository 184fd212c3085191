import { createTestDatabase, UPDATED_AT } from '@test/database'
import { createRcpaEntry, getShareLines } from '@test/rcpaFactories'
import { listProductTotals, listRcpaEntries, readUnitTotals } from './queries'

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

test("the totals sum the units of a doctor's entries", async () => {
  await createRcpaEntry(database, { doctorId: 'doctor', lines: getShareLines(9, 1) })
  await createRcpaEntry(database, { doctorId: 'doctor', lines: getShareLines(11, 79) })
  await createRcpaEntry(database, { doctorId: 'other', lines: getShareLines(50, 50) })

  expect(await readUnitTotals(database.reader, { doctorId: 'doctor' })).toEqual({
    ownUnits: 20,
    totalUnits: 100,
  })
})

test('the totals exclude a deleted entry', async () => {
  await createRcpaEntry(database, { deletedAt: UPDATED_AT, lines: getShareLines(30, 70) })

  expect(await readUnitTotals(database.reader, {})).toEqual({ ownUnits: 0, totalUnits: 0 })
})

test("a product's totals include only the brands that are compared with it", async () => {
  await createRcpaEntry(database, { lines: [...getShareLines(30, 70), ...getShareLines(1, 3, 'Glycora')] })

  expect(await listProductTotals(database.reader, {})).toEqual([
    { product: 'Tensora', ownUnits: 30, totalUnits: 100 },
    { product: 'Glycora', ownUnits: 1, totalUnits: 4 },
  ])
})

test('the list holds the newest entries up to the limit', async () => {
  for (const date of ['2026-03-02', '2026-03-03', '2026-03-01']) {
    await createRcpaEntry(database, { date })
  }

  expect(await listRcpaEntries(database.reader, {}, 2)).toMatchObject([
    { date: '2026-03-03', products: ['Tensora'] },
    { date: '2026-03-02', products: ['Tensora'] },
  ])
})

test('the list includes an entry without lines', async () => {
  await createRcpaEntry(database, { lines: [] })

  expect(await listRcpaEntries(database.reader, {}, 1)).toMatchObject([{ products: [], totalUnits: 0 }])
})
