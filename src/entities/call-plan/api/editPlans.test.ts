import { createCallVoid } from '@test/callFactories'
import { createCall, createDoctor, createTestDatabase, USER_ID } from '@test/database'
import { getRelativeDate, planDoctor } from '@test/planFactories'
import { callPlans } from '@/shared/database'
import { createId, deriveId, getToday } from '@/shared/lib'
import { addPlans, MAX_PLANS_PER_DAY, movePlan, removePlan, savePlanOrder } from './editPlans'
import { listDayPlans } from './queries'

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

const runWrite = (write, variables) => database.runTransaction(executor => write(executor, variables))
const addDoctors = (doctorIds, date = getToday()) => runWrite(addPlans, { repId: USER_ID, date, doctorIds })
const listTodayPlans = () => listDayPlans(database.reader, USER_ID, getToday())

describe('addPlans', () => {
  test('appends the doctors in the given order', async () => {
    const { doctorId } = await planDoctor(database)
    const newIds = [(await createDoctor(database)).id, (await createDoctor(database)).id]

    await addDoctors(newIds)

    expect((await listTodayPlans()).map(plan => plan.doctor.id)).toEqual([doctorId, ...newIds])
  })

  test.each([
    ['planned', 'planned'],
    ['missed', 'planned'],
    ['done', 'done'],
  ])('leaves an existing %s plan as one %s plan', async (status, expectedStatus) => {
    const { doctorId } = await planDoctor(database, { status })

    await addDoctors([doctorId])

    expect(await listTodayPlans()).toMatchObject([{ status: expectedStatus }])
  })

  test('keeps the stored status of a plan whose call was voided', async () => {
    const { id: planId, doctorId } = await planDoctor(database, { status: 'done' })
    await createCallVoid(database, { callId: (await createCall(database, { doctorId, planId })).id })

    await addDoctors([doctorId])

    expect(await database.reader.select().from(callPlans)).toMatchObject([{ status: 'done' }])
  })

  test('refuses a past date', async () => {
    const { id } = await createDoctor(database)

    await expect(addDoctors([id], getRelativeDate(-1))).rejects.toMatchObject({ code: 'plan_date_past' })
  })

  test('refuses an inactive doctor', async () => {
    const { id } = await createDoctor(database, { active: false })

    await expect(addDoctors([id])).rejects.toMatchObject({ code: 'plan_doctor_inactive' })
  })

  test('accepts the daily limit', async () => {
    const doctors = await Promise.all(Array.from({ length: MAX_PLANS_PER_DAY }, () => createDoctor(database)))

    await addDoctors(doctors.map(doctor => doctor.id))

    expect(await listTodayPlans()).toHaveLength(MAX_PLANS_PER_DAY)
  })

  test('refuses to exceed the daily limit', async () => {
    await planDoctor(database)
    const doctorIds = Array.from({ length: MAX_PLANS_PER_DAY }, () => createId())

    await expect(addDoctors(doctorIds)).rejects.toMatchObject({ code: 'plan_limit_exceeded' })
  })
})

describe('movePlan', () => {
  test('writes a tombstone and a plan with the derived ID', async () => {
    const { id: planId, doctorId } = await planDoctor(database)
    const date = getRelativeDate(1)

    await runWrite(movePlan, { planId, date })

    expect(await database.reader.select().from(callPlans).orderBy(callPlans.date)).toMatchObject([
      { id: planId, deletedAt: expect.any(String), syncState: 'pending' },
      { id: deriveId(USER_ID, doctorId, date), deletedAt: null, syncState: 'pending' },
    ])
  })

  test('can move a plan back to its original date', async () => {
    const { id: doctorId } = await createDoctor(database)
    const [today, tomorrow] = [getToday(), getRelativeDate(1)]
    await addDoctors([doctorId])
    await runWrite(movePlan, { planId: deriveId(USER_ID, doctorId, today), date: tomorrow })

    await runWrite(movePlan, { planId: deriveId(USER_ID, doctorId, tomorrow), date: today })

    expect(await listTodayPlans()).toMatchObject([{ status: 'planned' }])
  })

  test('keeps the plan if the new date is refused', async () => {
    const { id: planId } = await planDoctor(database)

    await expect(runWrite(movePlan, { planId, date: getRelativeDate(-1) })).rejects.toThrow()

    expect(await listTodayPlans()).toMatchObject([{ id: planId }])
  })
})

describe.each([
  ['done', { status: 'done' }],
  ['missed', { status: 'missed' }],
  ['past', { date: getRelativeDate(-1) }],
])('a %s plan', (_name, planFields) => {
  const expectedError = { code: 'plan_not_pending' }

  test('cannot be removed', async () => {
    const { id } = await planDoctor(database, planFields)

    await expect(runWrite(removePlan, id)).rejects.toMatchObject(expectedError)
  })

  test('cannot be moved', async () => {
    const { id: planId } = await planDoctor(database, planFields)

    await expect(runWrite(movePlan, { planId, date: getRelativeDate(1) })).rejects.toMatchObject(
      expectedError,
    )
  })
})

test('savePlanOrder sets the visiting order', async () => {
  const firstPlan = await planDoctor(database, { sortOrder: 0 })
  const secondPlan = await planDoctor(database, { sortOrder: 1 })

  await runWrite(savePlanOrder, [secondPlan.id, firstPlan.id])

  expect(await listTodayPlans()).toMatchObject([{ id: secondPlan.id }, { id: firstPlan.id }])
})
