import { unzipSync } from 'fflate'
import { sumBy } from '@/shared/lib'
import { DOWNLOAD_IDLE_TIMEOUT_MS, type DownloadRequest, type FileSystem } from '@/shared/services'
import { getConnectionSignal } from '../device/airplaneMode'
import { deviceStore } from '../device/deviceStore'
import { deleteFile, getFileUri, listRelativePaths, readFile, writeFile } from './fileStore'

async function downloadFile(request: DownloadRequest): Promise<{ statusCode: number }> {
  const { url, headers, destinationPath, onProgress } = request
  const idleController = new AbortController()
  const startIdleTimeout = () => setTimeout(() => idleController.abort(), DOWNLOAD_IDLE_TIMEOUT_MS)
  const signal = AbortSignal.any([
    getConnectionSignal(),
    idleController.signal,
    ...(request.signal ? [request.signal] : []),
  ])
  let idleTimeout = startIdleTimeout()
  let receivedBytes = 0
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      clearTimeout(idleTimeout)
      idleTimeout = startIdleTimeout()
      receivedBytes += chunk.length
      onProgress?.(receivedBytes)
      controller.enqueue(chunk)
    },
  })
  try {
    const response = await fetch(url, { headers, signal, cache: 'no-store' })
    if (response.ok && response.body) {
      await writeFile(destinationPath, response.body.pipeThrough(progressStream, { signal }))
    }
    return { statusCode: response.status }
  } finally {
    clearTimeout(idleTimeout)
  }
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readFile(path)).arrayBuffer())
}

async function deletePath(path: string): Promise<void> {
  const relativePaths = await listRelativePaths(path)
  await Promise.all(relativePaths.map(relativePath => deleteFile(`${path}/${relativePath}`)))
}

async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
  const relativePaths = await listRelativePaths(sourcePath)
  if (relativePaths.length === 0) {
    throw new Error(`sourcePath ${sourcePath} does not exist`)
  }
  if ((await listRelativePaths(destinationPath)).length > 0) {
    throw new Error(`destinationPath ${destinationPath} already exists`)
  }
  for (const relativePath of relativePaths) {
    await writeFile(`${destinationPath}/${relativePath}`, await readFile(`${sourcePath}/${relativePath}`))
  }
  await deletePath(sourcePath)
}

export const fileSystem: FileSystem = {
  downloadFile,
  movePath,
  deletePath,
  getFileUri,
  getFileSize: async path => (await readFile(path)).size,
  async computeSha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await readBytes(path))
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('')
  },
  async extractZip(zipPath, destinationDirectory) {
    const entries = unzipSync(await readBytes(zipPath), { filter: ({ name }) => !name.endsWith('/') })
    for (const [name, bytes] of Object.entries(entries)) {
      await writeFile(`${destinationDirectory}/${name}`, new Uint8Array(bytes))
    }
    return sumBy(Object.values(entries), bytes => bytes.length)
  },
  async listDirectory(directory) {
    const relativePaths = await listRelativePaths(directory)
    return [...new Set(relativePaths.flatMap(relativePath => relativePath.split('/', 1)))]
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate()
    return deviceStore.getState().freeBytes ?? quota - usage
  },
}
