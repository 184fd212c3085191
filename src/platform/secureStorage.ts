import { exists } from '@dr.pogodin/react-native-fs'
import { Mutex } from 'async-mutex'
import * as Keychain from 'react-native-keychain'
import type { KeyValueStorage } from '@/shared/services'
import { DATABASE_DIRECTORY } from './paths'

/** Background sync reads the items while the device is locked. They never migrate to another device. */
const WRITE_OPTIONS: Keychain.SetOptions = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
}

/**
 * iOS keeps keychain items after an uninstall. The first-run marker is the database directory itself,
 * so a key is never deleted while its database exists.
 */
async function deleteItemsOfPreviousInstallation(): Promise<void> {
  if (await exists(DATABASE_DIRECTORY)) {
    return
  }
  for (const service of await Keychain.getAllGenericPasswordServices()) {
    await Keychain.resetGenericPassword({ service })
  }
}

/** A failed read rejects. Returning null would make the caller replace a database key. */
export function createSecureStorage(): KeyValueStorage {
  const mutex = new Mutex()
  let isInitialized = false

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isInitialized) {
        await deleteItemsOfPreviousInstallation()
        isInitialized = true
      }
      return operation()
    })
  }

  return {
    async getItem(key) {
      const item = await runOperation(() => Keychain.getGenericPassword({ service: key }))
      return item ? item.password : null
    },
    async setItem(key, value) {
      const options = { ...WRITE_OPTIONS, service: key }
      if (!(await runOperation(() => Keychain.setGenericPassword(key, value, options)))) {
        throw new Error(`The keychain did not store the item ${key}`)
      }
    },
    async removeItem(key) {
      await runOperation(() => Keychain.resetGenericPassword({ service: key }))
    },
  }
}
