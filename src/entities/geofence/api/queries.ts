import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import { doctors, geofences, territories, type Doctor, type Executor, type Geofence } from '@/shared/database'
import { hasCoordinates } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'

export type CenterDoctor = Pick<Doctor, 'id' | 'name' | 'specialty' | 'clinic' | 'class' | 'territoryId'> &
  Coordinates

export type GeofenceSummary = Pick<Geofence, 'id' | 'label' | 'lat' | 'lng' | 'radiusM' | 'territoryId'> & {
  territoryName: string | null
  /** Null for a geofence around a point, or if its doctor was deleted. */
  doctor: CenterDoctor | null
}

/** Returns the geofences sorted by label. One around a doctor is centered on the doctor's current tag. */
export async function listGeofences(executor: Executor, condition?: SQL): Promise<GeofenceSummary[]> {
  const { id, name, specialty, clinic, territoryId, lat, lng } = doctors
  const rows = await executor
    .select({
      id: geofences.id,
      label: geofences.label,
      lat: geofences.lat,
      lng: geofences.lng,
      radiusM: geofences.radiusM,
      territoryId: geofences.territoryId,
      territoryName: territories.name,
      doctor: { id, name, specialty, clinic, class: doctors.class, territoryId, lat, lng },
    })
    .from(geofences)
    .leftJoin(doctors, and(eq(doctors.id, geofences.doctorId), isNull(doctors.deletedAt)))
    .leftJoin(territories, eq(territories.id, geofences.territoryId))
    .where(and(isNull(geofences.deletedAt), condition))
    .orderBy(sql`${geofences.label} collate nocase`, geofences.id)
  return rows.map(({ doctor, ...geofence }) =>
    doctor && hasCoordinates(doctor)
      ? { ...geofence, doctor, lat: doctor.lat, lng: doctor.lng }
      : { ...geofence, doctor: null },
  )
}

export async function findGeofence(
  executor: Executor,
  geofenceId: string,
): Promise<GeofenceSummary | undefined> {
  const [geofence] = await listGeofences(executor, eq(geofences.id, geofenceId))
  return geofence
}
