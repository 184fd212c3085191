import { chemists, rcpaEntries, rcpaLines } from '@/shared/database'
import { createId, getToday } from '@/shared/lib'
import { defineFactory, TERRITORY_ID, UPDATED_AT, USER_ID } from './database'

export const createChemist = defineFactory(chemists, () => ({
  ownerId: USER_ID,
  territoryId: TERRITORY_ID,
  name: 'Test Pharmacy',
  updatedAt: UPDATED_AT,
}))

const insertEntry = defineFactory(rcpaEntries, () => ({
  repId: USER_ID,
  territoryId: TERRITORY_ID,
  chemistId: createId(),
  chemistName: 'Test Pharmacy',
  doctorId: createId(),
  doctorName: 'Dr. Mira Test',
  date: getToday(),
  updatedAt: UPDATED_AT,
}))

const insertLine = defineFactory(rcpaLines, () => ({
  product: 'Tensora',
  brand: 'Tensora',
  isOwn: true,
  units: 10,
}))

/** Returns an own line and a line of the competitor Pressol. */
export const getShareLines = (ownUnits: number, competitorUnits: number, product = 'Tensora') => [
  { product, brand: product, isOwn: true, units: ownUnits },
  { product, brand: 'Pressol', isOwn: false, units: competitorUnits },
]

export async function createRcpaEntry(database, { lines = [{}], ...fields } = {}) {
  const entry = await insertEntry(database, fields)
  for (const line of lines) {
    await insertLine(database, { entryId: entry.id, ...line })
  }
  return entry
}
