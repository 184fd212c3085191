import { useDatabaseQuery } from '@/shared/database'
import { useFocusedQuery } from '@/shared/navigation'
import { findDoctor, hasCallHistory, listDoctors, listTaggedDoctors } from '../api/queries'

export function useDoctors({ active = true } = {}) {
  return useFocusedQuery(['doctors', active], executor => listDoctors(executor, { active }))
}

export function useTaggedDoctors() {
  return useFocusedQuery(['taggedDoctors'], listTaggedDoctors)
}

export function useHasCallHistory() {
  return useDatabaseQuery(['hasCallHistory'], hasCallHistory)
}

export function useDoctor(doctorId: string) {
  return useDatabaseQuery(['doctor', doctorId], executor => findDoctor(executor, doctorId))
}
