import { geofences, territories } from '@/shared/database'
import { defineFactory, TERRITORY_ID, UPDATED_AT, USER_ID } from './database'
import { ORIGIN } from './positions'

export const createGeofence = defineFactory(geofences, () => ({
  ...ORIGIN,
  createdBy: USER_ID,
  territoryId: TERRITORY_ID,
  radiusM: 500,
  label: 'Lakeview',
  updatedAt: UPDATED_AT,
}))

export const createTerritory = defineFactory(territories, () => ({ name: 'Bengaluru East' }))
