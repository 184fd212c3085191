import type { Page } from '@playwright/test'
import { expect, signIn, test, waitForSyncStatus } from './support'
import {
  addSample,
  closeSubmittedSheet,
  fillCallReport,
  openDoctorCalls,
  startCall,
  submitCallReport,
} from './support/calls'
import { dragRowDown } from './support/sortableList'
import { publishCollateral } from './support/collateral'

const CLINIC = { lat: 12.9784, lng: 77.6408 }

const getPlaylistRows = (page: Page) =>
  page.getByRole('list', { name: 'Suggested playlist' }).getByRole('listitem')

test.beforeEach(async ({ server, team }) => {
  const doctor = await server.createDoctor(team.rep, { ...CLINIC, interests: ['ProductX'] })
  await server.createPlan(team.rep, doctor)
})

test('acceptance 04: the item that matches an interest is listed first', async ({ page, server, team }) => {
  await publishCollateral(server, team.admin, {
    title: 'General deck',
    specialties: ['Cardiology'],
    priority: 9,
  })
  await publishCollateral(server, team.admin, {
    title: 'ProductX deck',
    specialties: ['Cardiology'],
    tags: ['ProductX'],
  })
  await signIn(page, team.rep)

  await startCall(page)

  await expect(getPlaylistRows(page)).toContainText([/ProductX deck.*matches ProductX/, /General deck/])
})

test('acceptance 06: a report needs a product, and submitting it completes the plan', async ({
  page,
  server,
  team,
}) => {
  await signIn(page, team.rep)
  await startCall(page)
  await page.getByRole('button', { name: 'End call' }).click()
  await page.getByRole('radio', { name: 'Feedback 4 of 5' }).click()

  await page.getByRole('button', { name: 'Submit report' }).click()
  await expect(page.getByRole('alert')).toContainText('Choose at least one product.')

  await page.getByRole('checkbox', { name: 'Tensora' }).click()
  await submitCallReport(page)
  await expect(page.getByText('1 of 1 done')).toBeVisible()
  await expect
    .poll(() =>
      server.queryRows('select call_plans.status from calls join call_plans on call_plans.id = plan_id'),
    )
    .toEqual([{ status: 'done' }])
})

test('acceptance 07: a call made offline reaches the server after reconnecting', async ({
  page,
  server,
  team,
  device,
}) => {
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')

  await startCall(page)
  await fillCallReport(page)
  await addSample(page, '10')
  await page.getByRole('radio', { name: '2 weeks' }).click()
  await submitCallReport(page)
  await waitForSyncStatus(page, '1 pending')
  expect(await server.queryRows('select id from calls')).toEqual([])

  await device.moveToBackground()
  await device.setConnectionType('cellular')
  await device.moveToForeground()
  await waitForSyncStatus(page)
  expect(
    await server.queryRows('select status, qty from calls join sample_lines on call_id = calls.id'),
  ).toEqual([{ status: 'submitted', qty: 10 }])
})

test('calls: killing the app in the report form loses nothing', async ({ page, team, device }) => {
  await signIn(page, team.rep)
  await startCall(page)
  await fillCallReport(page)
  await page.getByRole('radio', { name: '2 weeks' }).click()
  await addSample(page, '12')
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Will try it in two patients')
  await expect(page.getByRole('status', { name: /^Saved/ })).toHaveAttribute('aria-busy', 'false')

  await device.killApp()
  await device.launchApp()
  await page.getByRole('button', { name: /Finish your report/ }).click()

  await expect(page.getByRole('checkbox', { name: 'Tensora' })).toBeChecked()
  await expect(page.getByRole('radio', { name: 'Feedback 4 of 5' })).toBeChecked()
  await expect(page.getByRole('radio', { name: '2 weeks' })).toBeChecked()
  await expect(page.getByRole('textbox', { name: 'Tensora quantity' })).toHaveValue('12')
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Will try it in two patients')
})

