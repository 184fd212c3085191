import { act, screen, waitFor } from '@testing-library/react-native'
import { createOpenCall } from '@test/callFactories'
import { createCollateral } from '@test/collateralFactories'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor } from '@test/database'
import { getCoordinates, getRelativeDate, markCallHistoryLoaded, planDoctor } from '@test/planFactories'
import { pressButton } from '@test/press'
import { downloadRequests } from '@/shared/database'

let app

beforeEach(async () => {
  app = await createTestApp()
})

test('the hero counts done, pending and missed plans', async () => {
  await planDoctor(app.database, { status: 'done' })
  await planDoctor(app.database, { status: 'missed' })
  await planDoctor(app.database)

  await app.renderScreen('Tabs')

  expect(await screen.findByText('1 of 3 done')).toBeVisible()
  expect(screen.getByText('1 call left · 1 missed')).toBeVisible()
})

test('the plan of an inactive doctor is not pending', async () => {
  await planDoctor(app.database, {}, { active: false })

  await app.renderScreen('Tabs')

  expect(await screen.findByText('No calls planned for today')).toBeVisible()
})

test('the next call shows the note of the last call', async () => {
  const { doctorId } = await planDoctor(app.database)
  await createCall(app.database, { doctorId, callDate: '2026-03-01', note: 'Wants the renal data' })

  await app.renderScreen('Tabs')

  expect(await screen.findByText(/Wants the renal data/)).toBeVisible()
})

test('the distance to go runs from the position through the pending plans', async () => {
  const position = { ...getCoordinates(0), accuracyM: 10, timestamp: Date.now() }
  await planDoctor(app.database, { sortOrder: 0, status: 'done' }, getCoordinates(9))
  await planDoctor(app.database, { sortOrder: 1 }, getCoordinates(2))
  await planDoctor(app.database, { sortOrder: 2 }, getCoordinates(1))
  await app.renderScreen('Tabs')
  await waitFor(() => expect(app.services.location.watchPosition).toHaveBeenCalled())

  await act(async () => app.deviceStore.setState({ position }))

  expect(await screen.findByText('2 calls left · 3 km to go')).toBeVisible()
})

test('a user without doctors is asked to add one', async () => {
  await app.renderScreen('Tabs')

  expect(await screen.findByText('Add your first doctor')).toBeVisible()
})

test('the due alert counts class A apart from the other classes', async () => {
  await markCallHistoryLoaded(app.database)
  await createDoctor(app.database, { class: 'A' })
  await createDoctor(app.database, { class: 'C' })

  await app.renderScreen('Tabs')

  expect(await screen.findByText('1 class A doctor is due')).toBeVisible()
  expect(screen.getByText('Not planned yet · 1 more in class B or C')).toBeVisible()
})

test('an open call replaces the next call', async () => {
  await planDoctor(app.database)
  await createOpenCall(app.database)

  await app.renderScreen('Tabs')

  await screen.findByRole('button', { name: 'Resume your call' })
  expect(screen.queryByRole('button', { name: 'Start call' })).toBeNull()
})

test('a finished day states the next planned calls', async () => {
  await planDoctor(app.database, { status: 'done' })
  await planDoctor(app.database, { date: getRelativeDate(3) })
  await planDoctor(app.database, { date: getRelativeDate(2) })
  await planDoctor(app.database, { date: getRelativeDate(2) })

  await app.renderScreen('Tabs')

  expect(await screen.findByText(/^Your next 2 calls are on/)).toBeVisible()
})

test('on a cellular connection, the content for a planned call can be requested', async () => {
  app.deviceStore.setState({ connectionType: 'cellular' })
  await planDoctor(app.database, {}, { interests: ['Tensora'] })
  const { id: collateralId } = await createCollateral(app.database, { products: ['Tensora'] })
  await createCollateral(app.database, { products: ['Glycora'] })
  await app.renderScreen('Tabs')

  await pressButton(/Download 1 item for your next calls/)

  await waitFor(async () =>
    expect(await app.database.reader.select().from(downloadRequests)).toMatchObject([{ collateralId }]),
  )
})
