import { syncMeta } from '@/shared/database'
import { addDays, createId, getToday } from '@/shared/lib'
import { createDoctor, createPlan, UPDATED_AT } from './database'

export const getRelativeDate = dayOffset => addDays(getToday(), dayOffset)

/** Inserts a doctor and a plan for them, and resolves to the plan. */
export async function planDoctor(database, planFields = {}, doctorFields = {}) {
  const { id: doctorId } = await createDoctor(database, doctorFields)
  return createPlan(database, { doctorId, ...planFields })
}

/** Records a completed transaction sync, without which no doctor is due. */
export const markCallHistoryLoaded = database =>
  database.runTransaction(executor => executor.update(syncMeta).set({ lastTxSync: UPDATED_AT }))

/** Returns the coordinates that lie `eastKm` and `northKm` from latitude and longitude 0. */
export const getCoordinates = (eastKm, northKm = 0) => ({ lat: northKm / 111.195, lng: eastKm / 111.195 })

export const buildDueDoctor = (fields = {}) => ({
  id: createId(),
  class: 'B',
  daysOverdue: 1,
  lat: null,
  lng: null,
  ...fields,
})
