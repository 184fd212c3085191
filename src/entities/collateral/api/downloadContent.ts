import type { ApiClient } from '@/shared/api'
import type { CollateralVersion } from '@/shared/database'
import { AppError } from '@/shared/lib'
import type { DeviceServices, DownloadRequest } from '@/shared/services'
import { getFilesDirectory, getThumbnailsDirectory } from '../model/contentPaths'

/** Free space that a download must leave, so that the database can still save calls. */
const RESERVED_BYTES = 50_000_000
/** A package occupies its zip and the extracted files at the same time. */
const PACKAGE_SPACE_FACTOR = 3

const ERROR_CODES_BY_STATUS: Record<number, string> = {
  401: 'forbidden',
  403: 'forbidden',
  404: 'not_found',
  409: 'download_superseded',
}

export interface ContentSource extends Pick<CollateralVersion, 'format' | 'sha256' | 'sizeBytes'> {
  /** Both URLs are relative to the API's address. */
  fileUrl: string
  thumbnailsUrl: string
  /** The name under which a format other than `package` is stored. */
  fileName: string
}

export interface DownloadDependencies {
  services: Pick<DeviceServices, 'config' | 'fileSystem' | 'network'>
  api: ApiClient
}

type TransferOptions = Pick<DownloadRequest, 'signal' | 'onProgress'>

async function downloadAuthorizedFile(
  { services, api }: DownloadDependencies,
  request: Omit<DownloadRequest, 'headers'>,
): Promise<void> {
  async function sendRequest(accessToken: string): Promise<number> {
    try {
      const response = await services.fileSystem.downloadFile({
        ...request,
        url: services.config.apiUrl + request.url,
        headers: { Authorization: `Bearer ${accessToken}` },
      })
      return response.statusCode
    } catch (cause) {
      throw new AppError('download_interrupted', `The transfer of ${request.url} was interrupted`, { cause })
    }
  }

  const accessToken = await api.getAccessToken()
  let statusCode = await sendRequest(accessToken)
  if (statusCode === 401) {
    await services.fileSystem.deletePath(request.destinationPath)
    statusCode = await sendRequest(await api.refreshAccessToken(accessToken))
  }
  if (statusCode !== 200) {
    const code = ERROR_CODES_BY_STATUS[statusCode] ?? 'server_error'
    throw new AppError(code, `${request.url} answered with status ${statusCode}`)
  }
}

/**
 * Downloads, verifies and extracts `source` into the unused `directory`, and returns its size in bytes.
 * After a rejection, `directory` may hold partial files, which the caller must delete.
 */
export async function downloadContent(
  dependencies: DownloadDependencies,
  source: ContentSource,
  directory: string,
  { signal, onProgress }: TransferOptions = {},
): Promise<number> {
  const { fileSystem, network } = dependencies.services
  const isPackage = source.format === 'package'
  const filePath = `${directory}/file.download`
  const thumbnailsPath = `${directory}/thumbnails.download`

  if ((await network.getConnectionType()) === 'none') {
    throw new AppError('content_offline', `${source.fileUrl} cannot be downloaded without a connection`)
  }
  const requiredBytes = source.sizeBytes * (isPackage ? PACKAGE_SPACE_FACTOR : 1) + RESERVED_BYTES
  if ((await fileSystem.getFreeBytes()) < requiredBytes) {
    throw new AppError('storage_full', `${source.fileUrl} requires ${requiredBytes} free bytes`)
  }

  await downloadAuthorizedFile(dependencies, {
    url: source.fileUrl,
    destinationPath: filePath,
    signal,
    onProgress,
  })
  if (
    (await fileSystem.getFileSize(filePath)) !== source.sizeBytes ||
    (await fileSystem.computeSha256(filePath)) !== source.sha256
  ) {
    throw new AppError('download_corrupt', `${source.fileUrl} does not match its size or SHA-256`)
  }
  await downloadAuthorizedFile(dependencies, {
    url: source.thumbnailsUrl,
    destinationPath: thumbnailsPath,
    signal,
  })

  let filesBytes = source.sizeBytes
  if (isPackage) {
    filesBytes = await fileSystem.extractZip(filePath, getFilesDirectory(directory))
    await fileSystem.deletePath(filePath)
  } else {
    await fileSystem.movePath(filePath, `${getFilesDirectory(directory)}/${source.fileName}`)
  }
  const thumbnailsBytes = await fileSystem.extractZip(thumbnailsPath, getThumbnailsDirectory(directory))
  await fileSystem.deletePath(thumbnailsPath)
  return filesBytes + thumbnailsBytes
}
