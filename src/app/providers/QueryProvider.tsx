import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { invalidateTableQueries, type Database } from '@/shared/database'
import { showErrorToast } from '@/shared/ui'

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // A mutation that displays its own error overrides onError.
      mutations: { networkMode: 'always', gcTime: 0, onError: showErrorToast },
    },
  })
}

/** Each instance has its own cache, so no query result outlives a session. */
export function QueryProvider({ database, children }: { database?: Database; children: ReactNode }) {
  const [client] = useState(createQueryClient)
  useEffect(
    () => database?.addChangeListener(tables => invalidateTableQueries(client, tables)),
    [client, database],
  )
  useEffect(() => () => client.clear(), [client])
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}
