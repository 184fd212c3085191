import '@test/native'
import { unlink, writeFile } from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'
import { sharing } from './sharing'

const file = { name: 'May calls.csv', mimeType: 'text/csv', content: 'a,b' }

test('shares a file from the cache directory', async () => {
  await sharing.shareFile(file)

  expect(writeFile).toHaveBeenCalledWith('/caches/exports/May calls.csv', 'a,b', 'utf8')
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/exports/May%20calls.csv',
    type: 'text/csv',
    failOnCancel: false,
  })
})

test('replaces path separators in the file name', async () => {
  await sharing.shareFile({ ...file, name: 'North/East.csv' })

  expect(writeFile.mock.lastCall[0]).toBe('/caches/exports/North-East.csv')
})

test('deletes the previous export', async () => {
  await sharing.shareFile(file)
  await sharing.shareFile(file)

  expect(unlink.mock.calls).toEqual([['/caches/exports']])
})

test('shares text without failing on cancellation', async () => {
  await sharing.shareText('callora://doctors/1')

  expect(Share.open).toHaveBeenCalledWith({ message: 'callora://doctors/1', failOnCancel: false })
})
