import { DownloadManager } from '@/entities/collateral/model/DownloadManager'
import { useTransferStore } from '@/entities/collateral/model/transferStore'
import { localCopies } from '@/shared/database'
import { addPublishedVersion, createCollateral } from './collateralFactories'
import { createFakeDevice } from './createFakeDevice'
import { createTestDatabase, USER_ID } from './database'
import { installFakeContentServer } from './installFakeContentServer'

/** Creates a `DownloadManager` on Wi-Fi and one item, whose version 1 holds "version 1" and is not downloaded. */
export async function createTestDownloads({ format, ...itemFields } = {}) {
  const { services, deviceStore } = createFakeDevice({ connectionType: 'wifi' })
  const { files, publishedFiles } = installFakeContentServer(services)
  const database = await createTestDatabase()
  const api = { getAccessToken: async () => 'expired', refreshAccessToken: async () => 'refreshed' }
  const refreshCollateral = jest.fn(async () => undefined)
  const options = { services, api, database, refreshCollateral, userId: USER_ID, contentDirectory: 'user' }
  const { id } = await createCollateral(database, itemFields)

  async function publishVersion(version: number, content = `version ${version}`) {
    publishedFiles.set(id, { version, content })
    await addPublishedVersion(database, id, { version, content, format })
  }

  /** Resolves to the version and file content of the local copy, or to null. */
  async function readLocalCopy() {
    const localCopy = await database.reader.select().from(localCopies).get()
    return localCopy
      ? { version: localCopy.version, content: files.get(`${localCopy.path}/files/extracted`) }
      : null
  }

  /** Holds the next transfer open until it is aborted. Resolves to its request once it has started. */
  function blockNextTransfer() {
    return new Promise(resolve =>
      services.fileSystem.downloadFile.mockImplementationOnce(request => {
        files.set(request.destinationPath, 'vers')
        resolve(request)
        return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject))
      }),
    )
  }

  await publishVersion(1)
  return {
    id,
    database,
    deviceStore,
    files,
    publishedFiles,
    refreshCollateral,
    fileSystem: services.fileSystem,
    manager: new DownloadManager(options),
    createManager: () => new DownloadManager(options),
    getTransfer: () => useTransferStore.getState()[id],
    publishVersion,
    readLocalCopy,
    blockNextTransfer,
  }
}
