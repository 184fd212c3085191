import { useAppNavigation, type ReportScope, type RootParamList } from '@/shared/navigation'

/** Returns a function that opens the list of the calls in `scope` that match `filter`. */
export function useOpenCalls({ range, repIds }: ReportScope): (filter?: RootParamList['CallList']) => void {
  const navigation = useAppNavigation()
  const people = repIds.length === 1 ? { repId: repIds[0] } : { repIds }
  return filter => navigation.navigate('CallList', { range, ...people, ...filter })
}
