import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { eq } from 'drizzle-orm'
import { createViewEvent } from '@test/callFactories'
import { addPublishedVersion, createPublishedCollateral, updateCollateral } from '@test/collateralFactories'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor } from '@test/database'
import { installFakeContentServer } from '@test/installFakeContentServer'
import { formAnswers, localCopies, playlistItems, viewEvents } from '@/shared/database'

const HTML_SLIDES = [
  { kind: 'html', file: 'first.html' },
  { kind: 'html', file: 'second.html' },
]

async function createPresenterApp({ user, device, doctor = {}, ...itemFields } = {}) {
  const app = await createTestApp({ user, device })
  const { id: doctorId } = await createDoctor(app.database, doctor)
  const { id: callId } = await createCall(app.database, { doctorId, status: 'draft', note: 'Private' })
  const { id: collateralId } = await createPublishedCollateral(app.database, itemFields)
  async function openPresenter() {
    await app.renderScreen('Presenter', { collateralId, callId })
  }
  return { ...app, callId, collateralId, openPresenter }
}

async function renderPresenter(options) {
  const app = await createPresenterApp(options)
  await app.openPresenter()
  await screen.findByRole('button', { name: 'Like' })
  return app
}

const getWebView = slideIndex => screen.UNSAFE_getAllByType('WebView')[slideIndex - 1]
const postMessage = (slideIndex, message) =>
  act(async () => getWebView(slideIndex).props.onMessage(JSON.stringify(message)))
const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })))

afterEach(() => jest.restoreAllMocks())

test('only the adjacent slide is preloaded', async () => {
  await renderPresenter({ slideFields: [1, 2, 3].map(page => ({ kind: 'pdf', page })) })

  expect(screen.UNSAFE_getAllByType('PdfView').map(view => view.props.page)).toEqual([1, 2])
})

test("the strip marks a slide that matches the doctor's interests", async () => {
  await renderPresenter({
    doctor: { interests: ['Hypertension'] },
    slideFields: [{}, { topics: ['Hypertension'] }],
  })

  expect(screen.getByRole('tab', { name: /matches/ })).toHaveAccessibleName('Slide 2, matches Hypertension')
})

test('a preloaded slide cannot change the slide', async () => {
  await renderPresenter({ slideFields: HTML_SLIDES })

  await postMessage(2, { type: 'goToSlide', index: 2 })

  expect(screen.getByText('1 / 2')).toBeOnTheScreen()
})

test('a slide index past the end is ignored', async () => {
  await renderPresenter({ slideFields: HTML_SLIDES })

  await postMessage(1, { type: 'goToSlide', index: 3 })

  expect(screen.getByText('1 / 2')).toBeOnTheScreen()
})

test('a link to another slide changes the slide instead of loading', async () => {
  await renderPresenter({ slideFields: HTML_SLIDES })

  const isLoaded = await act(async () =>
    getWebView(1).props.shouldLoadUrl('file:///content/copy/files/second.html'),
  )

  expect(isLoaded).toBe(false)
  expect(screen.getByText('2 / 2')).toBeOnTheScreen()
})

test('a second answer to a question replaces the first', async () => {
  const { database } = await renderPresenter({ slideFields: HTML_SLIDES })

  await postMessage(1, { type: 'saveAnswer', question: 'Dose', answers: ['20 mg'] })
  await postMessage(1, { type: 'saveAnswer', question: 'Dose', answers: ['40 mg'] })

  await waitFor(async () =>
    expect(await database.reader.select().from(formAnswers)).toMatchObject([{ answers: ['40 mg'] }]),
  )
})

test('a blank answer deletes the stored one', async () => {
  const { database } = await renderPresenter({ slideFields: HTML_SLIDES })
  await postMessage(1, { type: 'saveAnswer', question: 'Dose', answers: ['20 mg'] })

  await postMessage(1, { type: 'saveAnswer', question: 'Dose', answers: [' '] })

  expect(await database.reader.select().from(formAnswers)).toEqual([])
})

