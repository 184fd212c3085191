import { addPublishedVersion, updateCollateral } from '@test/collateralFactories'
import { createTestDownloads } from '@test/createTestDownloads'
import { getStorageUsage } from '../api/localCopies'

test('a verified package becomes the local copy', async () => {
  const { manager, id, readLocalCopy } = await createTestDownloads()

  await manager.downloadItem(id)

  expect(await readLocalCopy()).toEqual({ version: 1, content: 'version 1' })
})

test("a single file is stored under its slide's file name, without temporary files", async () => {
  const { manager, id, files } = await createTestDownloads({ format: 'image' })

  await manager.downloadItem(id)

  expect([...files.keys()]).toEqual([
    expect.stringMatching(/\/files\/slide\.png$/),
    expect.stringContaining('/thumbnails/'),
  ])
})

test('the storage usage counts the extracted files and thumbnails', async () => {
  const { manager, id, database, fileSystem } = await createTestDownloads()
  fileSystem.extractZip.mockResolvedValueOnce(5000).mockResolvedValueOnce(200)

  await manager.downloadItem(id)

  expect(await getStorageUsage(database.reader)).toEqual({ itemCount: 1, sizeBytes: 5200 })
})

test('version 1 stays intact when version 2 is cut off at 50%', async () => {
  const { manager, id, files, fileSystem, publishVersion, readLocalCopy } = await createTestDownloads()
  await manager.downloadItem(id)
  await publishVersion(2, '12345678')
  fileSystem.downloadFile.mockImplementationOnce(async ({ destinationPath }) => {
    files.set(destinationPath, '1234')
    throw new Error('The connection was lost')
  })

  await manager.downloadItem(id)

  expect(await readLocalCopy()).toEqual({ version: 1, content: 'version 1' })
  expect([...files.values()]).not.toContain('1234')
})

test.each([
  ['size', 'version'],
  ['SHA-256', 'version X'],
])('a file with the wrong %s is refused', async (_property, content) => {
  const { manager, id, publishedFiles, getTransfer, readLocalCopy } = await createTestDownloads()
  publishedFiles.set(id, { version: 1, content })

  await manager.downloadItem(id)

  expect(getTransfer().error.code).toBe('download_corrupt')
  expect(await readLocalCopy()).toBeNull()
})

test('a 401 is retried with a refreshed token', async () => {
  const { manager, id, fileSystem, readLocalCopy } = await createTestDownloads()
  fileSystem.downloadFile.mockResolvedValueOnce({ statusCode: 401 })

  await manager.downloadItem(id)

  expect(fileSystem.downloadFile.mock.calls[1][0].headers).toEqual({ Authorization: 'Bearer refreshed' })
  expect(await readLocalCopy()).toEqual({ version: 1, content: 'version 1' })
})

test('a 401 body is never stored as content', async () => {
  const { manager, id, files, fileSystem, readLocalCopy } = await createTestDownloads()
  fileSystem.downloadFile.mockImplementation(async ({ destinationPath }) => {
    files.set(destinationPath, 'version 1')
    return { statusCode: 401 }
  })

  await manager.downloadItem(id)

  expect(await readLocalCopy()).toBeNull()
  expect(files.size).toBe(0)
})

test('after a 409 the newer version is stored under its own number', async () => {
  const { manager, id, database, publishedFiles, refreshCollateral, publishVersion, readLocalCopy } =
    await createTestDownloads()
  await publishVersion(2)
  const version3 = { version: 3, content: 'version 3' }
  publishedFiles.set(id, version3)
  refreshCollateral.mockImplementation(() => addPublishedVersion(database, id, version3))

  await manager.downloadItem(id)

  expect(await readLocalCopy()).toEqual(version3)
})

test('a download without enough free space sends no request', async () => {
  const { manager, id, fileSystem, getTransfer } = await createTestDownloads()
  fileSystem.getFreeBytes.mockResolvedValue(1000)

  await manager.downloadItem(id)

  expect(getTransfer().error.code).toBe('storage_full')
  expect(fileSystem.downloadFile).not.toHaveBeenCalled()
})

test('a version with an unchanged SHA-256 reuses the local files', async () => {
  const { manager, id, fileSystem, publishVersion, readLocalCopy } = await createTestDownloads()
  await manager.downloadItem(id)
  await publishVersion(2, 'version 1')
  fileSystem.downloadFile.mockClear()

  await manager.downloadItem(id)

  expect(await readLocalCopy()).toEqual({ version: 2, content: 'version 1' })
  expect(fileSystem.downloadFile).not.toHaveBeenCalled()
})

test('concurrent requests for an item share one transfer', async () => {
  const { manager, id, fileSystem } = await createTestDownloads()

  await Promise.all([manager.downloadItem(id), manager.queueItems([id])])

  expect(fileSystem.downloadFile.mock.calls.filter(([{ url }]) => url.includes('/file'))).toHaveLength(1)
})

test('a canceled download leaves no file and no failure', async () => {
  const { manager, id, files, blockNextTransfer, getTransfer } = await createTestDownloads()
  const transferStart = blockNextTransfer()
  const download = manager.downloadItem(id)
  await transferStart

  await manager.cancelDownload(id)
  await download

  expect(files.size).toBe(0)
  expect(getTransfer()).toBeUndefined()
})

test('the files of a replaced version stay until the presentation ends', async () => {
  const { manager, id, files, publishVersion } = await createTestDownloads()
  await manager.downloadItem(id)
  const releaseFiles = manager.storage.retainFiles()
  await publishVersion(2)

  await manager.downloadItem(id)
  expect([...files.values()]).toContain('version 1')

  releaseFiles()
  await manager.storage.deleteUnusedContent()
  expect([...files.values()]).not.toContain('version 1')
})

test.each([
  ['archived', { status: 'archived' }],
  ['expired', { expiryDate: '2020-01-01' }],
])('cleanup deletes the local copy of an %s item', async (_state, fields) => {
  const { manager, id, database, files, readLocalCopy } = await createTestDownloads()
  await manager.downloadItem(id)
  await updateCollateral(database, id, fields)

  await manager.storage.deleteUnusedContent()

  expect(await readLocalCopy()).toBeNull()
  expect(files.size).toBe(0)
})

test('cleanup deletes the local copy of a version that the server no longer has', async () => {
  const { manager, id, database, publishVersion, readLocalCopy } = await createTestDownloads()
  await publishVersion(2)
  await manager.downloadItem(id)
  await updateCollateral(database, id, { version: 1 })

  await manager.storage.deleteUnusedContent()

  expect(await readLocalCopy()).toBeNull()
})

test('cleanup deletes the partial download of an earlier process', async () => {
  const { manager, files } = await createTestDownloads()
  files.set('user/collateral/abandoned/file.download', 'vers')

  await manager.storage.deleteUnusedContent()

  expect(files.size).toBe(0)
})

test('cleanup keeps the partial file of a running download', async () => {
  const { manager, id, files, blockNextTransfer } = await createTestDownloads()
  const transferStart = blockNextTransfer()
  void manager.downloadItem(id)
  const { destinationPath } = await transferStart

  await manager.storage.deleteUnusedContent()

  expect(files.has(destinationPath)).toBe(true)
})
