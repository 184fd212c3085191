import * as NativeFileSystem from '@dr.pogodin/react-native-fs'
import { DOWNLOAD_IDLE_TIMEOUT_MS, type DownloadRequest } from '@/shared/services'

const PROGRESS_INTERVAL_MS = 250

/**
 * Downloads to the absolute `destinationPath`. On iOS the library's promise stays pending after a resumable
 * interruption or a cancellation, so the `resumable` callback, `signal` and an idle timeout also reject.
 */
export async function downloadFile(request: DownloadRequest): Promise<{ statusCode: number }> {
  const { url, headers, destinationPath, onProgress, signal } = request
  signal?.throwIfAborted()

  return new Promise((resolve, reject) => {
    const handleAbort = () => stopDownload('was aborted')
    const startIdleTimeout = () =>
      setTimeout(
        () => stopDownload(`received no data for ${DOWNLOAD_IDLE_TIMEOUT_MS} ms`),
        DOWNLOAD_IDLE_TIMEOUT_MS,
      )
    let idleTimeout = startIdleTimeout()
    let isSettled = false

    function markSettled() {
      isSettled = true
      clearTimeout(idleTimeout)
      signal?.removeEventListener('abort', handleAbort)
    }

    function stopDownload(reason: string) {
      markSettled()
      reject(new Error(`The download of ${url} ${reason}`))
      NativeFileSystem.stopDownload(job.jobId)
    }

    function handleProgress({ bytesWritten }: { bytesWritten: number }) {
      if (!isSettled) {
        clearTimeout(idleTimeout)
        idleTimeout = startIdleTimeout()
        onProgress?.(bytesWritten)
      }
    }

    const job = NativeFileSystem.downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: handleProgress,
      resumable: () => stopDownload('was interrupted'),
    })
    signal?.addEventListener('abort', handleAbort)
    job.promise.finally(markSettled).then(({ statusCode }) => resolve({ statusCode }), reject)
  })
}
