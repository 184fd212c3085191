import '@test/native'
import { exists, mkdir, writeFile } from '@dr.pogodin/react-native-fs'
import { isSQLCipher, open } from '@op-engineering/op-sqlite'
import { databaseDriver } from './databaseDriver'

test('refuses to open a database without SQLCipher', async () => {
  isSQLCipher.mockReturnValueOnce(false)

  await expect(databaseDriver.openDatabase('user.db', 'key')).rejects.toThrow('without SQLCipher')
  expect(open).not.toHaveBeenCalled()
})

test('opens the database with its encryption key', async () => {
  await databaseDriver.openDatabase('user.db', 'key')

  expect(open.mock.lastCall[0]).toMatchObject({ name: 'user.db', encryptionKey: 'key' })
})

test('stores the database in a directory that is excluded from backups', async () => {
  await databaseDriver.openDatabase('user.db', 'key')

  expect(mkdir).toHaveBeenCalledWith('/documents/callora', { NSURLIsExcludedFromBackupKey: true })
  expect(open.mock.lastCall[0].location).toBe('/documents/callora/databases')
})

test('returns each row as an array, also with duplicate column names', async () => {
  const connection = await databaseDriver.openDatabase('user.db', 'key')

  expect(await connection.executeQuery('select ? as id, ? as id', [1, 'a'])).toEqual([[1, 'a']])
})

test('deletes the write-ahead log with the database', async () => {
  const logPath = '/documents/callora/databases/user.db-wal'
  await writeFile(logPath, '')

  await databaseDriver.deleteDatabase('user.db')

  expect(await exists(logPath)).toBe(false)
})
