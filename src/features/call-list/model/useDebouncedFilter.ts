import { useEffect, useState } from 'react'
import type { CallFilter } from '@/entities/call'

const SEARCH_DELAY_MS = 250

/** Delays a filter with search text until typing pauses, because a search may scan every call. */
export function useDebouncedFilter(filter: CallFilter): CallFilter {
  const [debouncedFilter, setDebouncedFilter] = useState(filter)
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedFilter(filter), filter.searchText ? SEARCH_DELAY_MS : 0)
    return () => clearTimeout(timeout)
  }, [filter])
  return debouncedFilter
}
