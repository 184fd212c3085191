import { useState } from 'react'
import { listCalls, type CallFilter } from '@/entities/call'
import { useDatabaseQuery } from '@/shared/database'

const PAGE_SIZE = 50

/** Reads the first page of the matching calls, and one more for each `loadNextPage`. */
export function useCallPages(filter: CallFilter) {
  const [paging, setPaging] = useState({ filter, limit: PAGE_SIZE })
  const limit = paging.filter === filter ? paging.limit : PAGE_SIZE
  const query = useDatabaseQuery(['calls', filter, limit], executor => listCalls(executor, filter, limit), {
    keepsPreviousData: true,
  })

  function loadNextPage() {
    if (query.data?.length === limit) {
      setPaging({ filter, limit: limit + PAGE_SIZE })
    }
  }

  return { query, loadNextPage }
}
