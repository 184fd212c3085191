import axios, { isAxiosError, type AxiosInstance } from 'axios'
import { ApiError, convertRequestError } from './ApiError'
import type { ApiSchemas } from './schemas'

const REQUEST_TIMEOUT_MS = 20_000

export type SessionEndReason = 'session_expired' | 'account_disabled'

export interface ApiClient {
  /** Sends the access token, refreshes it after a 401, and rejects with `ApiError`. */
  http: AxiosInstance
  getAccessToken(): Promise<string>
  /** Returns a token newer than `rejectedToken`. Concurrent calls share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>
}

interface ApiClientOptions {
  apiUrl: string
  accessToken?: string
  refreshToken: string
  /** Cancels every request that has no signal of its own. */
  signal?: AbortSignal
  onSessionEnd(reason: SessionEndReason): void
}

function createAxiosInstance(apiUrl: string, signal?: AbortSignal): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    headers: { Accept: 'application/json' },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  })
}

/** Creates a client that sends no access token and rejects with `ApiError`. */
export function createPublicHttpClient(apiUrl: string): AxiosInstance {
  const http = createAxiosInstance(apiUrl)
  http.interceptors.response.use(undefined, error => Promise.reject(convertRequestError(error)))
  return http
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, refreshToken, signal, onSessionEnd } = options
  const http = createAxiosInstance(apiUrl, signal)
  const httpWithoutRetry = createAxiosInstance(apiUrl, signal)
  let accessToken = options.accessToken
  let pendingRefresh: Promise<string> | undefined

  function rethrowRequestError(cause: unknown): never {
    const error = convertRequestError(cause)
    if (
      error instanceof ApiError &&
      (error.code === 'session_expired' || error.code === 'account_disabled')
    ) {
      onSessionEnd(error.code)
    }
    throw error
  }

  async function requestAccessToken(): Promise<string> {
    const { data } = await httpWithoutRetry.post<ApiSchemas['RefreshResponse']>('/auth/refresh', undefined, {
      headers: { Authorization: `Bearer ${refreshToken}` },
    })
    accessToken = data.accessToken
    return accessToken
  }

  async function refreshAccessToken(rejectedToken?: string): Promise<string> {
    if (accessToken && accessToken !== rejectedToken) {
      return accessToken
    }
    pendingRefresh ??= requestAccessToken().finally(() => {
      pendingRefresh = undefined
    })
    return pendingRefresh
  }

  const getAccessToken = async () => accessToken ?? refreshAccessToken()

  httpWithoutRetry.interceptors.response.use(undefined, rethrowRequestError)
  http.interceptors.request.use(async config => {
    config.headers.setAuthorization(`Bearer ${await getAccessToken()}`)
    return config
  })
  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) {
      rethrowRequestError(error)
    }
    const { config } = error.response
    const rejectedToken = String(config.headers.Authorization).replace('Bearer ', '')
    config.headers.setAuthorization(`Bearer ${await refreshAccessToken(rejectedToken)}`)
    return httpWithoutRetry.request(config)
  })

  return { http, getAccessToken, refreshAccessToken }
}
