import {
  captureScreen,
  captureState,
  expect,
  openTab,
  publishNextVersion,
  readDemoFile,
  signIn,
  test,
} from '../support'
import { getButton } from '../support/doctors'
import { getItem, presentItem, runItemAction } from '../support/presenter'

test('the library', async ({ page, context, server, demo, device }) => {
  await server.queryRows(
    "update collateral_versions set published_at = now() where collateral_id = (select id from collateral where title = 'Glycora in heart patients')",
  )
  await device.setConnectionType('cellular')
  await signIn(page, demo.rep)
  await openTab(page, 'Library')
  for (const title of ['Tensora core story', 'Osteva fracture prevention']) {
    await presentItem(page, title)
    await getButton(page, 'Exit presentation').click()
  }
  const [item] = await server.queryRows(
    "select id from collateral where title = 'Osteva fracture prevention'",
  )
  await publishNextVersion(server, demo.admin, item, { file: readDemoFile('osteva-fracture-prevention.pdf') })
  await expect(getItem(page, 'Osteva fracture prevention')).toContainText('Outdated')
  await getButton(page, 'Download all').click()
  await captureState(page, 'library/cellular-confirmation')
  await getButton(page, 'Cancel').click()

  await context.route('**/collateral/*/file*', () => undefined)
  await runItemAction(page, 'Download', 'Pulmera in asthma and COPD')
  await captureState(page, 'library/details-downloading')
  await getButton(page, 'Close').click()
  await getItem(page).scrollIntoViewIfNeeded()
  await captureScreen(page, 'library/grid')
  await getButton(page, 'Options for Osteva fracture prevention').click()
  await captureScreen(page, 'library/details-outdated')
  await getButton(page, 'Close').click()

  await device.setFreeBytes(0)
  await runItemAction(page, 'Download', 'Glycora in heart patients')
  await captureState(page, 'library/details-storage-full')
  await getButton(page, 'Close').click()
  await getButton(page, 'Type').click()
  await captureState(page, 'library/filter')
  await getButton(page, 'Done').click()

  await device.setConnectionType('none')
  await page.setViewportSize({ width: 320, height: 844 })
  await captureState(page, 'library/offline-narrow')
  await page.getByRole('searchbox').fill('oncology')
  await captureState(page, 'library/no-results')
})

test('an empty library and an unknown link', async ({ page, team, device }) => {
  await signIn(page, team.admin)
  await openTab(page, 'Library')
  await captureState(page, 'library/empty')
  await device.openLink('callora://unknown')
  await captureScreen(page, 'library/link-not-found')
  await getButton(page, 'Back to Callora').click()
  await device.openLink('callora://doctors/unknown')
  await captureState(page, 'library/link-forbidden')
})
