import type { Page } from '@playwright/test'
import { addDays, getToday } from '@/shared/lib/dates'
import type { TestServer, TestUser } from '@test/server'
import { Device, expect, openTab, signIn, test, waitForSyncStatus } from './support'
import { addSample, fillCallReport, startCall, submitCallReport } from './support/calls'
import { getButton, getDoctorRow, getTextField } from './support/doctors'
import { openSampleStock, openSignatureScreen, signForSamples } from './support/samples'

const REQUIRE_SIGNATURE = "update catalog_entries set requires_signature = true where name = 'Tensora'"
const SET_YEARLY_LIMIT = "update catalog_entries set yearly_sample_limit = 10 where name = 'Tensora'"

let doctor: Awaited<ReturnType<TestServer['createDoctor']>>

test.beforeEach(async ({ server, team }) => {
  doctor = await server.createDoctor(team.rep, { clinic: 'Lakeview Clinic' })
  await server.createPlan(team.rep, doctor)
})

async function fillReportOffline(page: Page, rep: TestUser, quantity: string) {
  await signIn(page, rep)
  await waitForSyncStatus(page)
  await new Device(page).setConnectionType('none')
  await startCall(page)
  await fillCallReport(page)
  await addSample(page, quantity)
}

async function reconnectDevice(page: Page) {
  await waitForSyncStatus(page, '1 pending')
  await new Device(page).setConnectionType('wifi')
  await waitForSyncStatus(page)
}

test('compliance: a signed sample given offline is found by its lot', async ({
  page,
  server,
  team,
  openDevice,
}) => {
  await server.queryRows(REQUIRE_SIGNATURE)
  const managerPage = await openDevice()
  const managerDevice = new Device(managerPage)
  await signIn(managerPage, team.manager)
  await openSampleStock(managerPage)
  await getButton(managerPage, 'Issue samples').click()
  await getButton(managerPage, 'Issue to').click()
  await managerPage.getByRole('checkbox', { name: team.rep.name }).click()
  await getButton(managerPage, 'Done').click()
  await getButton(managerPage, 'Product').click()
  await managerPage.getByRole('radio', { name: 'Tensora' }).click()
  await getTextField(managerPage, 'Lot number').fill('T2611')
  await getButton(managerPage, 'Expiry date').click()
  await managerDevice.pickDate(addDays(getToday(), 40))
  await getTextField(managerPage, 'Quantity').fill('150')
  await getButton(managerPage, 'Issue lot').click()
  await expect.poll(() => server.queryRows('select id from stock_movements')).toHaveLength(1)

  await fillReportOffline(page, team.rep, '10')
  await expect(page.getByRole('button', { name: 'Lot T2611 · 150 left' })).toBeVisible()
  await signForSamples(page)
  await submitCallReport(page)
  await reconnectDevice(page)

  await managerPage.getByRole('searchbox').fill('t2611')
  await managerPage.getByRole('button', { name: /Lot T2611.*140 left/ }).click()
  await expect(getDoctorRow(managerPage)).toContainText('Signed')
  await getButton(managerPage, 'Export').click()
  await expect
    .poll(async () => (await managerDevice.getSharedFiles())[0]?.content.split('\r\n')[1])
    .toBe(`Tensora,T2611,${getToday()},Dr. Mira Test,Cardiology,Lakeview Clinic,,,Asha Verma,10,Yes,No`)
})

test('compliance: a signature survives a restart and appears in the call detail', async ({
  page,
  server,
  team,
  device,
}) => {
  await server.queryRows(REQUIRE_SIGNATURE)
  await fillReportOffline(page, team.rep, '10')
  await signForSamples(page)
  await expect(page.getByRole('status', { name: /^Saved/ })).toHaveAttribute('aria-busy', 'false')

  await device.killApp()
  await device.launchApp()
  await page.getByRole('button', { name: 'Finish your report' }).click()
  await submitCallReport(page)
  await getDoctorRow(page).click()

  await expect(page.getByRole('img', { name: 'Doctor’s signature' }).locator('path')).toBeVisible()
})

test('compliance: the signature screen hides the feedback and the note', async ({ page, server, team }) => {
  await server.queryRows(REQUIRE_SIGNATURE)
  await fillReportOffline(page, team.rep, '10')

  await openSignatureScreen(page)

  await expect(page.getByText('10 samples', { exact: true })).toBeVisible()
  await expect(page.getByRole('radio').or(page.getByRole('textbox'))).toHaveCount(0)
})

test('compliance: changing the doctor of a late call clears its signature', async ({
  page,
  server,
  team,
}) => {
  await server.queryRows(REQUIRE_SIGNATURE)
  await server.createDoctor(team.rep, { name: 'Dr. Omar Other' })
  await signIn(page, team.rep)
  await openTab(page, 'More')
  await page.getByRole('button', { name: 'Call reports' }).click()
  await getButton(page, 'Enter a late call').first().click()
  await getButton(page, 'Doctor').click()
  await page.getByRole('radio', { name: 'Dr. Mira Test' }).click()
  await addSample(page, '2')
  await signForSamples(page)

  await getButton(page, 'Doctor: Dr. Mira Test').click()
  await page.getByRole('radio', { name: 'Dr. Omar Other' }).click()

  await expect(page.getByText('Tap to sign')).toBeVisible()
})

test('compliance: a yearly limit blocks a sample offline', async ({ page, server, team }) => {
  await server.queryRows(SET_YEARLY_LIMIT)
  await server.createCall(team.manager, doctor, { sampleLines: [{ qty: 6 }] })
  await fillReportOffline(page, team.rep, '5')

  await getButton(page, 'Submit report').click()
  await expect(page.getByText('The yearly limit is 10. This doctor can have 4 more.')).toBeVisible()

  await getTextField(page, 'Tensora quantity').fill('4')
  await submitCallReport(page)
})

test('compliance: two offline devices that exceed a limit are stored and flagged', async ({
  page,
  server,
  team,
  openDevice,
}) => {
  await server.queryRows(SET_YEARLY_LIMIT)
  const repPages = [await openDevice(), await openDevice()]
  for (const repPage of repPages) {
    await fillReportOffline(repPage, team.rep, '6')
    await submitCallReport(repPage)
  }
  for (const repPage of repPages) {
    await reconnectDevice(repPage)
  }

  await signIn(page, team.manager)
  await page.getByRole('button', { name: '2 calls went over a sample limit' }).click()
  const flaggedRows = page.getByRole('button', { name: 'Tensora: 12 given, limit 10' })
  await expect(flaggedRows).toHaveCount(2)

  await flaggedRows.first().click()
  await getButton(page, 'Mark as reviewed').click()
  await getButton(page, 'Back').click()
  await expect(flaggedRows).toHaveCount(1)
})
