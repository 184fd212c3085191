import { expect, type Page } from '@playwright/test'
import type { TestServer } from '@test/server'
import { startCall, submitCallReport } from './calls'
import { publishCollateral } from './collateral'
import { getButton } from './doctors'
import { openTab, signIn, waitForSyncStatus } from './session'
import type { Team } from './team'

const ITEM_TITLE = 'Tensora core story'
export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 }

const GESTURE_STEP_COUNT = 8

interface Scenario {
  page: Page
  server: TestServer
  team: Team
}
type ItemOptions = Parameters<typeof publishCollateral>[2]

/** Matches the item's card in the library and its row in a playlist. */
export const getItem = (page: Page, title = ITEM_TITLE) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) })

export const getSlide = (page: Page, slideIndex: number) =>
  page.getByRole('img', { name: new RegExp(`^Slide ${slideIndex}\\b`) })

export const getHtmlSlide = (page: Page, slideIndex: number) =>
  page.frameLocator(`iframe[title^="Slide ${slideIndex}"]`)

export async function presentItem(page: Page, title = ITEM_TITLE) {
  await getItem(page, title).click()
  await expect(page.getByRole('button', { name: /^(Liked?|Done)$/ })).toBeVisible()
}

/** Presses `buttonName` in the library's sheet for the item. */
export async function runItemAction(page: Page, buttonName: string, title = ITEM_TITLE) {
  await getButton(page, `Options for ${title}`).click()
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click()
}

/** Publishes an item and presents it from the representative's library. */
export async function presentFromLibrary({ page, server, team }: Scenario, options?: ItemOptions) {
  const item = await publishCollateral(server, team.admin, options)
  await signIn(page, team.rep)
  await openTab(page, 'Library')
  await presentItem(page)
  return item
}

/** Publishes an item for Tensora and presents it in a call with a doctor who has that interest. */
export async function presentInCall(
  { page, server, team }: Scenario,
  options?: ItemOptions,
  doctorFields = {},
) {
  await publishCollateral(server, team.admin, { products: ['Tensora'], priority: 9, ...options })
  const doctor = await server.createDoctor(team.rep, { interests: ['Tensora'], ...doctorFields })
  await server.createPlan(team.rep, doctor)
  await signIn(page, team.rep)
  await startCall(page)
  await presentItem(page)
}

/** Submits the open call, whose products are preselected from what was shown, and waits for the server. */
export async function submitPresentedCall(page: Page, server: TestServer) {
  await getButton(page, 'End call').click()
  await page.getByRole('radio', { name: 'Feedback 4 of 5' }).click()
  await submitCallReport(page)
  await waitForSyncStatus(page)
  await expect.poll(() => server.queryRows('select id from calls')).toHaveLength(1)
}

/** Moves one finger per element of `paths` horizontally, at the vertical center of the screen. */
export async function dragFingers(page: Page, paths: { startX: number; endX: number }[]) {
  const session = await page.context().newCDPSession(page)
  const y = page.viewportSize()!.height / 2
  const getTouchPoints = (fraction: number) =>
    paths.map(({ startX, endX }, id) => ({ id, x: startX + (endX - startX) * fraction, y }))
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) })
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / GESTURE_STEP_COUNT),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await session.detach()
}

export const swipeToNextSlide = (page: Page) => dragFingers(page, [{ startX: 320, endX: 80 }])
