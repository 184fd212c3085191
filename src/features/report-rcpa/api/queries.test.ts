import { createCatalogEntry, createTestDatabase, UPDATED_AT } from '@test/database'
import { createRcpaEntry, getShareLines } from '@test/rcpaFactories'
import { createMonthScope } from '@test/reportScopes'
import { formatOwnShare } from '@/entities/rcpa'
import { computeShareChange } from '../model/figures'
import { listEntryShares } from './entries'
import { listDoctorShares, readRcpaData } from './queries'

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const readData = (scopeFields?) => readRcpaData(database.reader, createMonthScope(scopeFields))

test('the share comes from summed units, not from averaged percentages', async () => {
  await createRcpaEntry(database, { lines: getShareLines(9, 1) })
  await createRcpaEntry(database, { lines: getShareLines(21, 69) })

  expect(formatOwnShare((await readData()).totals)).toBe('30%')
})

test('zero units read as no data for the period, the product and the doctor', async () => {
  await createRcpaEntry(database, { lines: getShareLines(0, 0) })

  const { totals, products, topDoctors } = await readData()

  expect([totals, ...products, ...topDoctors].map(formatOwnShare)).toEqual(['No data', 'No data', 'No data'])
})

test.each([
  ['a deleted entry', { deletedAt: UPDATED_AT }],
  ["a colleague's entry", { repId: 'colleague' }],
  ['an entry of another period', { date: '2020-01-01' }],
])('%s does not count', async (_name, fields) => {
  await createRcpaEntry(database, fields)

  expect(await readData()).toMatchObject({ entryCount: 0, totals: { totalUnits: 0 }, topDoctors: [] })
})

test('"pressol " and "Pressol" are one brand', async () => {
  for (const [brand, units] of [
    ['pressol ', 20],
    ['Pressol', 25],
    ['Vasonil', 40],
  ]) {
    await createRcpaEntry(database, { lines: [{ brand, units, isOwn: false }] })
  }

  expect(await readData()).toMatchObject({
    competitors: [
      { brand: 'Pressol', units: 45 },
      { brand: 'Vasonil', units: 40 },
    ],
    products: [{ topCompetitor: 'Pressol' }],
  })
})

test('a catalog product without audits follows the audited products', async () => {
  await createCatalogEntry(database, { name: 'Osteva' })
  await createCatalogEntry(database, { name: 'Tensora' })
  await createRcpaEntry(database, { lines: getShareLines(1, 3) })

  expect((await readData()).products.map(row => [row.product, formatOwnShare(row)])).toEqual([
    ['Tensora', '25%'],
    ['Osteva', 'No data'],
  ])
})

test('the trend ends with the selected period', async () => {
  await createRcpaEntry(database, { date: '2026-06-01', lines: getShareLines(1, 9) })
  await createRcpaEntry(database, { date: '2026-10-31', lines: getShareLines(2, 8) })
  await createRcpaEntry(database, { date: '2026-11-01', lines: getShareLines(3, 7) })

  const { trend } = await readData({ date: '2026-11-01' })

  expect(trend.map(formatOwnShare)).toEqual(['10%', 'No data', 'No data', 'No data', '20%', '30%'])
})

test.each([
  [{ ownUnits: 27, totalUnits: 100 }, 3],
  [{ ownUnits: 1, totalUnits: 2 }, -20],
  [{ ownUnits: 0, totalUnits: 0 }, null],
])('the change from %j to a share of 30 percent is %j points', (previousTotals, expectedChange) => {
  expect(computeShareChange({ ownUnits: 30, totalUnits: 100 }, previousTotals)).toBe(expectedChange)
})

test.each([
  ['competitorUnits', ['Large', 'Small', 'Empty']],
  ['highestShare', ['Large', 'Small', 'Empty']],
  ['lowestShare', ['Small', 'Large', 'Empty']],
])('orders doctors by %s', async (order, expectedNames) => {
  await createRcpaEntry(database, { doctorName: 'Empty', lines: getShareLines(0, 0) })
  await createRcpaEntry(database, { doctorName: 'Small', lines: getShareLines(1, 9) })
  await createRcpaEntry(database, { doctorName: 'Large', lines: getShareLines(50, 50) })

  const doctors = await listDoctorShares(database.reader, { scope: createMonthScope(), order })

  expect(doctors.map(doctor => doctor.name)).toEqual(expectedNames)
})

test("a product's entries total only that product's lines", async () => {
  await createRcpaEntry(database, { lines: [...getShareLines(3, 7), ...getShareLines(50, 50, 'Glycora')] })

  const entries = await listEntryShares(database.reader, { scope: createMonthScope(), product: 'Tensora' })

  expect(entries).toMatchObject([{ ownUnits: 3, totalUnits: 10 }])
})

test('an own brand is never the top competitor', async () => {
  await createRcpaEntry(database, { lines: getShareLines(70, 30) })

  expect((await readData()).products).toMatchObject([{ topCompetitor: 'Pressol' }])
})
