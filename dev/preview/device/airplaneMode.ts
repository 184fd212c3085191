// Makes the app's requests fail in airplane mode. The preview's own assets still load.
// Import this module before socket.io-client, which reads the global WebSocket once.
import { deviceStore, subscribeToField } from './deviceStore'

export const API_PATH = '/api'

let connectionController = new AbortController()

function updateConnectionController(): void {
  if (deviceStore.getState().connectionType === 'none') {
    connectionController.abort(new TypeError('Network request failed: connectionType is none'))
  } else if (connectionController.signal.aborted) {
    connectionController = new AbortController()
  }
}

/** Returns a signal that is aborted in airplane mode, or aborts when airplane mode starts. */
export function getConnectionSignal(): AbortSignal {
  return connectionController.signal
}

class DeviceXmlHttpRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    const signal = getConnectionSignal()
    const failRequest = () => {
      this.dispatchEvent(new ProgressEvent('error'))
      this.abort()
    }
    if (signal.aborted) {
      queueMicrotask(failRequest)
      return
    }
    signal.addEventListener('abort', failRequest)
    this.addEventListener('loadend', () => signal.removeEventListener('abort', failRequest))
    super.send(body)
  }
}

/** Implements the part of WebSocket that socket.io-client uses for a connection that fails. */
class UnreachableSocket {
  onerror?: (event: Event) => void

  constructor() {
    queueMicrotask(() => this.onerror?.(new Event('error')))
  }

  close(): void {}
}

const DeviceWebSocket = new Proxy(WebSocket, {
  construct(BrowserWebSocket, [url, protocols]: [string, string[]?]) {
    if (!new URL(url).pathname.startsWith(API_PATH)) {
      return new BrowserWebSocket(url, protocols)
    }
    const signal = getConnectionSignal()
    if (signal.aborted) {
      return new UnreachableSocket()
    }
    const socket = new BrowserWebSocket(url, protocols)
    signal.addEventListener('abort', () => {
      // A lost connection discards messages. A closing browser socket logs an error for each.
      socket.send = () => undefined
      socket.close()
    })
    return socket
  },
})

updateConnectionController()
subscribeToField(deviceStore, 'connectionType', updateConnectionController)
window.XMLHttpRequest = DeviceXmlHttpRequest
window.WebSocket = DeviceWebSocket