test('calls: three fast taps on Submit store one call', async ({ page, server, team }) => {
  await signIn(page, team.rep)
  await startCall(page)
  await fillCallReport(page)
  await addSample(page, '10')

  await page.getByRole('button', { name: 'Submit report' }).evaluate((button: HTMLElement) => {
    button.click()
    button.click()
    button.click()
  })
  await closeSubmittedSheet(page)

  await waitForSyncStatus(page)
  expect(
    await server.queryRows('select qty from calls left join sample_lines on call_id = calls.id'),
  ).toEqual([{ qty: 10 }])
})

test('calls: a distant check-in reaches the server as off-location', async ({
  page,
  server,
  team,
  device,
}) => {
  await device.setPosition({ ...CLINIC, lat: CLINIC.lat + 0.01 })
  await signIn(page, team.rep)

  await startCall(page)
  await expect(page.getByText('Off-location, 1.1 km from the clinic')).toBeVisible()
  await fillCallReport(page)
  await submitCallReport(page)

  await expect.poll(() => server.queryRows('select id from calls where off_location')).toHaveLength(1)
})

test('calls: a late call reaches the server without a position', async ({ page, server, team }) => {
  await server.createCall(team.rep, await server.createDoctor(team.rep, { name: 'Dr. Late' }))
  await signIn(page, team.rep)
  await openDoctorCalls(page, 'Dr. Late')

  await page.getByRole('button', { name: 'Enter a late call' }).click()
  await page.getByRole('button', { name: 'Start time' }).click()
  await page.getByRole('radio', { name: '9:30', exact: true }).click()
  await page.getByRole('checkbox', { name: 'Glycora' }).click()
  await page.getByRole('radio', { name: 'Feedback 3 of 5' }).click()
  await submitCallReport(page)

  await expect.poll(() => server.queryRows('select lat from calls where is_late')).toEqual([{ lat: null }])
})

test("manager: voiding a call shows the reason on the representative's phone", async ({
  page,
  server,
  team,
  openDevice,
}) => {
  await server.createCall(team.rep, await server.createDoctor(team.rep, { name: 'Dr. Void' }))
  const repPage = await openDevice()
  await signIn(repPage, team.rep)
  await signIn(page, team.manager)
  for (const devicePage of [page, repPage]) {
    await openDoctorCalls(devicePage, 'Dr. Void')
    await devicePage.getByRole('button', { name: /Feedback 4 of 5/ }).click()
  }

  await page.getByRole('button', { name: 'Void call' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong doctor')
  await page.getByRole('button', { name: 'Void this call' }).click()

  await expect(repPage.getByText(/Voided by Manoj Pillai/)).toBeVisible()
  await expect(repPage.getByText(/Reason: Wrong doctor/)).toBeVisible()
})

test.describe('calls: a playlist item', () => {
  test.beforeEach(async ({ page, server, team }) => {
    await publishCollateral(server, team.admin, { title: 'First deck', tags: ['ProductX'], priority: 2 })
    await publishCollateral(server, team.admin, { title: 'Second deck', tags: ['ProductX'], priority: 1 })
    await signIn(page, team.rep)
    await startCall(page)
  })

  test('is marked as shown after it was presented', async ({ page }) => {
    await page.getByRole('button', { name: 'Present', exact: true }).click()
    await page.getByRole('button', { name: 'Next slide' }).click()
    await page.getByRole('button', { name: 'Exit presentation' }).click()

    await expect(getPlaylistRows(page)).toContainText([/First deck.*Shown/, /Second deck.*Not seen yet/])
  })

  test('is dragged to a new index by its handle', async ({ page }) => {
    await dragRowDown(getPlaylistRows(page).first(), 160)

    await expect(getPlaylistRows(page)).toContainText(['Second deck', 'First deck'])
  })

  test('is removed through its handle', async ({ page }) => {
    await page.getByRole('button', { name: 'Move or remove First deck' }).click()
    await page.getByRole('button', { name: 'Remove from playlist' }).click()

    await expect(getPlaylistRows(page)).toHaveText([/Second deck/])
  })
})
