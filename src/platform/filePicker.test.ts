import '@test/native'
import { stat } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'
import { filePicker } from './filePicker'

const LOCAL_URI = 'file:///caches/Dosing%20guide.pdf'

function getFormPart(file) {
  const append = jest.fn()
  file.appendToFormData({ append }, 'file')
  return append.mock.lastCall[1]
}

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'Dosing guide.pdf', type: 'application/pdf' }])
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }])
})

test('uploads the local copy of a document', async () => {
  const file = await filePicker.pickDocument()

  expect(getFormPart(file)).toEqual({ uri: LOCAL_URI, name: 'Dosing guide.pdf', type: 'application/pdf' })
})

test('measures the local copy, because a provider may report no size', async () => {
  stat.mockResolvedValueOnce({ size: 2048 })

  expect((await filePicker.pickDocument()).sizeBytes).toBe(2048)
  expect(stat).toHaveBeenCalledWith('/caches/Dosing guide.pdf')
})

test('supplies a MIME type if the provider reports none', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'deck', type: null }])

  expect(getFormPart(await filePicker.pickDocument()).type).toBe('application/octet-stream')
})

test('returns null if the document picker is canceled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

  expect(await filePicker.pickDocument()).toBeNull()
})

test('rejects if the document cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }])

  await expect(filePicker.pickDocument()).rejects.toThrow('ENOSPC')
})

test('uploads a picked video', async () => {
  const uri = 'file:///caches/1.mp4'
  launchImageLibrary.mockResolvedValue({ assets: [{ uri, fileName: 'Inhaler.mp4', type: 'video/mp4' }] })

  expect(getFormPart(await filePicker.pickMedia('video'))).toEqual({
    uri,
    name: 'Inhaler.mp4',
    type: 'video/mp4',
  })
})

test('returns null if the media picker is canceled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true })

  expect(await filePicker.pickMedia('photo')).toBeNull()
})

test('rejects if the media picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' })

  await expect(filePicker.pickMedia('photo')).rejects.toThrow('code others')
})
