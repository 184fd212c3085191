import { calls, callPlans, catalogEntries, Database, doctors, users } from '@/shared/database'
import { createId, getToday } from '@/shared/lib'
import { createMemoryDatabaseDriver } from './createMemoryDatabaseDriver'

/** The default author of the factories' rows, and the user of `createTestApp`. */
export const USER_ID = '00000000-0000-4000-8000-000000000001'
export const TERRITORY_ID = '00000000-0000-4000-8000-000000000002'
export const UPDATED_AT = '2026-01-01T00:00:00.000Z'

export async function createTestDatabase() {
  return Database.open(await createMemoryDatabaseDriver().openDatabase('test', ''))
}

/** Returns a function that inserts a synced row with the given fields and resolves to it. */
export function defineFactory(table, getDefaults) {
  return (database: Database, fields = {}) =>
    database.runTransaction(executor =>
      executor
        .insert(table)
        .values({ id: createId(), ...getDefaults(), ...fields })
        .returning()
        .get(),
    )
}

export const getUserDefaults = () => ({
  authId: createId(),
  name: 'Asha Verma',
  email: 'asha@example.com',
  role: 'rep',
  managerId: null,
  territoryId: TERRITORY_ID,
  active: true,
})

export const createUser = defineFactory(users, getUserDefaults)

export const createCatalogEntry = defineFactory(catalogEntries, () => ({ kind: 'product', name: 'Tensora' }))

export const createDoctor = defineFactory(doctors, () => ({
  ownerId: USER_ID,
  territoryId: TERRITORY_ID,
  name: 'Dr. Mira Test',
  specialty: 'Cardiology',
  class: 'A',
  updatedAt: UPDATED_AT,
}))

export const createPlan = defineFactory(callPlans, () => ({
  repId: USER_ID,
  territoryId: TERRITORY_ID,
  doctorId: createId(),
  date: getToday(),
  updatedAt: UPDATED_AT,
}))

export const createCall = defineFactory(calls, () => ({
  repId: USER_ID,
  territoryId: TERRITORY_ID,
  doctorId: createId(),
  doctorName: 'Dr. Mira Test',
  doctorClass: 'A',
  doctorSpecialty: 'Cardiology',
  callDate: getToday(),
  checkInAt: `${getToday()}T09:00:00.000Z`,
  checkOutAt: `${getToday()}T09:06:00.000Z`,
  productsDiscussed: ['Tensora'],
  feedbackScore: 4,
  status: 'submitted',
}))
