import { delayResponse, dropRequest, dropResponse, injectAt, setUpServer } from '@test/sync'

const context = setUpServer()

let device

beforeEach(async () => {
  device = await context.openSyncedDevice()
})

const disconnectDevice = () => device.fakeDevice.deviceStore.setState({ connectionType: 'none' })

test('without a connection there is no request and no error', async () => {
  disconnectDevice()

  await device.runSync()

  expect(device.requests).toEqual([])
  expect(await device.getMeta()).toMatchObject({ lastError: null })
})

test('losing the connection during a run is no error', async () => {
  await device.runSync(config => {
    disconnectDevice()
    return dropRequest(config)
  })

  expect(await device.getMeta()).toMatchObject({ lastError: null })
})

test('a timeout is stored as lastError', async () => {
  await device.runSync(dropResponse)

  expect(await device.getMeta()).toMatchObject({ lastError: 'timeout' })
})

test('a finished run clears lastError', async () => {
  await device.runSync(dropResponse)

  await device.runSync()

  expect(await device.getMeta()).toMatchObject({ lastError: null })
})

test('three triggers during a run queue one more run', async () => {
  let queuedRuns
  async function triggerRuns() {
    queuedRuns = [1, 2, 3].map(() => device.runner.requestSync())
  }

  await device.runSync(injectAt(0, delayResponse(triggerRuns)))
  await Promise.all(queuedRuns)

  expect(device.requests.map(request => request.params.scope)).toEqual(['master', 'tx', 'master', 'tx'])
})

test('a database that refuses every write is reported in memory', async () => {
  jest.spyOn(device.session.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'))

  await device.runSync()

  expect(device.runner.store.getState()).toEqual({ isSyncing: false, hasStorageError: true })
})
