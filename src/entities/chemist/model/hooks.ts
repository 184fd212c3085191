import { isNull } from 'drizzle-orm'
import { chemists, useDatabaseQuery } from '@/shared/database'
import { findChemist, listChemists } from '../api/queries'

export function useChemists() {
  return useDatabaseQuery(['chemists'], listChemists)
}

export function useChemistCount() {
  return useDatabaseQuery(['chemistCount'], executor => executor.$count(chemists, isNull(chemists.deletedAt)))
}

export function useChemist(chemistId: string) {
  return useDatabaseQuery(['chemist', chemistId], executor => findChemist(executor, chemistId))
}
