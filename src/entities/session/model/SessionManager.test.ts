import { waitFor } from '@testing-library/react-native'
import { saveCall, saveDoctor, setUpServer } from '@test/sync'
import { calls, doctors } from '@/shared/database'
import { loadCredentials, saveCredentials } from '../api/credentials'

const context = setUpServer()

let device
let services
let doctor

beforeEach(async () => {
  doctor = await context.server.createDoctor(context.rep)
  device = await context.openSyncedDevice()
  services = device.fakeDevice.services
})

const getState = () => device.sessionManager.store.getState()

test('a session is restored without a connection', async () => {
  device.fakeDevice.deviceStore.setState({ connectionType: 'none' })
  const fetchSpy = jest.spyOn(globalThis, 'fetch')

  await device.restartApp()

  expect(device.session.userId).toBe(context.rep.id)
  expect(fetchSpy).not.toHaveBeenCalled()
})

test('a keychain error during the restore does not sign the user out', async () => {
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked'))
  await device.restartApp()
  expect(getState().status).toBe('restoreFailed')

  await device.sessionManager.restoreSession()

  expect(getState().status).toBe('signedIn')
})

describe('a database that cannot be opened', () => {
  const failNextOpen = () =>
    jest.spyOn(services.databaseDriver, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_NOTADB'))

  beforeEach(async () => {
    await saveCall(device, doctor.id)
    failNextOpen()
    await device.restartApp()
  })

  test('keeps its unsent work when the user returns to sign-in', async () => {
    await device.sessionManager.abandonRestore({ deletesUserData: false })

    await device.signIn(context.rep)

    expect(await device.listRows(calls)).toHaveLength(1)
  })

  test('is deleted on request', async () => {
    await device.sessionManager.abandonRestore({ deletesUserData: true })

    await device.signIn(context.rep)

    expect(await device.listRows(calls)).toEqual([])
  })

  test('at sign-in leads back to the recovery', async () => {
    const { email, password, id: userId } = context.rep
    await device.sessionManager.abandonRestore({ deletesUserData: false })
    failNextOpen()

    await device.sessionManager.signIn({ email, password })

    expect(getState()).toMatchObject({ status: 'restoreFailed', userId })
  })
})

test('the database opens with the key from the keychain', async () => {
  const openSpy = jest.spyOn(services.databaseDriver, 'openDatabase')

  await device.restartApp()

  const key = await services.secureStorage.getItem(`databaseKey.${context.rep.id}`)
  expect(openSpy).toHaveBeenCalledWith(`callora-${context.rep.id}.db`, key)
})

test('concurrent 401 responses cause one token refresh', async () => {
  const credentials = await loadCredentials(services.secureStorage)
  await saveCredentials(services.secureStorage, { ...credentials, accessToken: 'expired' })
  await device.restartApp()
  const fetchSpy = jest.spyOn(globalThis, 'fetch')

  await Promise.all([1, 2, 3].map(() => device.session.api.http.get('/sync/pull?scope=master')))

  expect(fetchSpy.mock.calls.filter(([request]) => request.url.endsWith('/auth/refresh'))).toHaveLength(1)
})

test('sign-out without unsent work deletes the database', async () => {
  await device.sessionManager.signOut()

  await device.signIn(context.rep)

  expect(await device.listRows(doctors)).toEqual([])
})

test('sign-out keeps a draft call', async () => {
  await saveCall(device, doctor.id, { status: 'draft' })
  await device.sessionManager.signOut()

  await device.signIn(context.rep)

  expect(await device.listRows(calls)).toHaveLength(1)
})

test('sign-out keeps a call that is saved while it runs', async () => {
  const { removeItem } = services.secureStorage
  jest.spyOn(services.secureStorage, 'removeItem').mockImplementationOnce(async key => {
    await saveCall(device, doctor.id)
    await removeItem(key)
  })
  await device.sessionManager.signOut()

  await device.signIn(context.rep)

  expect(await device.listRows(calls)).toHaveLength(1)
})

describe('after a sign-out with unsent work', () => {
  const queryUnsentDoctors = () =>
    context.server.queryRows("SELECT owner_id FROM doctors WHERE name = 'Dr. Unsent'")

  beforeEach(async () => {
    await saveDoctor(device, { name: 'Dr. Unsent' })
    await device.sessionManager.signOut()
    await device.signIn(await context.server.createUser())
    await device.runSync()
  })

  test('a second user neither sees nor sends it', async () => {
    expect(await device.listRows(doctors)).toEqual([])
    expect(await queryUnsentDoctors()).toEqual([])
  })

  test("its author's next sign-in sends it", async () => {
    await device.sessionManager.signOut()

    await device.signIn(context.rep)
    await device.runSync()

    expect(await queryUnsentDoctors()).toEqual([{ owner_id: context.rep.id }])
  })
})

test.each([
  ['account_disabled', 'UPDATE users SET active = false'],
  ['session_expired', 'UPDATE auth_sessions SET revoked_at = now()'],
])('a session that ends with %s keeps unsent work', async (endReason, statement) => {
  await saveCall(device, doctor.id)
  await context.server.queryRows(statement)
  await device.runSync()
  await waitFor(() => expect(getState()).toEqual({ status: 'signedOut', endReason }))
  await context.server.queryRows('UPDATE users SET active = true')

  await device.signIn(context.rep)

  expect(await device.listRows(calls)).toMatchObject([{ syncState: 'pending' }])
})
