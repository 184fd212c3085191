import { screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor } from '@test/database'
import { getCoordinates, markCallHistoryLoaded, planDoctor } from '@test/planFactories'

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
  expect(screen.getByText('1 pending · 1 missed')).toBeVisible()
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
  app.deviceStore.setState({ position: { ...getCoordinates(0), accuracyM: 10, timestamp: Date.now() } })
  await planDoctor(app.database, { sortOrder: 0, status: 'done' }, getCoordinates(9))
  await planDoctor(app.database, { sortOrder: 1 }, getCoordinates(2))
  await planDoctor(app.database, { sortOrder: 2 }, getCoordinates(1))

  await app.renderScreen('Tabs')

  expect(await screen.findByText('2 pending · 3 km to go')).toBeVisible()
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
