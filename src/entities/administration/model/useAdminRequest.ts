import type { AxiosRequestConfig } from 'axios'
import { use } from 'react'
import { useApi } from '@/shared/api'
import { RefreshContext } from '@/shared/ui'

/** Returns a function that changes master data on the server, then pulls the change into the database. */
export function useAdminRequest<Body = never>(): (request: AxiosRequestConfig<Body>) => Promise<void> {
  const { http } = useApi()
  const requestSync = use(RefreshContext)
  return async request => {
    await http.request(request)
    await requestSync?.()
  }
}
