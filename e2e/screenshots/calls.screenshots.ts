import type { Page } from '@playwright/test'
import { captureScreen, captureState, expect, signIn, test, waitForSyncStatus } from '../support'
import { addSample, closeSubmittedSheet, openDoctorCalls, startCall } from '../support/calls'

const NARROW_VIEWPORT = { width: 320, height: 640 }
const THREE_HOURS_MS = 3 * 3_600_000
const TALL_VIEWPORT = { width: 390, height: 1500 }

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click()

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName)
  await captureState(page, name)
  await pressButton(page, 'Close')
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('a call from check-in to its detail', async ({ page, demo, device }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await startCall(page)
  await captureScreen(page, 'calls/call')
  await captureSheet(page, 'Add to playlist', 'calls/playlist-add')
  await captureSheet(page, /^Move or remove/, 'calls/playlist-item-actions')

  await pressButton(page, 'Present')
  await page.getByRole('tab', { name: /^Slide 4/ }).click()
  await pressButton(page, 'Like')
  await pressButton(page, 'Exit presentation')
  await device.setConnectionType('none')
  await expect(page.getByText(/^Shown /)).toBeVisible()
  await captureState(page, 'calls/call-presented')

  await pressButton(page, 'End call')
  await page.getByRole('radio', { name: 'Feedback 4 of 5' }).click()
  await page.getByRole('textbox', { name: 'Note' }).fill('Will try it in two new patients')
  await addSample(page, '10')
  await page.getByRole('radio', { name: '2 weeks' }).click()
  await captureScreen(page, 'calls/report')
  await pressButton(page, 'Submit report')
  await captureScreen(page, 'calls/submitted')
  await closeSubmittedSheet(page)
  await pressButton(page, /Dr. Anita Rao/)
  await captureScreen(page, 'calls/detail')
})

test('closing a call without a report', async ({ page, demo, device }) => {
  await device.setPermission('location', 'denied')
  await device.setConnectionType('cellular')
  await page.setViewportSize(NARROW_VIEWPORT)
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await page.getByText(/^Download \d+ items/).scrollIntoViewIfNeeded()
  await captureState(page, 'home/missing-content')
  await device.setConnectionType('none')
  await startCall(page)
  await captureState(page, 'calls/call-offline-without-location')
  await captureSheet(page, 'Add to playlist', 'calls/playlist-add-offline')
  await pressButton(page, 'Back')
  await captureScreen(page, 'home/open-call')
  await pressButton(page, /Dr. Daniel Thomas/)
  await pressButton(page, 'Start call')
  await captureState(page, 'calls/another-call-open')
  await pressButton(page, 'Resume that call')
  await expect(page.getByRole('timer')).toBeVisible()
  await pressButton(page, 'More actions')
  await captureState(page, 'calls/close-actions')
  await pressButton(page, /^Discard call/)
  await captureState(page, 'calls/discard')
  await pressButton(page, 'Keep the call')
  await pressButton(page, 'Doctor not available?')
  await captureState(page, 'calls/doctor-not-available')
  await pressButton(page, 'Close the call')
  await captureState(page, 'calls/replan')
  await pressButton(page, 'Plan for tomorrow')
  await page.getByText('Missed · 1').scrollIntoViewIfNeeded()
  await page.mouse.wheel(0, 200)
  await captureState(page, 'home/missed')
})

test('a first call with a long name on a narrow phone', async ({ page, server, team }) => {
  const name = 'Dr. Venkatanarasimha Raghavendra Subramanian-Iyer'
  await server.createPlan(team.rep, await server.createDoctor(team.rep, { name, lat: 12.99, lng: 77.64 }))
  await page.setViewportSize(NARROW_VIEWPORT)
  await signIn(page, team.rep)
  await captureScreen(page, 'home/long-name')
  await startCall(page)
  await captureState(page, 'calls/call-first-off-location')
  await pressButton(page, 'End call')
  await addSample(page, '1000')
  await pressButton(page, 'Submit report')
  await captureState(page, 'calls/report-errors')
})

test('a call that was left open', async ({ page, server, team }) => {
  await server.createPlan(team.rep, await server.createDoctor(team.rep))
  await signIn(page, team.rep)
  await startCall(page)
  await page.clock.setSystemTime(Date.now() + THREE_HOURS_MS)
  await pressButton(page, 'End call')
  await captureState(page, 'calls/report-left-open')
  await pressButton(page, 'Choose a date')
  await captureState(page, 'calls/report-next-visit')
})

test('the call list and a late call', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await pressButton(page, 'See all')
  await captureScreen(page, 'calls/list')
  await pressButton(page, /^Period/)
  await captureState(page, 'calls/list-period')
  await page.getByRole('radio', { name: 'Choose dates' }).click()
  await captureState(page, 'calls/list-date-range')
  await pressButton(page, 'Use these dates')
  await page.getByRole('searchbox').fill('zzz')
  await expect(page.getByText('Nothing matches')).toBeVisible()
  await captureState(page, 'calls/list-no-results')

  await pressButton(page, 'Enter a late call')
  await captureScreen(page, 'calls/late-call')
  await captureSheet(page, 'Start time', 'calls/late-call-time')
  await pressButton(page, 'Submit report')
  await captureState(page, 'calls/late-call-errors')
})

test('a manager voids a call', async ({ page, demo }) => {
  await signIn(page, demo.manager)
  await waitForSyncStatus(page)
  await openDoctorCalls(page, 'Dr. Anita Rao')
  await captureState(page, 'calls/list-manager')
  await captureSheet(page, 'Person: Whole team', 'calls/list-person')
  await pressButton(page, /Feedback \d of 5/)
  await pressButton(page, 'Void call')
  await captureState(page, 'calls/void')
  await page.getByRole('textbox', { name: 'Reason' }).fill('Entered for the wrong doctor')
  await pressButton(page, 'Void this call')
  await page.setViewportSize(TALL_VIEWPORT)
  await captureState(page, 'calls/detail-voided')
})
