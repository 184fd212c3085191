import { Mutex } from 'async-mutex'
import { downloadContent, type DownloadDependencies } from '@/entities/collateral'
import type { WorkingCopy } from '@/entities/working-copy'
import { AppError, createId } from '@/shared/lib'
import type { DownloadRequest } from '@/shared/services'

const directoryMutex = new Mutex()

/**
 * Returns the directory that holds the files of `item`, and downloads them if necessary.
 * `rootDirectory` keeps only the most recent download, under its SHA-256.
 */
export function downloadDraft(
  dependencies: DownloadDependencies,
  item: WorkingCopy,
  rootDirectory: string,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'> = {},
): Promise<string> {
  const { fileSystem } = dependencies.services
  const {
    id,
    format,
    sha256,
    sizeBytes,
    slides: [firstSlide],
  } = item
  return directoryMutex.runExclusive(async () => {
    if (!format || !sha256 || !firstSlide) {
      throw new AppError('draft_not_ready', `processingState of ${id} is ${item.processingState}`)
    }
    const directory = `${rootDirectory}/${sha256}`
    if ((await fileSystem.listDirectory(rootDirectory)).includes(sha256)) {
      return directory
    }
    const source = {
      format,
      sha256,
      sizeBytes,
      fileName: firstSlide.file,
      fileUrl: `/collateral/${id}/draft/file`,
      thumbnailsUrl: `/collateral/${id}/draft/thumbnails`,
    }
    const temporaryDirectory = `${rootDirectory}/${createId()}`
    await fileSystem.deletePath(rootDirectory)
    try {
      await downloadContent(dependencies, source, temporaryDirectory, options)
      await fileSystem.movePath(temporaryDirectory, directory)
    } finally {
      await fileSystem.deletePath(temporaryDirectory)
    }
    return directory
  })
}
