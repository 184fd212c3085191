import { expect, openTab, signIn, test, waitForSyncStatus } from './support'
import { fillCallReport, startCall, submitCallReport } from './support/calls'
import { getButton, getDoctorRow, getTextField, openDoctor } from './support/doctors'
import { openMenuRow } from './support/planner'
import { openAddRecordForm, selectOption } from './support/rcpa'

test("manager: Home follows a representative's progress, last call and last sync", async ({
  page,
  server,
  team,
  openDevice,
}) => {
  await server.createPlan(team.rep, await server.createDoctor(team.rep))
  await signIn(page, team.manager)
  await expect(getButton(page, 'Asha Verma, 0 of 1, No call reports · not synced yet')).toBeVisible()
  const repPage = await openDevice()
  await signIn(repPage, team.rep)

  await startCall(repPage)
  await fillCallReport(repPage)
  await submitCallReport(repPage)

  await expect(
    page.getByRole('button', { name: /Asha Verma, 1 of 1, Last call \d+:\d+ · synced/ }),
  ).toBeVisible()
})

test("manager: a manager's own call starts from the add sheet and appears under My day", async ({
  page,
  server,
  team,
}) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.manager)
  await openAddRecordForm(page, 'Check in with a doctor')
  await page.getByRole('radio', { name: 'Dr. Mira Test' }).click()

  await fillCallReport(page)
  await submitCallReport(page)
  await openTab(page, 'My day')

  await expect(page.getByText('1 call made')).toBeVisible()
})

test.describe('manager: with calls by two representatives', () => {
  test.beforeEach(async ({ page, server, team }) => {
    const otherRep = await server.createUser({ name: 'Ravi Rao', managerId: team.manager.id })
    await server.createCall(team.rep, await server.createDoctor(team.rep, { name: 'Dr. Far' }), {
      offLocation: true,
      distanceM: 900,
    })
    await server.createCall(otherRep, await server.createDoctor(otherRep, { name: 'Dr. Near' }))
    await signIn(page, team.manager)
    await waitForSyncStatus(page)
  })

  test('the alert opens only the off-location calls', async ({ page }) => {
    await page.getByRole('button', { name: '1 call was off-location' }).click()

    await expect(getDoctorRow(page, 'Dr. Far')).toBeVisible()
    await expect(getDoctorRow(page, 'Dr. Near')).toBeHidden()
  })

  test("a member's screen opens only that member's call reports", async ({ page }) => {
    await page.getByRole('button', { name: /^Ravi Rao/ }).click()
    await getButton(page, 'See all').click()

    await expect(page.getByRole('heading', { name: 'Call reports' })).toBeVisible()
    await expect(getDoctorRow(page, 'Dr. Near')).toBeVisible()
    await expect(getDoctorRow(page, 'Dr. Far')).toBeHidden()
  })

  test("a member's screen opens the reports for that member", async ({ page }) => {
    await page.getByRole('button', { name: /^Ravi Rao/ }).click()

    await page.getByRole('button', { name: 'MIS, RCPA and engagement' }).click()

    await expect(page.getByRole('tab', { name: 'MIS' })).toBeVisible()
    await expect(page.getByRole('button', { name: /: Ravi Rao$/ })).toBeVisible()
  })

  test('an offline void reaches the server after reconnecting', async ({ page, server, device }) => {
    await device.setConnectionType('none')
    await getButton(page, 'All call reports').click()
    await getDoctorRow(page, 'Dr. Far').click()
    await getButton(page, 'Void call').click()
    await getTextField(page, 'Reason').fill('Not at the clinic')
    await getButton(page, 'Void this call').click()
    await expect(page.getByText(/Voided by/)).toBeVisible()

    await device.setConnectionType('wifi')

    await expect
      .poll(() => server.queryRows('select reason from call_voids'))
      .toEqual([{ reason: 'Not at the clinic' }])
  })
})

test("manager: targets set offline for several doctors reach the representative's device", async ({
  page,
  server,
  team,
  device,
  openDevice,
}) => {
  await server.createDoctor(team.rep, { class: 'C' })
  await server.createDoctor(team.rep, { name: 'Dr. Second', class: 'B' })
  const repPage = await openDevice()
  await signIn(repPage, team.rep)
  await openDoctor(repPage)
  await signIn(page, team.manager)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')
  await openMenuRow(page, 'Targeting')
  await getButton(page, 'Select all').click()
  await getButton(page, 'Set target').click()
  await page.getByRole('radio', { name: 'Class A' }).click()
  await page.getByRole('radio', { name: 'Custom' }).click()
  await getTextField(page, 'Calls a month').fill('5')
  await getButton(page, 'Save target').click()
  await expect(page.getByRole('checkbox', { name: /Class A.*0 of 5/ })).toHaveCount(2)

  await device.setConnectionType('wifi')

  await expect(repPage.getByText('0 of 5')).toBeVisible()
})

test('manager: a doctor reassigned offline moves with its plan to the new representative', async ({
  page,
  server,
  team,
  device,
  openDevice,
}) => {
  const newOwner = await server.createUser({ name: 'Ravi Rao', managerId: team.manager.id })
  await server.createPlan(team.rep, await server.createDoctor(team.rep))
  const previousOwnerPage = await openDevice()
  await signIn(previousOwnerPage, team.rep)
  await expect(previousOwnerPage.getByText('0 of 1 done')).toBeVisible()
  const newOwnerPage = await openDevice()
  await signIn(newOwnerPage, newOwner)
  await signIn(page, team.manager)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')
  await openDoctor(page)
  await getButton(page, 'Reassign').click()
  await selectOption(page, 'New representative', 'Ravi Rao')
  await getButton(page, 'Confirm reassignment').click()
  await expect(getButton(page, 'Confirm reassignment')).toBeHidden()

  await device.setConnectionType('wifi')

  await expect(newOwnerPage.getByText('0 of 1 done')).toBeVisible()
  await expect(previousOwnerPage.getByText('Start with your doctors')).toBeVisible()
})

test("manager: a call planned offline for a member appears on that member's Home", async ({
  page,
  server,
  team,
  device,
  openDevice,
}) => {
  await server.createDoctor(team.manager)
  const repPage = await openDevice()
  await signIn(repPage, team.rep)
  await signIn(page, team.manager)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')
  await page.getByRole('button', { name: 'Asha Verma' }).click()
  await getButton(page, 'Add a call to the plan').click()
  await page.getByRole('radio', { name: 'Dr. Mira Test' }).click()
  await getButton(page, 'Plan for today').click()
  await expect(page.getByText('0 of 1 done').last()).toBeVisible()

  await device.setConnectionType('wifi')

  await expect(repPage.getByText('0 of 1 done')).toBeVisible()
})
