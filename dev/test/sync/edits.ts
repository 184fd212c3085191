import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import {
  adverseEvents,
  calls,
  deleteRecord,
  doctors,
  insertRecord,
  rcpaEntries,
  rcpaLines,
  sampleLines,
  stockMovements,
  updateRecord,
  viewEvents,
} from '@/shared/database'
import { getToday } from '@/shared/lib'
import type { TestDevice } from './TestDevice'

const LOT = { product: 'Tensora', lotNumber: 'T2611' }

export function getAuthorFields({ session }: TestDevice) {
  return { repId: session.userId, territoryId: session.userStore.getState().territoryId }
}

export function saveRow(device: TestDevice, table, values) {
  return device.runTransaction(executor => insertRecord(executor, table, values))
}

export function editRow(device: TestDevice, table, id, values) {
  return device.runTransaction(executor => updateRecord(executor, table, id, values))
}

export function deleteRow(device: TestDevice, table, id) {
  return device.runTransaction(executor => deleteRecord(executor, table, id))
}

export function saveDoctor(device: TestDevice, fields = {}) {
  const { repId: ownerId, territoryId } = getAuthorFields(device)
  return saveRow(device, doctors, {
    ownerId,
    territoryId,
    name: 'Dr. Mira Test',
    specialty: 'Cardiology',
    class: 'A',
    ...fields,
  })
}

export function saveAdverseEvent(device: TestDevice) {
  return saveRow(device, adverseEvents, { ...getAuthorFields(device), reportedAt: new Date().toISOString() })
}

export function getViewEventValues(device: TestDevice) {
  return {
    repId: device.session.userId,
    collateralId: randomUUID(),
    slideIndex: 1,
    startedAt: `${getToday()}T09:01:00.000Z`,
    seconds: 10,
  }
}

/** Saves a submitted call with one sample line and one view event. */
export function saveCall(device: TestDevice, doctorId, fields = {}) {
  return device.runTransaction(async executor => {
    const callId = await insertRecord(executor, calls, {
      ...getAuthorFields(device),
      doctorId,
      doctorName: 'Dr. Mira Test',
      doctorClass: 'A',
      doctorSpecialty: 'Cardiology',
      callDate: getToday(),
      checkInAt: `${getToday()}T09:00:00.000Z`,
      checkOutAt: `${getToday()}T09:06:00.000Z`,
      productsDiscussed: ['Tensora'],
      feedbackScore: 4,
      status: 'submitted',
      ...fields,
    })
    await executor
      .insert(sampleLines)
      .values({ id: randomUUID(), callId, repId: device.session.userId, ...LOT, qty: 2 })
    await executor.insert(viewEvents).values({ id: randomUUID(), callId, ...getViewEventValues(device) })
    return callId
  })
}

/** Moves three units of the lot that `saveCall` uses, so that a second call exceeds the balance. */
export function saveStockMovement(device: TestDevice, rep, kind) {
  return saveRow(device, stockMovements, {
    ...LOT,
    repId: rep.id,
    territoryId: rep.territoryId,
    kind,
    expiryDate: getToday(),
    qty: 3,
    createdBy: device.session.userId,
    createdAt: new Date().toISOString(),
  })
}

/** Replaces the lines of an RCPA entry with one line of `units`. */
export function editRcpaLines(device: TestDevice, entryId, units) {
  return device.runTransaction(async executor => {
    await executor.delete(rcpaLines).where(eq(rcpaLines.entryId, entryId))
    await executor
      .insert(rcpaLines)
      .values({ id: randomUUID(), entryId, brand: 'Tensora', isOwn: true, units })
    await updateRecord(executor, rcpaEntries, entryId, {}, ['lines'])
  })
}
