import { useDatabaseQuery } from '@/shared/database'
import { countCalls, listCalls, type CallFilter } from '../api/callList'
import { findLastCallSummary, findOpenCall, listViewedSlides } from '../api/queries'

export function useOpenCall() {
  return useDatabaseQuery(['openCall'], findOpenCall)
}

/** Returns the doctor's newest `limit` calls. */
export function useDoctorCalls(doctorId: string, limit: number) {
  return useDatabaseQuery(['doctorCalls', doctorId, limit], executor =>
    listCalls(executor, { doctorId }, limit),
  )
}

export function useCallCounts(filter: CallFilter) {
  return useDatabaseQuery(['callCounts', filter], executor => countCalls(executor, filter), {
    keepsPreviousData: true,
  })
}

export function useLastCallSummary(doctorId: string) {
  return useDatabaseQuery(['lastCallSummary', doctorId], executor => findLastCallSummary(executor, doctorId))
}

export function useViewedSlides(callId: string) {
  return useDatabaseQuery(['viewedSlides', callId], executor => listViewedSlides(executor, callId))
}
