import { callVoids, formAnswers, playlistItems, sampleLines, viewEvents } from '@/shared/database'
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

export const createSampleLine = defineFactory(sampleLines, () => ({ product: 'Tensora', qty: 1 }))

export const createViewEvent = defineFactory(viewEvents, () => ({
  repId: USER_ID,
  collateralId: createId(),
  collateralVersion: 1,
  slideIndex: 1,
  startedAt: UPDATED_AT,
  seconds: 10,
}))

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
