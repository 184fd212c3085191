import { createDoctor, createTestDatabase, UPDATED_AT } from '@test/database'
import { createGeofence } from '@test/geofenceFactories'
import { listGeofences } from './queries'

let database

beforeEach(async () => {
  database = await createTestDatabase()
})

test('a geofence follows its re-tagged doctor', async () => {
  const doctor = await createDoctor(database, { lat: 0, lng: 0 })
  await createGeofence(database, { doctorId: doctor.id, lat: 1, lng: 2 })

  expect(await listGeofences(database.reader)).toMatchObject([{ lat: 0, lng: 0 }])
})

test('a geofence whose doctor was deleted keeps its stored center', async () => {
  const doctor = await createDoctor(database, { lat: 0, lng: 0, deletedAt: UPDATED_AT })
  await createGeofence(database, { doctorId: doctor.id, lat: 1, lng: 2 })

  expect(await listGeofences(database.reader)).toMatchObject([{ lat: 1, lng: 2, doctor: null }])
})

test('a deleted geofence is not listed', async () => {
  await createGeofence(database, { deletedAt: UPDATED_AT })

  expect(await listGeofences(database.reader)).toEqual([])
})
