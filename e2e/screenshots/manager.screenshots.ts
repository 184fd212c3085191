import { captureScreen, captureState, expect, openTab, signIn, test, waitForSyncStatus } from '../support'
import { getButton, openDoctor } from '../support/doctors'
import { openMenuRow } from '../support/planner'
import { selectOption } from '../support/rcpa'

test('team, member and targeting', async ({ page, demo }) => {
  await signIn(page, demo.manager)
  await waitForSyncStatus(page)
  await captureScreen(page, 'manager/home')
  await page.getByRole('button', { name: new RegExp(`^${demo.rep.name}`) }).click()
  await captureScreen(page, 'manager/member')
  await getButton(page, 'Add a call to the plan').click()
  await captureState(page, 'manager/member-doctor-picker')
  await getButton(page, 'Close').click()
  await page.getByRole('button', { name: 'Doctors and targets' }).click()
  await page
    .getByRole('checkbox', { name: /Class C.*Own share/ })
    .first()
    .click()
  await captureScreen(page, 'manager/targeting')
  await page.getByRole('searchbox').fill('xyz')
  await captureState(page, 'manager/targeting-no-results')
  await page.getByRole('searchbox').fill('Anita Rao')
  await page.getByRole('checkbox', { name: 'Dr. Anita Rao' }).click()
  await getButton(page, 'Set target').click()
  await page.getByRole('radio', { name: 'Custom' }).click()
  await captureState(page, 'manager/target')
  await getButton(page, 'Close').click()
  await getButton(page, 'Reassign').click()
  await selectOption(page, 'New representative', 'Rahul Das')
  await captureState(page, 'manager/reassign')
})

test('long names and own calls at 320 wide', async ({ page, server, team }) => {
  const rep = await server.createUser({
    name: 'Venkatanarasimha Rajuvaripet Subramaniam',
    managerId: team.manager.id,
  })
  const doctor = await server.createDoctor(rep, { name: 'Dr. Lakshminarayanan Balasubramaniam' })
  await server.createPlan(team.manager, doctor)
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, team.manager)
  await captureState(page, 'manager/narrow-home')
  await page.getByRole('button', { name: rep.name }).click()
  await captureState(page, 'manager/narrow-member')
  await page.getByRole('button', { name: 'Doctors and targets' }).click()
  await captureState(page, 'manager/narrow-targeting')
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()
  await openDoctor(page, doctor.name)
  await captureState(page, 'manager/narrow-doctor')
})

test('before the call history has arrived', async ({ page, team }) => {
  await page.route(/\/sync\/pull\?.*scope=tx/, route => route.abort())
  await signIn(page, team.manager)
  await expect(page.getByText('Call history is still downloading')).toBeVisible()
  await captureState(page, 'manager/home-incomplete')
  await openTab(page, 'Reports')
  await captureState(page, 'reports/incomplete')
})

test('a manager without a team', async ({ page, server }) => {
  await signIn(page, await server.createUser({ role: 'manager' }))
  await captureState(page, 'manager/home-empty')
  await openMenuRow(page, 'Targeting')
  await expect(page.getByRole('heading', { name: 'No doctors yet' })).toBeVisible()
  await captureState(page, 'manager/targeting-empty')
})