test('the time in a form is not counted for the slide that opened it', async () => {
  const { database, collateralId } = await renderPresenter({ slideFields: HTML_SLIDES })
  const form = await createPublishedCollateral(database, { format: 'form', slideFields: [{ kind: 'form' }] })
  const now = jest.spyOn(performance, 'now').mockReturnValue(performance.now())
  await postMessage(1, { type: 'openForm', formId: form.id })
  await screen.findByRole('button', { name: 'Done' })

  now.mockReturnValue(performance.now() + 600_000)
  await pressButton('Done')
  await pressButton('Exit presentation')

  const [view] = await database.reader
    .select()
    .from(viewEvents)
    .where(eq(viewEvents.collateralId, collateralId))
  expect(view.seconds).toBeLessThan(600)
})

test.each([
  [1, 'Liked'],
  [2, 'Like'],
])(
  'after a like on version %i in this call, the button on version 1 reads %s',
  async (collateralVersion, expectedLabel) => {
    const { database, callId, collateralId, openPresenter } = await createPresenterApp()
    await createViewEvent(database, { callId, collateralId, collateralVersion, liked: true })

    await openPresenter()

    expect(await screen.findByRole('button', { name: /^Like/ })).toHaveAccessibleName(expectedLabel)
  },
)

test('a preloaded slide cannot save an answer', async () => {
  const { database } = await renderPresenter({ slideFields: HTML_SLIDES })

  await postMessage(2, { type: 'saveAnswer', question: 'Preloaded', answers: ['Yes'] })
  await postMessage(1, { type: 'saveAnswer', question: 'Current', answers: ['Yes'] })

  await waitFor(async () =>
    expect(await database.reader.select().from(formAnswers)).toMatchObject([{ question: 'Current' }]),
  )
})

test('a broken slide shows an error and the next slide still opens', async () => {
  await renderPresenter({ slideFields: HTML_SLIDES })

  await act(async () => getWebView(1).props.onError())
  expect(screen.getByText('This slide cannot be shown.')).toBeOnTheScreen()

  await pressButton('Next slide')
  expect(screen.getByText('2 / 2')).toBeOnTheScreen()
})

test('a video pauses in the background', async () => {
  const { deviceStore } = await renderPresenter({ slideFields: [{ kind: 'video', durationSeconds: 30 }] })
  expect(screen.UNSAFE_getByType('VideoView').props.isPaused).toBe(false)

  await act(async () => deviceStore.setState({ isInForeground: false }))

  expect(screen.UNSAFE_getByType('VideoView').props.isPaused).toBe(true)
})

test('a broken video has no playback controls', async () => {
  await renderPresenter({ slideFields: [{ kind: 'video', durationSeconds: 30 }] })
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()

  await act(async () => screen.UNSAFE_getByType('VideoView').props.onError())

  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull()
})

test.each([
  ['skips an archived item', 'wifi', { status: 'archived' }, 'Renal study'],
  ['skips an item without a local copy while offline', 'none', { isDownloaded: false }, 'Renal study'],
  ['can be an item without a local copy while online', 'cellular', { isDownloaded: false }, 'Dosing guide'],
])('the next item %s', async (_description, connectionType, secondItemFields, expectedTitle) => {
  const { database, callId, collateralId, openPresenter } = await createPresenterApp({
    device: { connectionType },
  })
  const secondItem = await createPublishedCollateral(database, { title: 'Dosing guide', ...secondItemFields })
  const lastItem = await createPublishedCollateral(database, { title: 'Renal study' })
  const rows = [collateralId, secondItem.id, lastItem.id].map((id, sortOrder) => ({
    collateralId: id,
    callId,
    sortOrder,
  }))
  await database.runTransaction(executor => executor.insert(playlistItems).values(rows))

  await openPresenter()

  expect(await screen.findByRole('button', { name: `Up next: ${expectedTitle}` })).toBeOnTheScreen()
})

