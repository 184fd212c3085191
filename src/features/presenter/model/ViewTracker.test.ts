import { createCall, createTestDatabase, USER_ID } from '@test/database'
import { calls, viewEvents, viewSummaries } from '@/shared/database'
import { createId } from '@/shared/lib'
import { finalizeViewEvents } from '../api/viewEvents'
import { ViewTracker } from './ViewTracker'

afterEach(() => jest.restoreAllMocks())

async function startTracking({ hasCall = false } = {}) {
  const database = await createTestDatabase()
  const callId = hasCall ? (await createCall(database, { status: 'draft' })).id : null
  const subject = { callId, repId: USER_ID, collateralId: createId(), collateralVersion: 1 }
  const onWriteResult = jest.fn()
  let nowMs = 0
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs)

  function createTracker() {
    const tracker = new ViewTracker(database, subject, onWriteResult)
    tracker.startView(1)
    tracker.resumeTiming()
    return tracker
  }

  return {
    database,
    onWriteResult,
    createTracker,
    tracker: createTracker(),
    advanceClock: seconds => (nowMs += seconds * 1000),
    listEvents: () => database.reader.select().from(viewEvents).orderBy(viewEvents.slideIndex),
  }
}

test('each slide gets its own duration', async () => {
  const { tracker, advanceClock, listEvents } = await startTracking()
  advanceClock(10)
  tracker.startView(2)
  advanceClock(4)

  tracker.finalizeViews()

  expect(await listEvents()).toMatchObject([
    { slideIndex: 1, seconds: 10 },
    { slideIndex: 2, seconds: 4 },
  ])
})

test('a view under one second is stored as zero seconds', async () => {
  const { tracker, advanceClock, listEvents } = await startTracking()
  advanceClock(0.9)

  tracker.finalizeViews()

  expect(await listEvents()).toMatchObject([{ seconds: 0 }])
})

test('paused time is not counted', async () => {
  const { tracker, advanceClock, listEvents } = await startTracking()
  advanceClock(3)
  tracker.pauseTiming()
  advanceClock(600)
  tracker.resumeTiming()
  advanceClock(2)

  tracker.finalizeViews()

  expect(await listEvents()).toMatchObject([{ seconds: 5 }])
})

test("a change of the device's clock does not change the duration", async () => {
  const { tracker, advanceClock, listEvents } = await startTracking()
  advanceClock(3)
  jest.spyOn(Date, 'now').mockReturnValue(0)

  tracker.finalizeViews()

  expect(await listEvents()).toMatchObject([{ seconds: 3 }])
})

test('a library view becomes pending only when it is final', async () => {
  const { tracker, listEvents } = await startTracking()
  expect(await listEvents()).toEqual([])

  tracker.finalizeViews()

  expect(await listEvents()).toMatchObject([{ callId: null, syncState: 'pending' }])
})

test('recovery keeps the last checkpoint of an interrupted presentation', async () => {
  const { database, tracker, advanceClock, listEvents } = await startTracking({ hasCall: true })
  tracker.setLiked(true)
  advanceClock(7)
  tracker.saveCheckpoint()

  await database.runTransaction(finalizeViewEvents)

  expect(await listEvents()).toMatchObject([{ seconds: 7, liked: true }])
})

test('removing a like also clears it from an earlier presentation in the call', async () => {
  const { tracker, createTracker, listEvents } = await startTracking({ hasCall: true })
  tracker.setLiked(true)
  tracker.finalizeViews()
  const secondTracker = createTracker()

  secondTracker.setLiked(false)
  secondTracker.finalizeViews()

  expect(await listEvents()).toMatchObject([{ liked: false }, { liked: false }])
})

test('a refused checkpoint is reported', async () => {
  const { database, tracker, onWriteResult, listEvents } = await startTracking({ hasCall: true })
  await database.runTransaction(executor => executor.delete(calls))

  tracker.saveCheckpoint()
  await listEvents()

  expect(onWriteResult).toHaveBeenLastCalledWith(false)
})

test("a checkpoint that is recovered after the submission is in its call's summary", async () => {
  const { database, tracker, advanceClock } = await startTracking({ hasCall: true })
  advanceClock(10)
  tracker.saveCheckpoint()
  await database.runTransaction(executor => executor.update(calls).set({ status: 'submitted' }))

  await database.runTransaction(executor => finalizeViewEvents(executor))

  expect(await database.reader.select().from(viewSummaries)).toMatchObject([
    { slideIndexes: '1', seconds: '10' },
  ])
})
