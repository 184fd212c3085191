import type { CallFilter } from '@/entities/call'
import { SEARCH_DELAY_MS, useDebouncedValue } from '@/shared/lib'

/** Delays a filter with search text until typing pauses, because a search may scan every call. */
export function useDebouncedFilter(filter: CallFilter): CallFilter {
  return useDebouncedValue(filter, filter.searchText ? SEARCH_DELAY_MS : 0)
}
