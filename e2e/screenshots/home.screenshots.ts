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
