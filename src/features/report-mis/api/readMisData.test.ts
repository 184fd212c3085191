import { createCallVoid, createOpenCall, createSampleLine } from '@test/callFactories'
import { createCall, createDoctor, createPlan, createTestDatabase, createUser, USER_ID } from '@test/database'
import { planDoctor } from '@test/planFactories'
import { createMonthScope } from '@test/reportScopes'
import { addDays, getToday } from '@/shared/lib'
import { getMisFigures } from '../model/figures'
import { readMisData } from './readMisData'

const NOVEMBER = { date: '2026-11-01' }

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

const readData = (scopeFields?) => readMisData(database.reader, createMonthScope(scopeFields))
const readFigures = async (scopeFields?) => getMisFigures(await readData(scopeFields))

test('a draft adds no call, sample or product', async () => {
  const call = await createOpenCall(database, { productsDiscussed: ['Tensora'] })
  await createSampleLine(database, { callId: call.id })

  expect(await readData()).toMatchObject({ callCount: 0, samples: [], products: [] })
})

test('a voided call adds no call, sample or product', async () => {
  const call = await createCall(database)
  await createSampleLine(database, { callId: call.id })
  await createCallVoid(database, { callId: call.id })

  expect(await readData()).toMatchObject({ callCount: 0, samples: [], products: [] })
})

test("a colleague's call in the same territory does not count", async () => {
  await createCall(database, { repId: 'colleague' })

  expect((await readData()).callCount).toBe(0)
})

test("a call at 23:50 on a month's last day stays in that month in another time zone", async () => {
  // This instant is in December in every time zone east of UTC-12.
  const checkInAt = new Date('2026-11-30T23:50:00-12:00').toISOString()
  await createCall(database, { callDate: '2026-11-30', checkInAt })

  expect((await readData(NOVEMBER)).callCount).toBe(1)
  expect((await readData({ date: '2026-12-01' })).callCount).toBe(0)
})

test('3 calls on 2 dates average 1.5', async () => {
  for (const callDate of ['2026-11-02', '2026-11-02', '2026-11-20']) {
    await createCall(database, { callDate })
  }

  expect((await readFigures(NOVEMBER)).callAverage.value).toBe(1.5)
})

test('3 calls by 2 members on one date average 1.5', async () => {
  for (const repId of ['a', 'a', 'b']) {
    await createCall(database, { repId })
  }

  expect((await readFigures({ repIds: ['a', 'b'] })).callAverage.value).toBe(1.5)
})

test("a team's call average is described per person", async () => {
  await createCall(database, { repId: 'a' })
  await createCall(database, { repId: 'b' })

  expect((await readFigures({ repIds: ['a', 'b'] })).callAverage.detail).toBe('a day per person')
})

test('a period without calls has no call average', async () => {
  expect((await readFigures()).callAverage.value).toBeNull()
})

test('1 call against 2 plans is 50%', async () => {
  await createPlan(database, { status: 'missed' })
  await createCall(database, { planId: (await createPlan(database, { status: 'done' })).id })

  expect((await readFigures()).calls).toMatchObject({ value: 1, detail: 'of 2 planned · 50%' })
})

test('a call without a plan counts as made and as unplanned', async () => {
  await createCall(database, { planId: 'plan' })
  await createCall(database, { planId: null })

  expect(await readData()).toMatchObject({ callCount: 2, unplannedCount: 1 })
})

test('a plan whose call was voided counts as planned but not as done', async () => {
  const plan = await createPlan(database, { status: 'done' })
  await createCallVoid(database, { callId: (await createCall(database, { planId: plan.id })).id })
  await createPlan(database, { status: 'done' })

  expect(await readData()).toMatchObject({ planCount: 2, donePlanCount: 1 })
})

test('a plan dated after today does not count', async () => {
  const { id: doctorId } = await createDoctor(database)
  const range = { startDate: getToday(), endDate: addDays(getToday(), 1) }
  await createPlan(database, { doctorId, date: range.startDate })
  await createPlan(database, { doctorId, date: range.endDate })

  expect((await readMisData(database.reader, { ...createMonthScope(), range })).planCount).toBe(1)
})

test('a pending plan does not count if its doctor no longer syncs to the representative', async () => {
  await createUser(database, { id: USER_ID })
  const doctor = await createDoctor(database, { ownerId: 'colleague', territoryId: 'other' })
  await createPlan(database, { doctorId: doctor.id })

  expect((await readData()).planCount).toBe(0)
})

test("a pending plan for a colleague's doctor in the same territory counts", async () => {
  await createUser(database, { id: USER_ID })
  await createPlan(database, { doctorId: (await createDoctor(database, { ownerId: 'colleague' })).id })

  expect((await readData()).planCount).toBe(1)
})

test.each([
  { change: 'was deactivated', doctorFields: { active: false } },
  { change: 'was reassigned', doctorFields: { ownerId: 'colleague', territoryId: 'other' } },
])('a past plan without a call still counts after its doctor $change', async ({ doctorFields }) => {
  await createUser(database, { id: USER_ID })
  await planDoctor(database, NOVEMBER, doctorFields)

  expect((await readData(NOVEMBER)).planCount).toBe(1)
})

test('a past plan without a call still counts after its doctor left the device', async () => {
  await createPlan(database, { ...NOVEMBER, doctorId: 'withdrawn' })

  expect((await readData(NOVEMBER)).planCount).toBe(1)
})

test("a manager's own pending plan for a team member's doctor counts", async () => {
  await createUser(database, { id: USER_ID, role: 'manager' })
  await planDoctor(database, {}, { ownerId: 'member', territoryId: 'other' })

  expect((await readData()).planCount).toBe(1)
})

test('assigns each call to one chart bucket', async () => {
  for (const callDate of ['2026-11-07', '2026-11-08', '2026-11-30']) {
    await createCall(database, { callDate })
  }

  expect((await readData(NOVEMBER)).buckets.map(bucket => bucket.callCount)).toEqual([1, 1, 0, 0, 1])
})

test('sums samples by product, largest first', async () => {
  for (const [product, qty] of [
    ['Glycora', 4],
    ['Tensora', 2],
    ['Tensora', 3],
  ]) {
    await createSampleLine(database, { callId: (await createCall(database)).id, product, qty })
  }

  expect((await readData()).samples).toEqual([
    { product: 'Tensora', sampleCount: 5 },
    { product: 'Glycora', sampleCount: 4 },
  ])
})

test('ranks products by the calls that discussed them', async () => {
  await createCall(database, { productsDiscussed: ['Glycora', 'Tensora'] })
  await createCall(database, { productsDiscussed: ['Tensora'] })

  expect((await readData()).products).toEqual([
    { product: 'Tensora', callCount: 2 },
    { product: 'Glycora', callCount: 1 },
  ])
})
