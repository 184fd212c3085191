import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native'
import { findOpenCall } from '@/entities/call'
import { findDoctor } from '@/entities/doctor'
import { callPlans } from '@/shared/database'
import { getRelativeDate } from '@test/planFactories'
import { createOpenCall, createPlaylistItem, createViewEvent } from '@test/callFactories'
import { createCollateral, createLocalCopy } from '@test/collateralFactories'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan } from '@test/database'
import { pressButton } from '@test/press'

const CLINIC = { lat: 12, lng: 77 }
const createDistantPosition = (fields = {}) => ({
  lat: 12.01,
  lng: 77,
  accuracyM: 10,
  timestamp: Date.now(),
  ...fields,
})

async function createAppWithCall(device = {}) {
  const app = await createTestApp({ device })
  const doctor = await createDoctor(app.database, { ...CLINIC, interests: ['Tensora'] })
  const call = await createOpenCall(app.database, { doctorId: doctor.id })
  let itemCount = 0
  async function addPlaylistItem(fields = {}) {
    const item = await createCollateral(app.database, fields)
    await createLocalCopy(app.database, { collateralId: item.id })
    await createPlaylistItem(app.database, { callId: call.id, collateralId: item.id, sortOrder: itemCount++ })
    return item
  }
  return { ...app, call, addPlaylistItem }
}

const getDeckTitles = () => screen.getAllByText(/^Deck /).map(element => element.props.children)

describe('check-in', () => {
  test('attaches a position that arrives after the screen opened', async () => {
    const { renderScreen, deviceStore } = await createAppWithCall()
    await renderScreen('Call')
    await screen.findByText(/Finding your location/)

    await act(async () => deviceStore.setState({ position: createDistantPosition() }))

    expect(await screen.findByText(/Off-location, 1.1 km from the clinic/)).toBeOnTheScreen()
  })

  test('attaches a position that arrives after the user returned to Home', async () => {
    const { renderScreen, deviceStore, database } = await createAppWithCall()
    await renderScreen('Call')
    await screen.findByText(/Finding your location/)
    await pressButton('Back')

    await act(async () => deviceStore.setState({ position: createDistantPosition() }))

    await waitFor(async () =>
      expect(await findOpenCall(database.reader)).toMatchObject({ offLocation: true }),
    )
  })

  test('reports no missing location while the position waits for the database', async () => {
    const { renderScreen, deviceStore, database } = await createAppWithCall()
    await renderScreen('Call')
    await screen.findByText(/Finding your location/)
    database.runTransaction(() => new Promise(() => {}))

    await act(async () => deviceStore.setState({ position: createDistantPosition() }))

    await expect(screen.findByText(/No location recorded/)).rejects.toThrow()
  })

  test('ignores a position that is ten minutes old', async () => {
    const { renderScreen, deviceStore } = await createAppWithCall({
      position: createDistantPosition({ timestamp: Date.now() - 600_000 }),
    })
    await renderScreen('Call')
    await screen.findByText(/Finding your location/)

    await act(async () =>
      deviceStore.setState({ position: { ...CLINIC, accuracyM: 20, timestamp: Date.now() } }),
    )

    expect(await screen.findByText(/At the clinic/)).toBeOnTheScreen()
  })

  test('does not flag a position that is accurate to 3,000 m', async () => {
    const { renderScreen } = await createAppWithCall({ position: createDistantPosition({ accuracyM: 3000 }) })

    await renderScreen('Call')

    expect(await screen.findByText(/Location not confirmed/)).toBeOnTheScreen()
  })

  test('offers the settings when the permission is denied', async () => {
    const { renderScreen, services } = await createAppWithCall({ permissions: { location: 'denied' } })
    await renderScreen('Call')

    await pressButton('Turn on')

    expect(services.permissions.openSettings).toHaveBeenCalledWith('app')
  })

  test('attaches the position after the user grants the permission in the settings', async () => {
    const { renderScreen, deviceStore } = await createAppWithCall({
      permissions: { location: 'denied' },
      position: createDistantPosition(),
    })
    await renderScreen('Call')
    await screen.findByText(/Location is off/)

    await act(async () => deviceStore.setState({ isInForeground: false, permissions: {} }))
    await act(async () => deviceStore.setState({ isInForeground: true }))

    expect(await screen.findByText(/1.1 km from the clinic/)).toBeOnTheScreen()
  })

  test('offers to tag an untagged doctor', async () => {
    const { renderScreen, database } = await createTestApp({ device: { position: createDistantPosition() } })
    const { id: doctorId } = await createDoctor(database)
    await createOpenCall(database, { doctorId })
    await renderScreen('Call')

    await pressButton('Tag location')

    await screen.findByText(/^Location tagged/)
    expect(await findDoctor(database.reader, doctorId)).toMatchObject({ lat: 12.01 })
  })

  test('offers to resume the open call instead of starting another', async () => {
    const { renderScreen, database } = await createAppWithCall()
    await renderScreen('DoctorDetail', {
      doctorId: (await createDoctor(database, { name: 'Dr. Second' })).id,
    })

    await pressButton(/^Start call/)
    await pressButton('Resume that call')

    expect(await screen.findByRole('heading', { name: 'Dr. Mira Test' })).toBeOnTheScreen()
  })
})

