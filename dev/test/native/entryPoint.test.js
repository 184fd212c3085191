// Starts index.js with the real adapters. Only the native libraries and the server are mocked.
import '@test/native'
// These imports make Babel compile the app before the first test's timeout starts.
import '@/app'
import '@/platform'
import { getUserDefaults, USER_ID } from '@test/database'

jest.mock('socket.io-client', () => ({ io: () => ({ on: jest.fn(), disconnect: jest.fn() }) }))

const user = { id: USER_ID, ...getUserDefaults() }
const requests = []

async function sendMockRequest(config) {
  requests.push(config)
  const responses = {
    '/auth/login': { user, accessToken: 'access', refreshToken: 'refresh' },
    '/sync/pull': {
      records: config.params?.scope === 'master' ? { users: [user] } : {},
      cursor: '1',
      prefetchCursor: null,
      hasMore: false,
      isReset: false,
      remainingCount: 0,
      userSyncTimes: [],
      serverTime: new Date().toISOString(),
      databaseId: 'database',
    },
  }
  return { status: 200, data: responses[config.url], headers: {}, config }
}

let testingLibrary

/** Loads index.js into a new module registry, as a new process does. */
function startProcess(platform, appState) {
  jest.resetModules()
  requests.length = 0
  const { AppRegistry, AppState, Platform } = require('react-native')
  Platform.OS = platform
  AppState.currentState = appState
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  require('axios').defaults.adapter = sendMockRequest
  testingLibrary = require('@testing-library/react-native/pure')
  testingLibrary.configure({ asyncUtilTimeout: 20_000 })
  require('../../../index')
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Callora')
  return getRootComponent()
}

function launchApp(platform, initialProps) {
  const Root = startProcess(platform, 'active')
  return testingLibrary.renderAsync(<Root {...initialProps} />)
}

async function signIn(app) {
  const { fireEventAsync } = testingLibrary
  await fireEventAsync.changeText(await app.findByLabelText('Work e-mail'), user.email)
  await fireEventAsync.changeText(app.getByLabelText('Password'), 'password')
  await fireEventAsync.press(app.getByRole('button', { name: 'Sign in' }))
}

async function signInAndExit() {
  const app = await launchApp('android')
  await signIn(app)
  await app.findByRole('button', { name: 'Sync status: Synced' })
  await app.unmountAsync()
}

async function runHeadlessTask() {
  startProcess('android', 'background')
  const BackgroundFetch = require('react-native-background-fetch')
  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'fetch', timeout: false })
  return BackgroundFetch
}

afterEach(() => testingLibrary.cleanupAsync())

test('a first launch replaces the splash screen with the sign-in form', async () => {
  const app = await launchApp('ios')

  expect(await app.findByText('Welcome to Callora')).toBeTruthy()
  expect(require('react-native-bootsplash').hide).toHaveBeenCalled()
})

test.each(['android', 'ios'])('a sign-in on %s completes the first sync', async platform => {
  const app = await launchApp(platform)

  await signIn(app)

  expect(await app.findByRole('button', { name: 'Sync status: Synced' })).toBeTruthy()
})

test('a second launch restores the session', async () => {
  await signInAndExit()

  const app = await launchApp('android')

  expect(await app.findByRole('button', { name: 'Sync status: Synced' })).toBeTruthy()
})

test('the link that opened the iOS scene opens after sign-in', async () => {
  const app = await launchApp('ios', { launchUrl: `callora://doctors/${USER_ID}` })

  await signIn(app)

  expect(await app.findByText('Doctor not found')).toBeTruthy()
})

test('a headless start syncs the stored session without mounting the app', async () => {
  await signInAndExit()

  const BackgroundFetch = await runHeadlessTask()

  expect(requests.at(-1)).toMatchObject({ url: '/sync/pull', headers: { Authorization: 'Bearer access' } })
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
})

test('a headless start without a session sends no request', async () => {
  const BackgroundFetch = await runHeadlessTask()

  expect(requests).toEqual([])
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch')
})
