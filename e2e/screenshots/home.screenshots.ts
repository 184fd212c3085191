import { randomUUID } from 'node:crypto'
import { addDays, getToday } from '@/shared/lib/dates'
import { captureScreen, captureState, signIn, test, waitForSyncStatus } from '../support'
import { selectRecordType } from '../support/planner'

test('home without doctors', async ({ page, team }) => {
  await signIn(page, team.rep)
  await captureScreen(page, 'home/no-doctors')
  await page.getByRole('button', { name: 'Add a record' }).click()
  await captureState(page, 'home/add-record')
})

test('home without plans', async ({ page, server, team }) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await captureState(page, 'home/no-plans')
  await selectRecordType(page, 'Call')
  await captureState(page, 'home/doctor-picker')
})

test('home after the last call', async ({ page, server, team }) => {
  const doctor = await server.createDoctor(team.rep)
  const plan = await server.createPlan(team.rep, doctor, { status: 'done' })
  await server.createCall(team.rep, doctor, { planId: plan.id })
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await captureScreen(page, 'home/finished')
})

test('home after a day with missed calls', async ({ page, server, team }) => {
  const date = addDays(getToday(), -1)
  await server.createPlan(team.rep, await server.createDoctor(team.rep), { date })
  await server.createPlan(team.rep, { id: randomUUID() }, { date })
  const doctor = await server.createDoctor(team.rep, { name: 'Dr. Anita Rao' })
  const plan = await server.createPlan(team.rep, doctor, { date, status: 'done' })
  await server.createCall(team.rep, doctor, { planId: plan.id, callDate: date })
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await captureState(page, 'home/missed-yesterday')
  await page.getByRole('button', { name: 'call was missed' }).click()
  await captureScreen(page, 'planner/past-day')
})
