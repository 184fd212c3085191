import '@test/native'
import * as NativeFileSystem from '@dr.pogodin/react-native-fs'
import { downloadFile } from './downloadFile'

const request = { url: 'https://callora.invalid/file', headers: {}, destinationPath: '/file.download' }
const getNativeOptions = () => NativeFileSystem.downloadFile.mock.lastCall[0]
const setNativeResult = promise => NativeFileSystem.downloadFile.mockReturnValueOnce({ jobId: 1, promise })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('resolves with the status of a refused request', async () => {
  setNativeResult(Promise.resolve({ statusCode: 401 }))

  expect(await downloadFile(request)).toEqual({ statusCode: 401 })
})

test('rejects with the error of the library', async () => {
  setNativeResult(Promise.reject(new Error('ENOSPC')))

  await expect(downloadFile(request)).rejects.toThrow('ENOSPC')
})

test('rejects after an interruption that iOS could resume', async () => {
  const download = downloadFile(request)

  getNativeOptions().resumable()

  await expect(download).rejects.toThrow('was interrupted')
})

test('stops the native job when the signal aborts', async () => {
  const controller = new AbortController()
  const download = downloadFile({ ...request, signal: controller.signal })

  controller.abort()

  await expect(download).rejects.toThrow('was aborted')
  expect(NativeFileSystem.stopDownload).toHaveBeenCalledWith(1)
})

test('starts no job for an aborted signal', async () => {
  await expect(downloadFile({ ...request, signal: AbortSignal.abort('canceled') })).rejects.toBe('canceled')
  expect(NativeFileSystem.downloadFile).not.toHaveBeenCalled()
})

test('rejects after 30 seconds without data', async () => {
  const download = downloadFile(request)

  jest.advanceTimersByTime(30_000)

  await expect(download).rejects.toThrow('received no data')
})

test('continues a slow download that still receives data', () => {
  void downloadFile(request)

  jest.advanceTimersByTime(20_000)
  getNativeOptions().progress({ bytesWritten: 10 })
  jest.advanceTimersByTime(20_000)

  expect(NativeFileSystem.stopDownload).not.toHaveBeenCalled()
})

test('reports the received bytes until the download settles', async () => {
  const onProgress = jest.fn()
  setNativeResult(Promise.resolve({ statusCode: 200 }))
  const download = downloadFile({ ...request, onProgress })

  getNativeOptions().progress({ bytesWritten: 10 })
  await download
  getNativeOptions().progress({ bytesWritten: 20 })

  expect(onProgress.mock.calls).toEqual([[10]])
})
