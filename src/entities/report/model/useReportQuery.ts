import type { Executor } from '@/shared/database'
import { useToday } from '@/shared/lib'
import { useFocusedQuery } from '@/shared/navigation'

export function useReportQuery<Params, Result>(
  name: string,
  params: Params,
  read: (executor: Executor, params: Params) => PromiseLike<Result>,
) {
  const today = useToday()
  return useFocusedQuery(['report', name, params, today], executor => read(executor, params))
}
