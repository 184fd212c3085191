import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios'
import type { SyncScope } from '@/shared/database'

/** Handles a request of the sync runner. `sendRequest` passes it to the real server. */
export type Fault = (
  config: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>

export const passRequest: Fault = (_config, sendRequest) => sendRequest()

export const dropRequest: Fault = async config => {
  throw new AxiosError('Simulated network error', AxiosError.ERR_NETWORK, config)
}

/** The server commits, and the device times out. */
export const dropResponse: Fault = async (config, sendRequest) => {
  await sendRequest()
  throw new AxiosError('Simulated timeout', AxiosError.ETIMEDOUT, config)
}

/** Answers like a proxy, without contacting the server. */
export function respondWithHtml(status: number): Fault {
  return async config => {
    const response = { status, statusText: '', headers: {}, config, data: '<html><body>Proxy</body></html>' }
    if (status >= 400) {
      throw new AxiosError(
        `Simulated status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      )
    }
    return response
  }
}

/** Runs `operation` after the server has answered and before the device receives the response. */
export function delayResponse(operation: () => Promise<unknown>): Fault {
  return async (_config, sendRequest) => {
    const response = await sendRequest()
    await operation()
    return response
  }
}

/** Applies `fault` only to the request at `requestIndex` of a run. */
export function injectAt(requestIndex: number, fault: Fault): Fault {
  let requestCount = 0
  return (config, sendRequest) =>
    requestCount++ === requestIndex ? fault(config, sendRequest) : sendRequest()
}

/** Applies `fault` only to the pull at `pageIndex` among a run's pulls of `scope`. */
export function injectAtPage(scope: SyncScope, pageIndex: number, fault: Fault): Fault {
  const scopeFault = injectAt(pageIndex, fault)
  return (config, sendRequest) =>
    config.params?.scope === scope ? scopeFault(config, sendRequest) : sendRequest()
}
