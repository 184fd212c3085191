import '@test/native'
import { exists } from '@dr.pogodin/react-native-fs'
import * as Keychain from 'react-native-keychain'
import { databaseDriver } from './databaseDriver'
import { createSecureStorage } from './secureStorage'

test('stores items for this device only, readable while it is locked', async () => {
  await createSecureStorage().setItem('credentials', 'token')

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('credentials', 'token', {
    service: 'credentials',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  })
})

test('deletes the items of a previous installation', async () => {
  await createSecureStorage().setItem('credentials', 'token')

  expect(await createSecureStorage().getItem('credentials')).toBeNull()
})

test('keeps the key of an existing database across a restart', async () => {
  await createSecureStorage().setItem('databaseKey', 'key')
  await databaseDriver.openDatabase('user.db', 'key')

  expect(await createSecureStorage().getItem('databaseKey')).toBe('key')
})

test('keeps a new key whose database has not been created yet', async () => {
  const storage = createSecureStorage()

  await Promise.all([storage.setItem('databaseKey', 'key'), storage.getItem('credentials')])

  expect(await storage.getItem('databaseKey')).toBe('key')
})

test('deletes nothing if the check for a database fails', async () => {
  await createSecureStorage().setItem('databaseKey', 'key')
  exists.mockRejectedValueOnce(new Error('EIO'))

  await expect(createSecureStorage().getItem('databaseKey')).rejects.toThrow('EIO')
  expect(Keychain.resetGenericPassword).not.toHaveBeenCalled()
})

test('repeats the first-run deletion after a failure', async () => {
  await createSecureStorage().setItem('credentials', 'token')
  const storage = createSecureStorage()
  Keychain.getAllGenericPasswordServices.mockRejectedValueOnce(new Error('locked'))
  await expect(storage.getItem('credentials')).rejects.toThrow('locked')

  expect(await storage.getItem('credentials')).toBeNull()
})

test('does not report a failed read as a missing item', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'))

  await expect(createSecureStorage().getItem('databaseKey')).rejects.toThrow('locked')
})

test('rejects if the keychain stores nothing', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false)

  await expect(createSecureStorage().setItem('databaseKey', 'key')).rejects.toThrow('did not store')
})

test('removes only the named item', async () => {
  const storage = createSecureStorage()
  await storage.setItem('credentials', 'token')
  await storage.setItem('databaseKey', 'key')

  await storage.removeItem('credentials')

  expect(await Keychain.getAllGenericPasswordServices()).toEqual(['databaseKey'])
})
