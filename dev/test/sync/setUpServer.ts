import { startTestServer, type TestServer, type TestUser } from '../server'
import { TestDevice } from './TestDevice'

const START_TIMEOUT_MS = 120_000

/** Runs the real server for the calling test file. Each test starts with one representative and their manager. */
export function setUpServer() {
  const context = {
    server: undefined as unknown as TestServer,
    manager: undefined as unknown as TestUser,
    rep: undefined as unknown as TestUser,
    /** Returns a device on which `user` has signed in and synced once. */
    async openSyncedDevice(user?: TestUser) {
      const device = await TestDevice.signIn(context.server, user ?? context.rep)
      await device.runSync()
      return device
    },
  }

  beforeAll(async () => {
    context.server = await startTestServer()
  }, START_TIMEOUT_MS)

  beforeEach(async () => {
    await context.server.resetData()
    context.manager = await context.server.createUser({ role: 'manager' })
    context.rep = await context.server.createUser({ managerId: context.manager.id })
  })

  afterEach(() => jest.restoreAllMocks())
  afterAll(() => context.server.stop())

  return context
}
