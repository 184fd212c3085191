import { act, screen } from '@testing-library/react-native'
import { buildWorkingCopy, buildWorkingCopySlide, createAdminApp } from '@test/createAdminApp'
import { pressButton } from '@test/press'
import { ApiError } from '@/shared/api'
import { addDays, getToday } from '@/shared/lib'

async function renderList(items, device?) {
  const app = await createAdminApp(items, device)
  await app.renderScreen('Tabs')
  return app
}

async function pickDocument({ services }, sizeBytes, name = 'dosing_guide.pdf') {
  services.filePicker.pickDocument.mockResolvedValue({
    name,
    sizeBytes,
    appendToFormData: jest.fn(),
  })
  await pressButton('Add content')
  await pressButton(/Document or package/)
}

async function startPendingUpload() {
  const app = await renderList([])
  app.sendRequest.mockReturnValue(new Promise(() => {}))
  await pickDocument(app, 18e6)
  await pressButton('Upload')
  return app.sendRequest.mock.calls[0][0]
}

async function failUpload(app) {
  app.sendRequest.mockRejectedValueOnce(new ApiError({ code: 'timeout', message: '' }))
  await pickDocument(app, 1000)
  await pressButton('Upload')
}

test('the list loads when the connection returns', async () => {
  const { deviceStore } = await renderList([buildWorkingCopy()], { connectionType: 'none' })
  await screen.findByText('You are offline')

  await act(async () => deviceStore.setState({ connectionType: 'wifi' }))

  expect(await screen.findByText('Tensora core story')).toBeOnTheScreen()
})

test.each([
  [0, /^Expires/],
  [-1, /^Expired/],
])('an expiry date in %i days has the badge %s', async (dayCount, expectedLabel) => {
  await renderList([
    buildWorkingCopy({ status: 'published', publishedExpiryDate: addDays(getToday(), dayCount) }),
  ])

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen()
})

test('a file over 200 MB is refused without a request', async () => {
  const app = await renderList([])

  await pickDocument(app, 200 * 1024 * 1024 + 1)

  expect(await screen.findByText(/larger than 200 MB/)).toBeOnTheScreen()
  expect(app.sendRequest).not.toHaveBeenCalled()
})

test('a PowerPoint file is refused before the upload', async () => {
  await pickDocument(await renderList([]), 1000, 'launch.PPTX')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Export the file as a PDF/)
})

test('a PDF cannot be uploaded as a video', async () => {
  await pickDocument(await renderList([]), 1000)
  await screen.findByRole('radio', { name: 'Brochure' })

  expect(screen.queryByRole('radio', { name: 'Video' })).toBeNull()
})

test('replacing a file whose slides have topics asks first', async () => {
  const item = buildWorkingCopy({ slides: [buildWorkingCopySlide({ topics: ['Dosing'] })] })
  const { renderScreen, services, sendRequest } = await createAdminApp([item])
  services.filePicker.pickDocument.mockResolvedValue({
    name: 'deck.zip',
    sizeBytes: 1000,
    appendToFormData: jest.fn(),
  })
  await renderScreen('ContentItem', { collateralId: item.id })
  await pressButton(/Replace file/)

  await pressButton(/Document or package/)

  expect(await screen.findByText('Replace the file?')).toBeOnTheScreen()
  expect(sendRequest).not.toHaveBeenCalled()
})

test('the file name becomes the suggested title', async () => {
  await pickDocument(await renderList([]), 1000)

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Dosing guide')
})

test.each([
  [/JPEG, PNG/, 'photo'],
  [/MP4 or MOV/, 'video'],
])('the action %s opens the %s picker', async (actionName, mediaType) => {
  const { services } = await renderList([])
  await pressButton('Add content')

  await pressButton(actionName)

  expect(services.filePicker.pickMedia).toHaveBeenCalledWith(mediaType)
})

test('an upload displays its progress', async () => {
  const request = await startPendingUpload()

  await act(async () => request.onUploadProgress({ loaded: 11e6 }))

  expect(screen.getByText('Uploading · 11 MB of 18 MB')).toBeOnTheScreen()
})

test('canceling an upload aborts its request', async () => {
  const request = await startPendingUpload()

  await pressButton('Cancel upload of Dosing guide')

  expect(request.signal.aborted).toBe(true)
})

test('the end of the session aborts an upload', async () => {
  const request = await startPendingUpload()

  await screen.unmountAsync()

  expect(request.signal.aborted).toBe(true)
})

test('a failed upload is retried without picking the file again', async () => {
  const app = await renderList([])
  await failUpload(app)

  await pressButton('Try again')

  expect(await screen.findByText('“Dosing guide” was uploaded')).toBeOnTheScreen()
})

test('a retried upload sends the same item ID', async () => {
  const app = await renderList([])
  await failUpload(app)

  await pressButton('Try again')

  const [firstId, secondId] = app.sendRequest.mock.calls.map(([request]) => request.data.get('id'))
  expect([firstId, secondId]).toEqual([expect.any(String), firstId])
})

test('a video row displays its duration', async () => {
  await renderList([buildWorkingCopy({ type: 'video', format: 'video', durationSeconds: 130 })])

  expect(await screen.findByText('Video · 2:10')).toBeOnTheScreen()
})
