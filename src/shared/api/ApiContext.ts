import { createContext, use } from 'react'
import type { ApiClient } from './createApiClient'

export const ApiContext = createContext<ApiClient | null>(null)

export function useApi(): ApiClient {
  const api = use(ApiContext)
  if (!api) {
    throw new Error('useApi was called outside ApiContext')
  }
  return api
}
