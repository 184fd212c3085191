import type { Page } from '@playwright/test'
import type { TestServer } from '@test/server'
import { expect, test, type Device } from './support'
import { getButton } from './support/doctors'
import { presentFromLibrary, presentInCall, submitPresentedCall } from './support/presenter'

/** The clock keeps running during the test's own steps. */
const TOLERANCE_SECONDS = 5

const listViewEvents = (server: TestServer) =>
  server.queryRows('select * from view_events order by started_at')

function expectDuration(event: { seconds: number }, expectedSeconds: number) {
  expect(event.seconds).toBeGreaterThanOrEqual(expectedSeconds)
  expect(event.seconds).toBeLessThan(expectedSeconds + TOLERANCE_SECONDS)
}

async function goToSlide(page: Page, slideIndex: number) {
  await page.getByRole('tab', { name: `Slide ${slideIndex}` }).click()
  await expect(page.getByText(`${slideIndex} / 3`)).toBeVisible()
}

/** The idle timeout is longer than the checkpoint interval, so a checkpoint precedes the end of the fade. */
async function waitForControlsToDim(page: Page) {
  await expect(
    page.locator('[style*="opacity: 0.55;"]', { has: getButton(page, 'Exit presentation') }),
  ).toBeVisible()
}

/** A library view starts no sync of its own, so the app returns to the foreground to trigger one. */
async function exitAndSync(page: Page, device: Device) {
  await getButton(page, 'Exit presentation').click()
  await device.moveToBackground()
  await device.moveToForeground()
}

test.beforeEach(({ page }) => page.clock.install())

test('acceptance 05: three slides of about 10 s each are tracked, with a like on the second', async ({
  page,
  server,
  team,
}) => {
  await presentInCall({ page, server, team })

  await page.clock.fastForward(10_000)
  await goToSlide(page, 2)
  await getButton(page, 'Like').click()
  await page.clock.fastForward(10_000)
  await goToSlide(page, 3)
  await page.clock.fastForward(10_000)
  await getButton(page, 'Exit presentation').click()
  await submitPresentedCall(page, server)

  const events = await listViewEvents(server)
  expect(events).toMatchObject([
    { slide_index: 1, liked: false, call_id: expect.any(String) },
    { slide_index: 2, liked: true, call_id: expect.any(String) },
    { slide_index: 3, liked: false, call_id: expect.any(String) },
  ])
  events.forEach(event => expectDuration(event, 10))
})

test('presenter: killing the app loses no slide time and no like', async ({ page, server, team, device }) => {
  await presentInCall({ page, server, team })
  await page.clock.fastForward(10_000)
  await goToSlide(page, 2)
  await getButton(page, 'Like').click()
  await page.clock.fastForward(20_000)
  await waitForControlsToDim(page)

  await device.killApp()
  await device.launchApp()

  await page.getByRole('button', { name: /Resume your call/ }).click()
  await submitPresentedCall(page, server)
  const events = await listViewEvents(server)
  expect(events).toMatchObject([{ liked: false }, { liked: true }])
  expectDuration(events[0], 10)
  expectDuration(events[1], 20)
})

test('presenter: time in the background is not counted', async ({ page, server, team, device }) => {
  await presentFromLibrary({ page, server, team })
  await page.clock.fastForward(10_000)

  await device.moveToBackground()
  await page.clock.fastForward(60_000)
  await device.moveToForeground()
  await exitAndSync(page, device)

  await expect.poll(() => listViewEvents(server)).toHaveLength(1)
  expectDuration((await listViewEvents(server))[0], 10)
})

test('presenter: a view outside a call is logged without a doctor', async ({
  page,
  server,
  team,
  device,
}) => {
  const item = await presentFromLibrary({ page, server, team })

  await exitAndSync(page, device)

  await expect
    .poll(() => listViewEvents(server))
    .toMatchObject([{ call_id: null, rep_id: team.rep.id, collateral_id: item.id, collateral_version: 1 }])
})
