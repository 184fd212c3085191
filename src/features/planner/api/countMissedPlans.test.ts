import { getToday } from '@/shared/lib'
import { createCall, createPlan, createTestDatabase, USER_ID } from '@test/database'
import { getRelativeDate, planDoctor } from '@test/planFactories'
import { countMissedPlans } from './countMissedPlans'

const date = getRelativeDate(-2)

let database
let doctorId

beforeEach(async () => {
  database = await createTestDatabase()
  doctorId = (await planDoctor(database, { date })).doctorId
})

const readCount = () => countMissedPlans(database.reader, USER_ID, getToday())

test('counts the plans of the last planned date that are not done', async () => {
  await planDoctor(database, { date, status: 'missed' })
  await planDoctor(database, { date, status: 'done' })
  await planDoctor(database, { date: getRelativeDate(-3) })

  expect(await readCount()).toEqual({ date, planCount: 2 })
})

test('excludes a doctor with a pending plan', async () => {
  await createPlan(database, { doctorId })

  expect(await readCount()).toBeUndefined()
})

test('excludes a doctor with a later call', async () => {
  await createCall(database, { doctorId })

  expect(await readCount()).toBeUndefined()
})
