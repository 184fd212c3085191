import { isNull } from 'drizzle-orm'
import { createDoctor, createPlan, createTestDatabase, createUser } from '@test/database'
import { planDoctor } from '@test/planFactories'
import { callPlans, doctors } from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import { assertDoctorCount, reassignDoctors } from './editDoctors'

let database, manager, previousOwner, newOwner, doctor

beforeEach(async () => {
  database = await createTestDatabase()
  manager = await createUser(database, { role: 'manager' })
  previousOwner = await createUser(database, { managerId: manager.id })
  newOwner = await createUser(database, { managerId: manager.id, territoryId: 'north' })
  doctor = await createDoctor(database, { ownerId: previousOwner.id })
})

const createDoctorPlan = (fields = {}) =>
  createPlan(database, { repId: previousOwner.id, doctorId: doctor.id, ...fields })
const listUndeletedPlans = () => database.reader.select().from(callPlans).where(isNull(callPlans.deletedAt))
const reassignDoctor = (planAction = 'move') =>
  database.runTransaction(executor =>
    reassignDoctors(executor, manager, {
      doctorIds: [doctor.id],
      ownerId: newOwner.id,
      territoryId: 'north',
      planAction,
    }),
  )

test('a reassignment changes only the owner and the territory', async () => {
  await reassignDoctor()

  expect(await database.reader.select().from(doctors)).toMatchObject([
    { ownerId: newOwner.id, territoryId: 'north', changedFields: ['ownerId', 'territoryId'] },
  ])
})

test('a moved plan keeps its date', async () => {
  const { date } = await createDoctorPlan({ date: addDays(getToday(), 3) })

  await reassignDoctor('move')

  expect(await listUndeletedPlans()).toMatchObject([{ repId: newOwner.id, territoryId: 'north', date }])
})

test('a removed plan is not created for the new owner', async () => {
  await createDoctorPlan()

  await reassignDoctor('remove')

  expect(await listUndeletedPlans()).toEqual([])
})

test.each([
  ['a done plan', () => ({ status: 'done' })],
  ['a past plan', () => ({ date: addDays(getToday(), -1) })],
  ["the new owner's plan", () => ({ repId: newOwner.id })],
  ["the manager's plan", () => ({ repId: manager.id })],
  ['the plan of a user outside the team', () => ({ repId: 'outside' })],
])('%s is unchanged', async (_name, getFields) => {
  const plan = await createDoctorPlan(getFields())

  await reassignDoctor('remove')

  expect(await listUndeletedPlans()).toEqual([plan])
})

test('the plan of a colleague who loses access to the doctor is moved too', async () => {
  const colleague = await createUser(database, { managerId: manager.id })
  await createDoctorPlan({ repId: colleague.id })

  await reassignDoctor()

  expect(await listUndeletedPlans()).toMatchObject([{ repId: newOwner.id }])
})

test("a move into the new owner's full day changes nothing", async () => {
  await createDoctorPlan()
  for (let index = 0; index < 40; index++) {
    await planDoctor(database, { repId: newOwner.id }, { ownerId: newOwner.id })
  }

  await expect(reassignDoctor()).rejects.toMatchObject({ code: 'plan_limit_exceeded' })

  expect(await database.reader.select().from(doctors)).toContainEqual(doctor)
})

test('more than 2,000 doctors are refused', () => {
  expect(() => assertDoctorCount(2000)).not.toThrow()
  expect(() => assertDoctorCount(2001)).toThrow('doctorCount 2001 exceeds 2000')
})
