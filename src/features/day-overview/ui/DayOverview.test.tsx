import { screen } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { createCall, createDoctor, createPlan } from '@test/database'

let app

beforeEach(async () => {
  app = await createTestApp()
})

async function planDoctor(planFields = {}, doctorFields = {}) {
  const { id: doctorId } = await createDoctor(app.database, doctorFields)
  return createPlan(app.database, { doctorId, ...planFields })
}

test('the hero counts done, pending and missed plans', async () => {
  await planDoctor({ status: 'done' })
  await planDoctor({ status: 'missed' })
  await planDoctor()

  await app.renderScreen('Tabs')

  expect(await screen.findByText('1 of 3 done')).toBeVisible()
  expect(screen.getByText('1 pending · 1 missed')).toBeVisible()
})

test('the plan of an inactive doctor is not pending', async () => {
  await planDoctor({}, { active: false })

  await app.renderScreen('Tabs')

  expect(await screen.findByText('No calls planned for today')).toBeVisible()
})

test('the next call shows the note of the last call', async () => {
  const { doctorId } = await planDoctor()
  await createCall(app.database, { doctorId, callDate: '2026-03-01', note: 'Wants the renal data' })

  await app.renderScreen('Tabs')

  expect(await screen.findByText(/Wants the renal data/)).toBeVisible()
})
