import '@test/native'
import { downloadFile, exists, getFSInfo, hash, moveFile } from '@dr.pogodin/react-native-fs'
import { listContents, unzip } from 'react-native-zip-archive'
import { fileSystem } from './fileSystem'

const ROOT = '/documents/callora/content'

test('creates the parent directory of a download', async () => {
  downloadFile.mockReturnValueOnce({ jobId: 1, promise: Promise.resolve({ statusCode: 200 }) })

  await fileSystem.downloadFile({ url: 'https://callora.invalid', headers: {}, destinationPath: 'deck/file' })

  expect(await exists(`${ROOT}/deck`)).toBe(true)
  expect(downloadFile.mock.lastCall[0].toFile).toBe(`${ROOT}/deck/file`)
})

test('creates the parent directory of a moved file', async () => {
  await fileSystem.movePath('file.download', 'files/video.mp4')

  expect(await exists(`${ROOT}/files`)).toBe(true)
  expect(moveFile).toHaveBeenCalledWith(`${ROOT}/file.download`, `${ROOT}/files/video.mp4`)
})

test('hashes a file with SHA-256', async () => {
  await fileSystem.computeSha256('deck.zip')

  expect(hash).toHaveBeenCalledWith(`${ROOT}/deck.zip`, 'sha256')
})

test('extracts an archive inside the content directory', async () => {
  await fileSystem.extractZip('deck.zip', 'files')

  expect(unzip).toHaveBeenCalledWith(`${ROOT}/deck.zip`, `${ROOT}/files`)
})

test('refuses an archive whose content exceeds the free space', async () => {
  listContents.mockResolvedValueOnce([{ size: 60 }, { size: 60 }])
  getFSInfo.mockResolvedValueOnce({ freeSpace: 100 })

  await expect(fileSystem.extractZip('deck.zip', 'files')).rejects.toMatchObject({ code: 'storage_full' })
})

test('ignores the deletion of a missing path', async () => {
  await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined()
})

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('missing')).toEqual([])
})

test('encodes reserved characters in a file URI', () => {
  expect(fileSystem.getFileUri('files/#1 100%.html')).toBe(`file://${ROOT}/files/%231%20100%25.html`)
})
