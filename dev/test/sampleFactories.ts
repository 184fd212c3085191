import { sampleFlags, stockMovements } from '@/shared/database'
import { addDays, createId, getToday } from '@/shared/lib'
import { createSampleLine } from './callFactories'
import { createCall, defineFactory, TERRITORY_ID, UPDATED_AT, USER_ID } from './database'

export const LOT = { product: 'Tensora', lotNumber: 'T2611' }
export const SIGNATURE = 'M10 10L200 120'

export const createStockMovement = defineFactory(stockMovements, () => ({
  ...LOT,
  repId: USER_ID,
  territoryId: TERRITORY_ID,
  kind: 'issue',
  expiryDate: addDays(getToday(), 365),
  qty: 100,
  createdBy: createId(),
  createdAt: UPDATED_AT,
}))

export const createSampleFlag = defineFactory(sampleFlags, () => ({
  kind: 'yearly_limit',
  product: 'Tensora',
  allowedQty: 10,
  givenQty: 12,
}))

/** Creates a submitted call that gave `qty` units of `LOT`. */
export async function createSampleCall(database, qty, callFields = {}) {
  const call = await createCall(database, callFields)
  await createSampleLine(database, { ...LOT, callId: call.id, repId: call.repId, qty })
  return call
}
