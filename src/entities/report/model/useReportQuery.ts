import { useIsFocused } from '@react-navigation/native'
import { useDatabaseQuery, type Executor } from '@/shared/database'
import { useToday } from '@/shared/lib'

/** Runs `read` only while the screen is focused, so that a hidden report never delays a write. */
export function useReportQuery<Params, Result>(
  name: string,
  params: Params,
  read: (executor: Executor, params: Params) => PromiseLike<Result>,
) {
  const today = useToday()
  const isFocused = useIsFocused()
  return useDatabaseQuery(['report', name, params, today], executor => read(executor, params), {
    enabled: isFocused,
  })
}
