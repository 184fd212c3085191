import { act, screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createDoctor, createPlan } from '@test/database'
import { pressButton } from '@test/press'
import { findDoctor } from '@/entities/doctor'

const createPosition = () => ({ lat: 12, lng: 77, accuracyM: 18, timestamp: Date.now() })

async function renderDetail(fields = {}, device = {}) {
  const app = await createTestApp({ device })
  const { id: doctorId } = await createDoctor(app.database, fields)
  await app.renderScreen('DoctorDetail', { doctorId })
  await screen.findByText('0 of 3')
  return { ...app, doctorId, readDoctor: () => findDoctor(app.database.reader, doctorId) }
}

test('an unknown ID is not found', async () => {
  const { renderScreen } = await createTestApp()

  await renderScreen('DoctorDetail', { doctorId: 'unknown' })

  expect(await screen.findByText('Doctor not found')).toBeVisible()
})

test('a plan for today is announced', async () => {
  const { database, doctorId } = await renderDetail()

  await act(() => createPlan(database, { doctorId }))

  expect(await screen.findByText('Planned for today')).toBeVisible()
})

test('the phone row opens the dialer', async () => {
  const { services } = await renderDetail({ phone: '080 5550 0142' })

  await pressButton('Phone 080 5550 0142')

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:08055500142')
})

test('Share link shares the deep link', async () => {
  const { services, doctorId } = await renderDetail()

  await pressButton('More actions')
  await pressButton(/Share link/)

  expect(services.sharing.shareText).toHaveBeenCalledWith(`callora://doctors/${doctorId}`)
})

test('opening a shared link displays the doctor', async () => {
  const { services, deviceStore } = await renderDetail({ name: 'Dr. Shared' })
  await pressButton('More actions')
  await pressButton(/Share link/)
  await pressButton('Back')
  expect(screen.queryByRole('heading', { name: 'Dr. Shared' })).toBeNull()

  await act(async () => deviceStore.setState({ url: services.sharing.shareText.mock.lastCall[0] }))

  expect(await screen.findByRole('heading', { name: 'Dr. Shared' })).toBeVisible()
})

test('a linked doctor appears when a later sync stores them', async () => {
  const { database, renderScreen } = await createTestApp({ device: { url: 'callora://doctors/new' } })
  await renderScreen('Tabs')
  await screen.findByText('Doctor not found')

  await act(() => createDoctor(database, { id: 'new', name: 'Dr. New' }))

  expect(await screen.findByRole('heading', { name: 'Dr. New' })).toBeVisible()
})

test('reactivating a doctor restores Start call', async () => {
  await renderDetail({ active: false })
  expect(screen.queryByRole('button', { name: 'Start call' })).toBeNull()

  await pressButton('Reactivate')

  expect(await screen.findByRole('button', { name: 'Start call' })).toBeVisible()
})

test('a confirmed re-tag saves the position and shows its accuracy', async () => {
  const { readDoctor } = await renderDetail({ lat: 0, lng: 0 }, { position: createPosition() })

  await pressButton('Re-tag location')
  await pressButton('Replace location')

  expect(await screen.findByText('Location tagged, accurate to 18 m')).toBeOnTheScreen()
  expect(await readDoctor()).toMatchObject({ lat: 12, lng: 77, taggedAt: expect.any(String) })
})

test('a position accurate to 101 m does not tag', async () => {
  const { readDoctor } = await renderDetail({}, { position: { ...createPosition(), accuracyM: 101 } })

  await pressButton('Tag location')

  expect(await screen.findByText(/Accurate to 101 m so far/)).toBeVisible()
  expect(await readDoctor()).toMatchObject({ lat: null })
})

test('a declined re-tag keeps the tag', async () => {
  const { readDoctor } = await renderDetail({ lat: 0, lng: 0 }, { position: createPosition() })

  await pressButton('Re-tag location')
  await pressButton('Cancel')

  expect(await readDoctor()).toMatchObject({ lat: 0, lng: 0 })
})

test('a position that arrives after Cancel does not tag', async () => {
  const { deviceStore, readDoctor } = await renderDetail()
  await pressButton('Tag location')

  await pressButton('Cancel')
  await act(async () => deviceStore.setState({ position: createPosition() }))

  expect(await readDoctor()).toMatchObject({ lat: null })
})
