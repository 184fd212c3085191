import { createCallVoid } from '@test/callFactories'
import { createCall, createPlan, createTestDatabase, UPDATED_AT, USER_ID } from '@test/database'
import { getRelativeDate, planDoctor } from '@test/planFactories'
import { getDateRange, getToday } from '@/shared/lib'
import { countPlansByDate, listDayPlans } from './queries'

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

test.each([
  { dayOffset: -1, status: 'planned', expectedStatus: 'missed' },
  { dayOffset: -1, status: 'done', expectedStatus: 'done' },
  { dayOffset: 0, status: 'planned', expectedStatus: 'planned' },
])(
  'status $status at day offset $dayOffset reads as $expectedStatus',
  async ({ dayOffset, status, expectedStatus }) => {
    const { date } = await planDoctor(database, { date: getRelativeDate(dayOffset), status })

    expect(await listDayPlans(database.reader, USER_ID, date)).toMatchObject([{ status: expectedStatus }])
  },
)

test.each([{ active: false }, { deletedAt: UPDATED_AT }])(
  'a pending plan is hidden if its doctor has %j',
  async doctorFields => {
    await planDoctor(database, {}, doctorFields)

    expect(await listDayPlans(database.reader, USER_ID, getToday())).toEqual([])
  },
)

test('a done plan stays after its doctor is deactivated', async () => {
  await planDoctor(database, { status: 'done' }, { active: false })

  expect(await listDayPlans(database.reader, USER_ID, getToday())).toHaveLength(1)
})

test('the counts include only the plans that the day lists', async () => {
  await planDoctor(database)
  await planDoctor(database, { status: 'done' })
  await planDoctor(database, { deletedAt: UPDATED_AT })
  await planDoctor(database, { repId: 'colleague' })
  await planDoctor(database, {}, { active: false })

  const counts = await countPlansByDate(database.reader, USER_ID, getDateRange(getToday(), 'month'))

  expect(counts).toEqual([{ date: getToday(), planCount: 2, doneCount: 1 }])
})

test.each([
  [0, true],
  [1, false],
])(
  "with a next visit at day offset %i, isNextVisit of today's plan is %s",
  async (dayOffset, isNextVisit) => {
    const { doctorId } = await planDoctor(database)
    await createCall(database, {
      doctorId,
      callDate: getRelativeDate(-7),
      nextVisit: getRelativeDate(dayOffset),
    })

    expect(await listDayPlans(database.reader, USER_ID, getToday())).toMatchObject([{ isNextVisit }])
  },
)

describe('a plan whose doctor is no longer on the device', () => {
  const doctorId = 'moved-doctor'
  const date = getRelativeDate(-1)

  test('is listed if its date is past', async () => {
    await createPlan(database, { doctorId, date })

    expect(await listDayPlans(database.reader, USER_ID, date)).toMatchObject([
      { status: 'missed', doctor: null },
    ])
  })

  test('is counted if its date is past', async () => {
    await createPlan(database, { doctorId, date })

    expect(await countPlansByDate(database.reader, USER_ID, getDateRange(date, 'day'))).toMatchObject([
      { planCount: 1 },
    ])
  })

  test('takes the name from a call', async () => {
    await createPlan(database, { doctorId, date })
    await createCall(database, { doctorId, doctorName: 'Dr. Moved' })

    expect(await listDayPlans(database.reader, USER_ID, date)).toMatchObject([{ doctorName: 'Dr. Moved' }])
  })

  test('is hidden if it is pending', async () => {
    await createPlan(database, { doctorId })

    expect(await listDayPlans(database.reader, USER_ID, getToday())).toEqual([])
  })
})

describe('a plan whose call was voided', () => {
  let callFields

  beforeEach(async () => {
    const { id: planId, doctorId } = await planDoctor(database, { status: 'done' })
    callFields = { planId, doctorId }
    await createCallVoid(database, { callId: (await createCall(database, callFields)).id })
  })

  test('reads as missed', async () => {
    expect(await listDayPlans(database.reader, USER_ID, getToday())).toMatchObject([{ status: 'missed' }])
  })

  test('is not counted as done', async () => {
    const counts = await countPlansByDate(database.reader, USER_ID, getDateRange(getToday(), 'day'))

    expect(counts).toMatchObject([{ planCount: 1, doneCount: 0 }])
  })

  test('is done with the call that replaces it', async () => {
    const { id: callId } = await createCall(database, callFields)

    expect(await listDayPlans(database.reader, USER_ID, getToday())).toMatchObject([
      { status: 'done', callId },
    ])
  })
})
