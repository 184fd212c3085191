import { createDoctor, createPlan, createTestDatabase, UPDATED_AT, USER_ID } from '@test/database'
import { getRelativeDate } from '@test/planFactories'
import { getToday } from '@/shared/lib'
import { findNextPlan } from './findNextPlan'

let database
let doctorId

beforeEach(async () => {
  database = await createTestDatabase()
  doctorId = (await createDoctor(database)).id
})

const findPlanAs = role => findNextPlan(database.reader, doctorId, { id: USER_ID, role }, getToday())

test('the earliest pending plan is the next one', async () => {
  await createPlan(database, { doctorId, date: getRelativeDate(9) })
  await createPlan(database, { doctorId, date: getRelativeDate(2) })

  expect(await findPlanAs('rep')).toMatchObject({ date: getRelativeDate(2) })
})

test.each([
  ['a past plan', { date: getRelativeDate(-1) }],
  ['a done plan', { status: 'done' }],
  ['a removed plan', { deletedAt: UPDATED_AT }],
  ['the plan of a colleague', { repId: 'colleague' }],
])('for a representative, %s is ignored', async (_description, fields) => {
  await createPlan(database, { doctorId, ...fields })

  expect(await findPlanAs('rep')).toBeUndefined()
})

test('a manager sees the plan of a representative', async () => {
  await createPlan(database, { doctorId, repId: 'representative' })

  expect(await findPlanAs('manager')).toMatchObject({ repId: 'representative' })
})
