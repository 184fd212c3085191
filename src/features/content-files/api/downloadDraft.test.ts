import { sha256 } from 'js-sha256'
import { buildWorkingCopy } from '@test/createAdminApp'
import { createFakeDevice } from '@test/createFakeDevice'
import { installFakeContentServer } from '@test/installFakeContentServer'
import { downloadDraft } from './downloadDraft'

let services
let files

beforeEach(() => {
  services = createFakeDevice({ connectionType: 'wifi' }).services
  files = installFakeContentServer(services).files
})

function downloadPicture(content, responseBody = content) {
  services.fileSystem.downloadFile = jest.fn(async ({ destinationPath }) => {
    files.set(destinationPath, responseBody)
    return { statusCode: 200 }
  })
  const item = buildWorkingCopy({ format: 'image', sha256: sha256(content), sizeBytes: content.length })
  return downloadDraft({ services, api: { getAccessToken: async () => 'access' } }, item, 'draft')
}

test('an unchanged file is not downloaded again', async () => {
  await downloadPicture('first')

  await downloadPicture('first')

  expect(services.fileSystem.downloadFile).not.toHaveBeenCalled()
})

test('a download deletes the previous draft', async () => {
  await downloadPicture('first')

  await downloadPicture('second')

  expect(new Set(files.values())).toEqual(new Set(['second']))
})

test('a truncated download leaves no files', async () => {
  await expect(downloadPicture('first', 'fir')).rejects.toMatchObject({ code: 'download_corrupt' })

  expect(files.size).toBe(0)
})
