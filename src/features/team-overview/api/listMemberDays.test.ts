import { createCallVoid } from '@test/callFactories'
import {
  createCall,
  createDoctor,
  createPlan,
  createTestDatabase,
  createUser,
  UPDATED_AT,
  USER_ID,
} from '@test/database'
import { planDoctor } from '@test/planFactories'
import { userSyncTimes } from '@/shared/database'
import { getToday } from '@/shared/lib'
import { listMemberDays } from './listMemberDays'

let database, member

beforeEach(async () => {
  database = await createTestDatabase()
  member = await createUser(database, { id: USER_ID })
})

const readDay = async () => (await listMemberDays(database.reader, [member], getToday()))[0]

test("the plan counts cover only the member's undeleted plans of the date", async () => {
  for (const fields of [
    { status: 'done' },
    {},
    { deletedAt: UPDATED_AT },
    { date: '2026-01-01' },
    { repId: 'other' },
  ]) {
    await createPlan(database, { doctorId: (await createDoctor(database)).id, ...fields })
  }

  expect(await readDay()).toMatchObject({ planCount: 2, donePlanCount: 1 })
})

test('a pending plan that the member cannot see does not count', async () => {
  await planDoctor(database, {}, { ownerId: 'colleague', territoryId: 'other' })

  expect(await readDay()).toMatchObject({ planCount: 0 })
})

test('a call without a plan counts as unplanned', async () => {
  await createCall(database)
  await createCall(database, { planId: 'plan' })

  expect(await readDay()).toMatchObject({ callCount: 2, unplannedCallCount: 1 })
})

test('the last call can be on an earlier date', async () => {
  await createCall(database, { callDate: '2026-01-01', checkInAt: UPDATED_AT })

  expect(await readDay()).toMatchObject({ callCount: 0, lastCallAt: UPDATED_AT })
})

test('a voided call is ignored', async () => {
  await createCallVoid(database, { callId: (await createCall(database)).id })

  expect(await readDay()).toMatchObject({ callCount: 0, lastCallAt: null })
})

test('the last sync comes from user_sync_times', async () => {
  await database.runTransaction(executor =>
    executor.insert(userSyncTimes).values({ userId: USER_ID, lastSyncAt: UPDATED_AT }),
  )

  expect(await readDay()).toMatchObject({ lastSyncAt: UPDATED_AT })
})
