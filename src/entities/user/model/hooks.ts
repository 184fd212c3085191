import { useDatabaseQuery } from '@/shared/database'
import { listTeamMembers, listTerritories, listUsers } from '../api/queries'

export function useUsers() {
  return useDatabaseQuery(['users'], listUsers)
}

export function useTeamMembers(managerId: string) {
  return useDatabaseQuery(['teamMembers', managerId], executor => listTeamMembers(executor, managerId))
}

export function useTerritories() {
  return useDatabaseQuery(['territories'], listTerritories)
}
