import { useDatabaseQuery } from '@/shared/database'
import { listFlaggedCalls } from '../api/flags'

export function useFlaggedCalls(callId?: string) {
  return useDatabaseQuery(['flaggedCalls', callId], executor => listFlaggedCalls(executor, callId))
}
