import { addDays, createId, getToday } from '@/shared/lib'
import { createDoctor, createPlan } from './database'

export const getRelativeDate = dayOffset => addDays(getToday(), dayOffset)

/** Inserts a doctor and a plan for them, and resolves to the plan. */
export async function planDoctor(database, planFields = {}, doctorFields = {}) {
  const { id: doctorId } = await createDoctor(database, doctorFields)
  return createPlan(database, { doctorId, ...planFields })
}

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
