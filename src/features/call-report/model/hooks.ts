import { useQuery } from '@tanstack/react-query'
import { useId } from 'react'
import { useDatabase, useDatabaseMutation } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { continueCall, endCall, findReportDraft } from '../api/reportDraft'

/** Reads once per mount and is never cached, because a form takes its initial values only once. */
export function useReportDraft() {
  const { reader } = useDatabase()
  return useQuery({
    queryKey: ['reportDraft', useId()],
    queryFn: () => findReportDraft(reader),
    staleTime: Infinity,
    gcTime: 0,
  })
}

/** Returns a function that checks out of the open call and opens its report. */
export function useEndCall(): () => void {
  const navigation = useAppNavigation()
  return useDatabaseMutation(endCall, { onSuccess: () => navigation.navigate('CallReport') }).mutate
}

/** Returns a function that restarts the timer of an ended call. */
export function useContinueCall(): () => void {
  return useDatabaseMutation(continueCall).mutate
}
