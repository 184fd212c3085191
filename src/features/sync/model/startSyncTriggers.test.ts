import { setImmediate } from 'node:timers/promises'
import { createFakeDevice } from '@test/createFakeDevice'
import { createCall, createDoctor, createTestDatabase } from '@test/database'
import { connectSyncSocket } from './connectSyncSocket'
import { startSyncTriggers } from './startSyncTriggers'

jest.mock('./connectSyncSocket')

const requestSync = jest.fn()
const disconnectSocket = jest.fn()

let database
let device
let sessionController

// The fake device and the in-memory database settle in microtasks.
const flushMicrotasks = () => setImmediate()

async function setDeviceState(state) {
  device.deviceStore.setState(state)
  await flushMicrotasks()
}

beforeEach(async () => {
  database = await createTestDatabase()
  device = createFakeDevice({ connectionType: 'wifi' })
  sessionController = new AbortController()
  connectSyncSocket.mockReturnValue(disconnectSocket)
  startSyncTriggers({ requestSync }, { database, signal: sessionController.signal }, device.services)
  await flushMicrotasks()
  requestSync.mockClear()
  disconnectSocket.mockClear()
  connectSyncSocket.mockClear()
})

describe.each([
  ['the foreground', { isInForeground: false }, { isInForeground: true }],
  ['the connection', { connectionType: 'none' }, { connectionType: 'cellular' }],
])('losing %s', (_description, lostState, regainedState) => {
  beforeEach(() => setDeviceState(lostState))

  test('closes the socket without a sync', () => {
    expect(disconnectSocket).toHaveBeenCalledTimes(1)
    expect(requestSync).not.toHaveBeenCalled()
  })

  test('and regaining it syncs and opens the socket', async () => {
    await setDeviceState(regainedState)

    expect(requestSync).toHaveBeenCalledTimes(1)
    expect(connectSyncSocket).toHaveBeenCalledTimes(1)
  })
})

test('a sync is scheduled every 30 minutes', () => {
  expect(device.services.backgroundScheduler.scheduleTask).toHaveBeenCalledWith(requestSync, 1_800_000)
})

test('a local save requests a sync', async () => {
  await createDoctor(database, { syncState: 'pending' })
  await flushMicrotasks()

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test.each([
  ['a pulled row', { syncState: 'synced' }],
  ['a draft', { syncState: 'pending', status: 'draft' }],
])('%s does not retry earlier pending work', async (_description, fields) => {
  await createDoctor(database, { syncState: 'pending' })

  await createCall(database, fields)
  await flushMicrotasks()

  expect(requestSync).toHaveBeenCalledTimes(1)
})

test('a closed session has no socket and no triggers', async () => {
  sessionController.abort()

  await setDeviceState({ connectionType: 'cellular' })

  expect(disconnectSocket).toHaveBeenCalledTimes(1)
  expect(requestSync).not.toHaveBeenCalled()
})
