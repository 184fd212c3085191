import type { Page } from '@playwright/test'
import {
  captureScreen,
  captureState,
  expect,
  openTab,
  publishCollateral,
  publishNextVersion,
  readDemoFile,
  signIn,
  test,
} from '../support'
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/browser'
import { startCall } from '../support/calls'
import { getButton } from '../support/doctors'
import { getItem, LANDSCAPE_VIEWPORT, presentFromLibrary, presentItem } from '../support/presenter'

/** Keeps the controls visible for the rest of the presentation. */
async function pinControls(page: Page) {
  await page.setViewportSize(TABLET_VIEWPORT)
  await getButton(page, 'Show controls').click()
}

/** The presenter is dark in both themes. */
async function captureLayouts(page: Page, name: string) {
  const viewports = { '-tablet': TABLET_VIEWPORT, '-landscape': LANDSCAPE_VIEWPORT, '': PHONE_VIEWPORT }
  for (const [suffix, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport)
    await captureState(page, `presenter/${name}${suffix}`)
  }
}

test('an HTML deck in a call', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await startCall(page)
  await presentItem(page)
  await page.setViewportSize(TABLET_VIEWPORT)
  await expect(getButton(page, 'Show controls')).toBeVisible()
  await captureLayouts(page, 'faded')
  await pinControls(page)
  await getButton(page, 'Like').click()
  await captureLayouts(page, 'html')
  await page.getByRole('tab', { name: 'Slide 8' }).click()
  await captureLayouts(page, 'up-next')
  await page.setViewportSize({ width: 320, height: 568 })
  await captureState(page, 'presenter/up-next-narrow')
  await getButton(page, 'Open the form').click()
  await page.getByRole('radio', { name: '4 of 5' }).click()
  await page.getByRole('radio', { name: '5 to 20' }).click()
  await captureLayouts(page, 'form')
})

test('a PDF, a video and a form from the library', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await openTab(page, 'Library')
  await presentItem(page, 'Renal outcomes study')
  await pinControls(page)
  await captureLayouts(page, 'pdf')
  await getButton(page, 'Exit presentation').click()
  await presentItem(page, 'Inhaler technique')
  await expect(page.getByText(/0:0[4-9] \//)).toBeVisible()
  await getButton(page, 'Pause').click()
  await captureLayouts(page, 'video')
  await getButton(page, 'Exit presentation').click()
  await presentItem(page, 'Visit feedback')
  await captureScreen(page, 'presenter/form-outside-call')
  await getButton(page, 'Done').click()
  await captureState(page, 'presenter/form-complete')
})

test('a broken slide', async ({ page, server, team }) => {
  await presentFromLibrary(
    { page, server, team },
    { file: readDemoFile('inhaler-technique.mp4'), type: 'video' },
  )
  await page.locator('video').dispatchEvent('error')
  await captureState(page, 'presenter/slide-error')
})

test('the update of an outdated item', async ({ page, context, server, team, device }) => {
  await device.setConnectionType('cellular')
  const item = await presentFromLibrary({ page, server, team })
  await getButton(page, 'Exit presentation').click()
  await publishNextVersion(server, team.admin, item, { file: readDemoFile('glycora-dosing-guide.pdf') })
  await expect(getItem(page)).toContainText('Outdated')
  await context.route('**/collateral/*/file*', () => undefined)
  await getItem(page).click()
  await expect(getButton(page, 'Present version 1 now')).toBeVisible()
  await captureState(page, 'presenter/updating')
})

test('the states before a presentation', async ({ page, context, server, team, device }) => {
  await publishCollateral(server, team.admin)
  await signIn(page, team.rep)
  await openTab(page, 'Library')
  await context.route('**/collateral/*/file*', () => undefined)
  await getItem(page).click()
  await captureState(page, 'presenter/downloading')
  await device.setConnectionType('none')
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureState(page, 'presenter/offline')
  await device.openLink('callora://collateral/unknown')
  await captureState(page, 'presenter/not-found')
})
