import {
  callVoids,
  formAnswers,
  playlistItems,
  replaceViewSummaries,
  sampleLines,
  viewEvents,
} from '@/shared/database'
import { createId } from '@/shared/lib'
import { createCall, defineFactory, UPDATED_AT, USER_ID } from './database'

export const createOpenCall = (database, fields = {}) =>
  createCall(database, {
    status: 'draft',
    syncState: 'pending',
    revision: 1,
    checkInAt: new Date().toISOString(),
    checkOutAt: null,
    productsDiscussed: [],
    feedbackScore: null,
    ...fields,
  })

export const createPlaylistItem = defineFactory(playlistItems, () => ({ sortOrder: 0 }))

export const createSampleLine = defineFactory(sampleLines, () => ({
  repId: USER_ID,
  product: 'Tensora',
  qty: 1,
}))

export const createViewEvent = defineFactory(viewEvents, () => ({
  repId: USER_ID,
  collateralId: createId(),
  collateralVersion: 1,
  slideIndex: 1,
  startedAt: UPDATED_AT,
  seconds: 10,
}))

/** Creates a submitted call with one view event for each element of `views`. */
export async function createCallWithViews(database, views, callFields = {}) {
  const call = await createCall(database, callFields)
  for (const fields of views) {
    await createViewEvent(database, { callId: call.id, ...fields })
  }
  await database.runTransaction(executor => replaceViewSummaries(executor, [call.id]))
  return call
}

export const createFormAnswer = defineFactory(formAnswers, () => ({
  collateralId: createId(),
  collateralVersion: 1,
  question: 'Question',
  answeredAt: UPDATED_AT,
}))

export const createCallVoid = defineFactory(callVoids, () => ({
  repId: USER_ID,
  createdBy: createId(),
  createdAt: UPDATED_AT,
  reason: 'Entered twice',
}))
