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

test('home after a call was voided', async ({ page, server, team }) => {
  const call = await server.createCall(team.rep, await server.createDoctor(team.rep))
  await server.insertRow('call_voids', {
    callId: call.id,
    repId: team.rep.id,
    territoryId: team.territory.id,
    createdBy: team.manager.id,
    createdAt: new Date().toISOString(),
    reason: 'Wrong product',
  })
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await captureState(page, 'home/voided-call')
  await page.getByRole('button', { name: 'was voided' }).click()
  await captureState(page, 'calls/detail-own-voided')
  await page.getByRole('button', { name: 'Back' }).click()
  await selectRecordType(page, 'Call')
  await page.getByRole('radio', { name: 'Dr. Mira Test' }).click()
  await captureScreen(page, 'calls/call-untagged')
})