test('a version that arrives during a presentation does not replace its slides', async () => {
  const { database, callId, collateralId } = await renderPresenter({ slideFields: HTML_SLIDES })

  await act(async () => {
    await addPublishedVersion(database, collateralId, { version: 2 })
    const nextItem = await createPublishedCollateral(database)
    await database.runTransaction(async executor => {
      await executor.update(localCopies).set({ version: 2, path: 'newer' })
      await executor.insert(playlistItems).values([
        { collateralId, callId, sortOrder: 0 },
        { collateralId: nextItem.id, callId, sortOrder: 1 },
      ])
    })
  })
  await pressButton('Next slide')
  // The button proves that the presenter has read the transaction.
  await screen.findByRole('button', { name: /Up next/ })

  expect(getWebView(2).props.uri).toBe('file:///content/copy/files/second.html')
})

describe('an outdated item', () => {
  /** The device has version 1, of two slides. Version 2 has three. */
  async function createOutdatedApp(connectionType) {
    const app = await createPresenterApp({ device: { connectionType }, slideFields: [{}, {}] })
    const version = { version: 2, content: 'version 2', slideFields: [{}, {}, {}] }
    await addPublishedVersion(app.database, app.collateralId, version)
    installFakeContentServer(app.services).publishedFiles.set(app.collateralId, version)
    return { ...app, downloadFile: app.services.fileSystem.downloadFile }
  }

  test.each([
    ['cellular', '1 / 3'],
    ['none', '1 / 2'],
  ])('with the connection type %s starts at %s', async (connectionType, expectedCounter) => {
    const { openPresenter } = await createOutdatedApp(connectionType)

    await openPresenter()

    expect(await screen.findByText(expectedCounter)).toBeOnTheScreen()
  })

  test('is presented from its local copy if the update fails', async () => {
    const { openPresenter, downloadFile } = await createOutdatedApp('cellular')
    downloadFile.mockRejectedValue(new Error('The connection was lost'))

    await openPresenter()

    expect(await screen.findByText('1 / 2')).toBeOnTheScreen()
  })

  test('can be presented without waiting for the update', async () => {
    const { openPresenter, downloadFile } = await createOutdatedApp('cellular')
    downloadFile.mockReturnValue(new Promise(() => {}))
    await openPresenter()

    fireEvent.press(await screen.findByRole('button', { name: 'Present version 1 now' }))

    expect(await screen.findByText('1 / 2')).toBeOnTheScreen()
  })
})

test('an item that is archived during a presentation leaves the screen', async () => {
  const { database, collateralId } = await renderPresenter()

  await act(() => updateCollateral(database, collateralId, { status: 'archived' }))

  expect(await screen.findByText('Content not found')).toBeOnTheScreen()
})

test('unused files are deleted only after the presentation', async () => {
  const { database, services, collateralId } = await renderPresenter()
  const { listDirectory, deletePath } = services.fileSystem
  listDirectory.mockResolvedValue(['copy'])

  await act(() => updateCollateral(database, collateralId, { status: 'archived' }))
  await waitFor(async () => expect(await database.reader.select().from(localCopies)).toEqual([]))
  expect(deletePath).not.toHaveBeenCalled()

  await pressButton('Exit presentation')
  await waitFor(() => expect(deletePath).toHaveBeenCalled())
})

test('an item without a local copy is not available offline', async () => {
  const { openPresenter } = await createPresenterApp({ isDownloaded: false })

  await openPresenter()

  expect(await screen.findByRole('heading', { name: 'Not available offline' })).toBeOnTheScreen()
})

test.each([
  ['rep', 1],
  ['admin', 0],
])('a presentation by the role %s stores %i view events', async (role, expectedCount) => {
  const { database } = await renderPresenter({ user: { role } })

  await pressButton('Exit presentation')

  expect(await database.reader.select().from(viewEvents)).toHaveLength(expectedCount)
})
