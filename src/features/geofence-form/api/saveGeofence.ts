import { findGeofence, type GeofenceSummary } from '@/entities/geofence'
import { geofences, insertRecord, updateRecord, type Executor } from '@/shared/database'
import { AppError } from '@/shared/lib'
import type { GeofenceValues } from '../model/geofenceSchema'

interface SaveRequest {
  userId: string
  values: GeofenceValues
  /** The geofence at the start of an edit. */
  initialGeofence?: GeofenceSummary
}

/** An edit writes only the values that differ from `initialGeofence`, so that it keeps changes pulled since. */
export async function saveGeofence(
  executor: Executor,
  { userId, values, initialGeofence: initial }: SaveRequest,
): Promise<void> {
  if (!initial) {
    await insertRecord(executor, geofences, { ...values, createdBy: userId })
    return
  }
  if (!(await findGeofence(executor, initial.id))) {
    throw new AppError('not_found', `Geofence ${initial.id} was deleted during the edit`)
  }
  const { label, radiusM, territoryId, doctorId, lat, lng } = values
  const hasCenterChanged =
    doctorId !== (initial.doctor?.id ?? null) || lat !== initial.lat || lng !== initial.lng
  await updateRecord(executor, geofences, initial.id, {
    ...(label !== initial.label && { label }),
    ...(radiusM !== initial.radiusM && { radiusM }),
    ...(territoryId !== initial.territoryId && { territoryId }),
    ...(hasCenterChanged && { doctorId, lat, lng }),
  })
}
