import { io } from 'socket.io-client'
import type { ApiClient } from '@/shared/api'
import type { SyncScope } from '@/shared/database'
import type { Unsubscribe } from '@/shared/services'

const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 60_000
// A publish sends `master` to every device at once. `tx` reaches one team.
const MAX_JITTER_MS: Record<SyncScope, number> = { master: 3000, tx: 500 }

/** Calls `onSync` on each connect and after each `sync` event, until the returned function is called. */
export function connectSyncSocket(apiUrl: string, api: ApiClient, onSync: () => unknown): Unsubscribe {
  // socket.io reads the path of a URL as a namespace, so the path of `apiUrl` goes into the `path` option.
  const [, origin, basePath] = /^((?:https?:\/\/[^/]+)?)(.*?)\/?$/.exec(apiUrl)!
  let token = ''
  let refusalCount = 0
  let isClosed = false
  let jitterTimeout: ReturnType<typeof setTimeout> | undefined
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined

  const socket = io(origin || undefined, {
    path: `${basePath}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: async sendCredentials => {
      token = await api.getAccessToken().catch(() => token)
      sendCredentials({ token })
    },
  })

  /** socket.io retries a lost connection itself, but not one that the server refused or closed. */
  function reconnectAfterRefusal(): void {
    if (socket.active || isClosed) {
      return
    }
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS)
    refusalCount += 1
    reconnectTimeout = setTimeout(
      async () => {
        // A refused refresh ends the session. After any other failure, the next refusal repeats the refresh.
        await api.refreshAccessToken(token).catch(() => undefined)
        if (!isClosed) {
          socket.connect()
        }
      },
      delayMs * (0.5 + Math.random() / 2),
    )
  }

  socket.on('connect', () => {
    refusalCount = 0
    onSync()
  })
  socket.on('sync', ({ scope }: { scope: SyncScope }) => {
    jitterTimeout ??= setTimeout(() => {
      jitterTimeout = undefined
      onSync()
    }, Math.random() * MAX_JITTER_MS[scope])
  })
  socket.on('connect_error', reconnectAfterRefusal)
  socket.on('disconnect', reconnectAfterRefusal)

  return () => {
    isClosed = true
    clearTimeout(jitterTimeout)
    clearTimeout(reconnectTimeout)
    socket.disconnect()
  }
}
