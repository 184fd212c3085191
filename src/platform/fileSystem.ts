import { exists, getFSInfo, hash, moveFile, readdir, stat } from '@dr.pogodin/react-native-fs'
import { listContents, unzip } from 'react-native-zip-archive'
import { AppError, sumBy } from '@/shared/lib'
import type { FileSystem } from '@/shared/services'
import { downloadFile } from './downloadFile'
import { CONTENT_DIRECTORY, createDataDirectory, deleteIfExists, toFileUri } from './paths'

const resolvePath = (path: string) => `${CONTENT_DIRECTORY}/${path}`

const getFreeBytes = async () => (await getFSInfo()).freeSpace

/** Creates the parent directory of `path` and returns the absolute path. */
async function prepareDestination(path: string): Promise<string> {
  const absolutePath = resolvePath(path)
  await createDataDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')))
  return absolutePath
}

async function extractZip(zipPath: string, destinationDirectory: string): Promise<number> {
  const requiredBytes = sumBy(await listContents(resolvePath(zipPath)), entry => entry.size)
  if (requiredBytes > (await getFreeBytes())) {
    throw new AppError('storage_full', `Extracting ${zipPath} requires ${requiredBytes} free bytes`)
  }
  await createDataDirectory(resolvePath(destinationDirectory))
  await unzip(resolvePath(zipPath), resolvePath(destinationDirectory))
  return requiredBytes
}

export const fileSystem: FileSystem = {
  downloadFile: async request =>
    downloadFile({ ...request, destinationPath: await prepareDestination(request.destinationPath) }),
  getFileSize: async path => (await stat(resolvePath(path))).size,
  computeSha256: path => hash(resolvePath(path), 'sha256'),
  extractZip,
  movePath: async (sourcePath, destinationPath) =>
    moveFile(resolvePath(sourcePath), await prepareDestination(destinationPath)),
  deletePath: path => deleteIfExists(resolvePath(path)),
  listDirectory: async directory =>
    (await exists(resolvePath(directory))) ? readdir(resolvePath(directory)) : [],
  getFreeBytes,
  getFileUri: path => toFileUri(resolvePath(path)),
}
