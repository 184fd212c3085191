import type { Page } from '@playwright/test'
import { captureScreen, captureState, expect, openTab, signIn, test, waitForSyncStatus } from '../support'
import { getButton } from '../support/doctors'

const FULL_HEIGHT = 2800

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click()

async function captureFullReport(page: Page, name: string) {
  const viewport = page.viewportSize()!
  await page.setViewportSize({ ...viewport, height: FULL_HEIGHT })
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  await captureState(page, `reports/${name}`)
  await page.setViewportSize(viewport)
}

async function captureDrillDown(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName)
  await captureScreen(page, `reports/${name}`)
  await getButton(page, 'Back').click()
}

test('reports of the demo team', async ({ page, demo }) => {
  await signIn(page, demo.manager)
  await waitForSyncStatus(page)
  await openTab(page, 'Reports')
  await pressButton(page, 'Previous period')
  await captureFullReport(page, 'mis-full')
  await captureScreen(page, 'reports/mis')
  await captureDrillDown(page, /^Call average/, 'list-working-days')
  await captureDrillDown(page, /^Planned calls/, 'list-plans')
  await captureDrillDown(page, /^Unplanned calls/, 'list-unplanned')
  await captureDrillDown(page, /in all$/, 'list-samples')
  await pressButton(page, /not called$/)
  await captureScreen(page, 'reports/uncalled')
  await openTab(page, 'Called')
  await captureState(page, 'reports/list-called')
  await getButton(page, 'Back').click()
  await pressButton(page, 'Compare team members')
  await captureScreen(page, 'reports/comparison')
  await getButton(page, 'Back').click()
  await openTab(page, 'RCPA')
  await captureFullReport(page, 'rcpa-full')
  await captureScreen(page, 'reports/rcpa')
  await captureDrillDown(page, 'See all', 'list-doctor-shares')
  await captureDrillDown(page, /^Tensora/, 'list-entries')
  await openTab(page, 'Engagement')
  await captureFullReport(page, 'engagement-full')
  await captureScreen(page, 'reports/engagement')
  await captureDrillDown(page, 'See all', 'list-liked-slides')
  await captureDrillDown(page, 'Read all answers', 'list-answers')
  await pressButton(page, /^Person/)
  await captureState(page, 'reports/sheet-person')
})

test('reports on a narrow phone', async ({ page, server, team }) => {
  const product = 'Tensora Plus extended release 40 mg'
  const doctor = await server.createDoctor(team.rep, {
    name: 'Dr. Venkatanarasimha Rajuvaripeta Subramaniam',
    active: false,
  })
  await server.createCall(team.rep, doctor, {
    productsDiscussed: [product],
    viewEvents: [{ liked: true }],
    formAnswers: [
      { question: 'On which days may we visit?', answers: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] },
    ],
  })
  await server.createRcpaEntry(team.rep, await server.createChemist(team.rep), doctor, {
    lines: [{ product, units: 0 }],
  })
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await openTab(page, 'Reports')
  for (const name of ['MIS', 'RCPA', 'Engagement']) {
    await openTab(page, name)
    await captureFullReport(page, `narrow-${name.toLowerCase()}`)
    await pressButton(page, 'Previous period')
    await captureState(page, `reports/empty-${name.toLowerCase()}`)
    await pressButton(page, 'Next period')
  }
  await openTab(page, 'MIS')
  await pressButton(page, /^Class B/)
  await captureState(page, 'reports/uncalled-empty')
  await openTab(page, 'Called')
  await captureState(page, 'reports/list-empty')
  await getButton(page, 'Back').click()
  await pressButton(page, /^Period/)
  await captureState(page, 'reports/sheet-period')
  await page.getByRole('radio', { name: 'This week' }).click()
  await captureState(page, 'reports/week')
  await pressButton(page, /^Period/)
  await page.getByRole('radio', { name: 'Choose dates' }).click()
  await captureState(page, 'reports/sheet-dates')
})
