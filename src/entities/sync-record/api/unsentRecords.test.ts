import {
  createCall,
  createPlan,
  createTestDatabase,
  defineFactory,
  UPDATED_AT,
  USER_ID,
} from '@test/database'
import { viewEvents } from '@/shared/database'
import { countUnsentItems } from './unsentRecords'

const createLibraryView = defineFactory(viewEvents, () => ({
  repId: USER_ID,
  collateralId: 'collateral',
  slideIndex: 1,
  startedAt: UPDATED_AT,
  seconds: 5,
}))

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

const getPendingCount = async () => (await countUnsentItems(database.reader)).pendingCount

test('a call with its completed plan and its next plan counts as one item', async () => {
  const call = await createCall(database, { syncState: 'pending' })
  await createPlan(database, { syncState: 'pending', sourceCallId: call.id, status: 'done' })
  await createPlan(database, { syncState: 'pending', sourceCallId: call.id })

  expect(await getPendingCount()).toBe(1)
})

test('an edit of a plan counts once its call is synced', async () => {
  const call = await createCall(database)
  await createPlan(database, { syncState: 'pending', sourceCallId: call.id })

  expect(await getPendingCount()).toBe(1)
})

test('a draft call is not counted', async () => {
  await createCall(database, { syncState: 'pending', status: 'draft' })

  expect(await getPendingCount()).toBe(0)
})

test('a library view is not counted', async () => {
  await createLibraryView(database, { syncState: 'pending' })

  expect(await getPendingCount()).toBe(0)
})

test('a rejected record is counted separately', async () => {
  await createCall(database, { syncState: 'failed' })

  expect(await countUnsentItems(database.reader)).toEqual({ pendingCount: 0, rejectedCount: 1 })
})