describe('the playlist', () => {
  test('gives the reasons for a match', async () => {
    const { renderScreen, addPlaylistItem } = await createAppWithCall()
    await addPlaylistItem({ type: 'video', products: ['Tensora'], specialties: ['Cardiology'] })

    await renderScreen('Call')

    expect(await screen.findByText('Video · matches Tensora, Cardiology')).toBeOnTheScreen()
  })

  test('omits an item that was archived after the check-in', async () => {
    const { renderScreen, addPlaylistItem } = await createAppWithCall()
    await addPlaylistItem({ title: 'Deck A', status: 'archived' })
    await addPlaylistItem({ title: 'Deck B' })

    await renderScreen('Call')

    await waitFor(() => expect(getDeckTitles()).toEqual(['Deck B']))
  })

  test('marks an item that was shown in this call with its time', async () => {
    const { renderScreen, addPlaylistItem, database, call } = await createAppWithCall()
    await createViewEvent(database, {
      callId: call.id,
      collateralId: (await addPlaylistItem()).id,
      seconds: 160,
    })

    await renderScreen('Call')

    expect(await screen.findByText('Shown 2:40')).toBeOnTheScreen()
  })

  test('marks an item that the doctor saw in an earlier call', async () => {
    const { renderScreen, addPlaylistItem, database, call } = await createAppWithCall()
    const earlierCall = await createCall(database, { doctorId: call.doctorId, callDate: '2020-12-31' })
    await createViewEvent(database, { callId: earlierCall.id, collateralId: (await addPlaylistItem()).id })

    await renderScreen('Call')

    expect(await screen.findByText('Seen 31 Dec 2020')).toBeOnTheScreen()
  })

  test.each([
    ['Move up', ['Deck B', 'Deck A', 'Deck C']],
    ['Move down', ['Deck A', 'Deck C', 'Deck B']],
    ['Remove from playlist', ['Deck A', 'Deck C']],
  ])('applies the accessibility action "%s"', async (actionName, expectedTitles) => {
    const { renderScreen, addPlaylistItem } = await createAppWithCall()
    for (const title of ['Deck A', 'Deck B', 'Deck C']) {
      await addPlaylistItem({ title })
    }
    await renderScreen('Call')

    await fireEventAsync(await screen.findByText('Deck B'), 'accessibilityAction', {
      nativeEvent: { actionName },
    })

    await waitFor(() => expect(getDeckTitles()).toEqual(expectedTitles))
  })

  test('has no Present button while every item is unavailable offline', async () => {
    const { renderScreen, database, call } = await createAppWithCall({ connectionType: 'none' })
    await createPlaylistItem(database, {
      callId: call.id,
      collateralId: (await createCollateral(database)).id,
    })

    await renderScreen('Call')

    await screen.findByText('Not available offline')
    expect(screen.queryByRole('button', { name: 'Present' })).toBeNull()
  })

  test('appends an item from the library', async () => {
    const { renderScreen, addPlaylistItem, database } = await createAppWithCall()
    await addPlaylistItem({ title: 'Deck B' })
    await createCollateral(database, { title: 'Deck A' })
    await renderScreen('Call')

    await pressButton('Add to playlist')
    await userEvent.press(await screen.findByRole('checkbox', { name: /Deck A/ }))
    await pressButton('Done')

    await waitFor(() => expect(getDeckTitles()).toEqual(['Deck B', 'Deck A']))
  })
})

describe('the brief', () => {
  test('quotes the note of the last call', async () => {
    const { renderScreen, database, call } = await createAppWithCall()
    await createCall(database, { doctorId: call.doctorId, note: 'Wants the renal data' })

    await renderScreen('Call')

    expect(await screen.findByText('“Wants the renal data”')).toBeOnTheScreen()
  })

  test('is collapsed once something was presented', async () => {
    const { renderScreen, addPlaylistItem, database, call } = await createAppWithCall()
    await createCall(database, { doctorId: call.doctorId, note: 'Wants the renal data' })
    await createViewEvent(database, { callId: call.id, collateralId: (await addPlaylistItem()).id })

    await renderScreen('Call')
    await screen.findByText('Shown 0:10')

    expect(screen.getByRole('button', { name: /Last call/ })).toBeCollapsed()
    expect(screen.queryByText(/Wants the renal data/)).toBeNull()
  })
})

describe('Doctor not available', () => {
  test('leaves a missed plan and offers a plan for tomorrow', async () => {
    const { renderScreen, database, call } = await createAppWithCall()
    await createPlan(database, { doctorId: call.doctorId })
    await renderScreen('Call')

    await pressButton(/Doctor not available/)
    await pressButton('Close the call')
    await pressButton('Plan for tomorrow')

    await screen.findByText('Call planned for tomorrow')
    expect(await database.reader.select().from(callPlans).orderBy(callPlans.date)).toMatchObject([
      { status: 'missed' },
      { status: 'planned', date: getRelativeDate(1) },
    ])
  })

  test('is hidden once something was presented', async () => {
    const { renderScreen, addPlaylistItem, database, call } = await createAppWithCall()
    await createViewEvent(database, { callId: call.id, collateralId: (await addPlaylistItem()).id })

    await renderScreen('Call')

    await screen.findByText('Shown 0:10')
    expect(screen.queryByText('Doctor not available?')).toBeNull()
  })
})
