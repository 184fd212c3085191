import { createMemoryDatabaseDriver } from '../createMemoryDatabaseDriver'

// A global survives `jest.resetModules`, as a device's storage survives the end of a process.
const storage = (global.mockDeviceStorage ??= {})

export function clearDeviceStorage() {
  Object.assign(storage, { paths: new Set(), passwords: new Map(), databases: createMemoryDatabaseDriver() })
}

function assertPathExists(path) {
  if (!storage.paths.has(path)) {
    throw new Error(`ENOENT: ${path}`)
  }
}

export const fileSystemMock = {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: jest.fn(async path => storage.paths.has(path)),
  mkdir: jest.fn(async path => storage.paths.add(path)),
  writeFile: jest.fn(async path => storage.paths.add(path)),
  unlink: jest.fn(async path => {
    assertPathExists(path)
    storage.paths.delete(path)
  }),
  readdir: jest.fn(async path => {
    assertPathExists(path)
    return []
  }),
  getFSInfo: jest.fn(async () => ({ freeSpace: 1e10 })),
  stat: jest.fn(async () => ({ size: 0 })),
  hash: jest.fn(),
  moveFile: jest.fn(),
  downloadFile: jest.fn(() => ({ jobId: 1, promise: new Promise(() => {}) })),
  stopDownload: jest.fn(),
}

/** Runs the statements on real SQLite. */
export const sqliteMock = {
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(({ name }) => {
    const connection = storage.databases.openDatabase(name)
    return {
      executeRaw: async (sql, params) => ({ rawRows: await (await connection).executeQuery(sql, params) }),
      closeAsync: async () => (await connection).close(),
    }
  }),
}

export const keychainMock = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(async () => [...storage.passwords.keys()]),
  getGenericPassword: jest.fn(async ({ service }) => storage.passwords.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    storage.passwords.set(service, { username, password })
    return { service }
  }),
  resetGenericPassword: jest.fn(async ({ service }) => storage.passwords.delete(service)),
}
