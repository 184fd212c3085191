import { sha256 } from 'js-sha256'
import type { DeviceServices } from '@/shared/services'

/**
 * Makes `services.fileSystem` store text in `files` and download from `publishedFiles`,
 * which maps a collateral ID to its published version and content.
 */
export function installFakeContentServer({ fileSystem }: DeviceServices) {
  const files = new Map<string, string>()
  const publishedFiles = new Map<string, { version: number; content: string }>()
  const listPaths = (path: string) => [...files.keys()].filter(other => `${other}/`.startsWith(`${path}/`))

  function getResponse(url: string) {
    const [, collateralId, resource, version] = /collateral\/(.+)\/(\w+)\?version=(\d+)$/.exec(url)!
    const publishedFile = publishedFiles.get(collateralId)
    if (publishedFile?.version !== Number(version)) {
      return { statusCode: publishedFile ? 409 : 404, body: 'error' }
    }
    return { statusCode: 200, body: resource === 'file' ? publishedFile.content : 'thumbnails' }
  }

  Object.assign(fileSystem, {
    downloadFile: jest.fn(async ({ url, destinationPath }) => {
      const { statusCode, body } = getResponse(url)
      files.set(destinationPath, body)
      return { statusCode }
    }),
    getFileSize: async path => files.get(path).length,
    computeSha256: async path => sha256(files.get(path)),
    extractZip: jest.fn(async (zipPath, directory) => {
      files.set(`${directory}/extracted`, files.get(zipPath))
      return files.get(zipPath).length
    }),
    async movePath(sourcePath, destinationPath) {
      for (const filePath of listPaths(sourcePath)) {
        files.set(destinationPath + filePath.slice(sourcePath.length), files.get(filePath))
        files.delete(filePath)
      }
    },
    deletePath: async path => listPaths(path).forEach(filePath => files.delete(filePath)),
    listDirectory: async directory => [
      ...new Set(listPaths(directory).map(path => path.slice(directory.length + 1).split('/')[0])),
    ],
  })
  return { files, publishedFiles }
}
