import { captureScreen, captureState, openTab, signIn, test, waitForSyncStatus } from '../support'
import { getButton } from '../support/doctors'
import { openMenuRow } from '../support/planner'

test('more', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await openTab(page, 'More')
  await captureScreen(page, 'more/rep')
  await openMenuRow(page, 'Priya')
  await captureScreen(page, 'more/profile')
  await getButton(page, 'Back').click()
  await openMenuRow(page, 'Appearance')
  await captureState(page, 'more/appearance')
  await getButton(page, 'Close').click()
  await openMenuRow(page, 'Storage')
  await captureState(page, 'more/storage')
  await getButton(page, 'Remove all downloads').click()
  await captureState(page, 'more/remove-downloads')
})

for (const role of ['manager', 'admin'] as const) {
  test(`more for the ${role}`, async ({ page, team }) => {
    await signIn(page, team[role])
    await openTab(page, 'More')
    await captureState(page, `more/${role}`)
    await openMenuRow(page, team[role].name)
    await captureState(page, `more/profile-${role}`)
  })
}
