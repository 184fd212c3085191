import { useIsFocused } from '@react-navigation/native'
import { useDatabaseQuery } from '@/shared/database'

/**
 * Like `useDatabaseQuery`, but a hidden screen defers its reads until it has the focus. All statements share
 * one connection, so an expensive read for a hidden screen would delay the visible one.
 */
export const useFocusedQuery: typeof useDatabaseQuery = (queryKey, read, options) => {
  const isFocused = useIsFocused()
  return useDatabaseQuery(queryKey, read, { ...options, enabled: isFocused && options?.enabled })
}
