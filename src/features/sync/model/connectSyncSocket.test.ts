import { waitFor } from '@testing-library/react-native'
import { setUpServer, TestDevice } from '@test/sync'
import { loadCredentials } from '@/entities/session/api/credentials'
import { createApiClient } from '@/shared/api'
import { connectSyncSocket } from './connectSyncSocket'

const context = setUpServer()

const waitUntil = assertion => waitFor(assertion, { timeout: 15_000 })

let disconnectSocket

async function connectSocket(options = {}) {
  const device = await TestDevice.signIn(context.server, context.rep)
  const credentials = await loadCredentials(device.fakeDevice.services.secureStorage)
  const apiUrl = context.server.url
  const onSync = jest.fn()
  const onSessionEnd = jest.fn()
  disconnectSocket = connectSyncSocket(
    apiUrl,
    createApiClient({ ...credentials, apiUrl, onSessionEnd, ...options }),
    onSync,
  )
  await waitUntil(() => expect(onSync).toHaveBeenCalled())
  return { onSync, onSessionEnd }
}

afterEach(() => disconnectSocket())

test('a sync event requests a sync after the one on connect', async () => {
  const { onSync } = await connectSocket()

  await context.server.broadcastSyncEvent('tx')

  await waitUntil(() => expect(onSync).toHaveBeenCalledTimes(2))
})

test('a socket with an expired token connects after a refresh', async () => {
  const { onSync } = await connectSocket({ accessToken: 'expired' })

  expect(onSync).toHaveBeenCalledTimes(1)
})

test("the session ends when the server closes a disabled user's socket", async () => {
  const { onSessionEnd } = await connectSocket()
  await context.server.queryRows('UPDATE users SET active = false')

  await context.server.runCommand('disconnect_user', context.rep.id)

  await waitUntil(() => expect(onSessionEnd).toHaveBeenCalledWith('account_disabled'))
})
