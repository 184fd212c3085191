import { isNull } from 'drizzle-orm'
import { createCall, createDoctor, createPlan, createTestDatabase, createUser, USER_ID } from '@test/database'
import { findDoctor } from '@/entities/doctor'
import { callPlans } from '@/shared/database'
import { addDays, createId, getToday } from '@/shared/lib'
import { removeDoctor } from './doctorStatus'

let database
let doctorId

beforeEach(async () => {
  database = await createTestDatabase()
  doctorId = (await createDoctor(database)).id
})

const applyRemoval = removal =>
  database.runTransaction(executor => removeDoctor(executor, { doctorId, userId: USER_ID, removal }))
const listPlans = () => database.reader.select().from(callPlans).where(isNull(callPlans.deletedAt))

test('a doctor without calls is deleted', async () => {
  await applyRemoval('delete')

  expect(await findDoctor(database.reader, doctorId)).toBeUndefined()
})

test.each(['submitted', 'draft'])('deleting a doctor with a %s call deactivates the doctor', async status => {
  await createCall(database, { doctorId, status })

  await applyRemoval('delete')

  expect(await findDoctor(database.reader, doctorId)).toMatchObject({ active: false })
})

test('a removal deletes upcoming plans', async () => {
  await createPlan(database, { doctorId })

  await applyRemoval('deactivate')

  expect(await listPlans()).toEqual([])
})

test("a manager's removal deletes the upcoming plans of the team", async () => {
  const rep = await createUser(database, { id: createId(), managerId: USER_ID })
  await createPlan(database, { doctorId, repId: rep.id })

  await applyRemoval('deactivate')

  expect(await listPlans()).toEqual([])
})

test.each([
  ['a past plan', { date: addDays(getToday(), -1) }],
  ['a done plan', { status: 'done' }],
  ['the plan of a colleague', { repId: createId() }],
])('a removal keeps %s', async (_description, fields) => {
  await createPlan(database, { doctorId, ...fields })

  await applyRemoval('deactivate')

  expect(await listPlans()).toHaveLength(1)
})
