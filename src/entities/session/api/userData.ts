import { Database, hasUnsentRecords } from '@/shared/database'
import { createSecret } from '@/shared/lib'
import type { DeviceServices } from '@/shared/services'

const getDatabaseName = (userId: string) => `callora-${userId}.db`
const getEncryptionKeyName = (userId: string) => `databaseKey.${userId}`

export const getContentDirectory = (userId: string) => `users/${userId}`

export async function openUserDatabase(services: DeviceServices, userId: string): Promise<Database> {
  const { databaseDriver, secureStorage } = services
  let encryptionKey = await secureStorage.getItem(getEncryptionKeyName(userId))
  if (encryptionKey === null) {
    encryptionKey = createSecret()
    await secureStorage.setItem(getEncryptionKeyName(userId), encryptionKey)
  }
  return Database.open(await databaseDriver.openDatabase(getDatabaseName(userId), encryptionKey))
}

/** Call it after the session has closed, so that no save can follow the check. */
export async function hasUnsentWork(services: DeviceServices, userId: string): Promise<boolean> {
  const database = await openUserDatabase(services, userId)
  return hasUnsentRecords(database.reader).finally(() => database.close())
}

/** The key is deleted after the database, so that an interruption never leaves an unreadable database. */
export async function deleteUserData(services: DeviceServices, userId: string): Promise<void> {
  await services.databaseDriver.deleteDatabase(getDatabaseName(userId))
  await services.secureStorage.removeItem(getEncryptionKeyName(userId))
  await services.fileSystem.deletePath(getContentDirectory(userId))
}
