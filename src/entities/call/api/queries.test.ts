import { createCallVoid, createOpenCall, createViewEvent } from '@test/callFactories'
import { createCollateral, createSlide } from '@test/collateralFactories'
import { createCall, createTestDatabase } from '@test/database'
import { findLastCallSummary, listViewedSlides } from './queries'

let database
beforeEach(async () => {
  database = await createTestDatabase()
})

test('repeated views of a slide merge into one row', async () => {
  const view = { callId: (await createCall(database)).id, collateralId: 'deck' }
  await createViewEvent(database, { ...view, seconds: 4, liked: true })
  await createViewEvent(database, { ...view, seconds: 6 })

  expect(await listViewedSlides(database.reader, view.callId)).toMatchObject([{ seconds: 10, liked: true }])
})

test('a viewed slide has the title of the version that was shown', async () => {
  const call = await createCall(database)
  const { id: collateralId } = await createCollateral(database, { version: 2 })
  await createSlide(database, { collateralId, version: 1, title: 'Old title' })
  await createSlide(database, { collateralId, version: 2, title: 'New title' })
  await createViewEvent(database, { callId: call.id, collateralId, collateralVersion: 1 })

  expect(await listViewedSlides(database.reader, call.id)).toMatchObject([{ title: 'Old title' }])
})

test('the last call summary skips drafts and voided calls', async () => {
  const countedCall = await createCall(database, { doctorId: 'a', callDate: '2026-03-01' })
  await createCallVoid(database, { callId: (await createCall(database, { doctorId: 'a' })).id })
  await createOpenCall(database, { doctorId: 'a' })

  expect(await findLastCallSummary(database.reader, 'a')).toMatchObject({ id: countedCall.id })
})

test('a liked slide without a title is named after its collateral', async () => {
  const call = await createCall(database)
  const item = await createCollateral(database, { title: 'Renal study' })
  await createViewEvent(database, { callId: call.id, collateralId: item.id, liked: true })

  expect(await findLastCallSummary(database.reader, call.doctorId)).toMatchObject({
    likedSlideTitles: ['Renal study'],
  })
})
