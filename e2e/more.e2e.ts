import { expect, publishCollateral, signIn, test, waitForSyncStatus } from './support'
import { getButton } from './support/doctors'
import { openMenuRow } from './support/planner'

const DARK_THEME_TEXT_COLOR = 'rgb(255, 255, 255)'

test('more: the profile shows the territory and the manager', async ({ page, team }) => {
  await signIn(page, team.rep)

  await openMenuRow(page, team.rep.name)

  await expect(page.getByText(team.territory.name, { exact: true })).toBeVisible()
  await expect(page.getByText(team.manager.name)).toBeVisible()
})

test('more: the appearance survives a restart', async ({ page, team, device }) => {
  await signIn(page, team.rep)
  await openMenuRow(page, 'Appearance')
  await page.getByRole('radio', { name: 'Dark' }).click()
  await expect(page.getByRole('heading', { name: 'More' })).toHaveCSS('color', DARK_THEME_TEXT_COLOR)

  await device.killApp()
  await device.launchApp()

  await expect(page.getByRole('heading', { name: 'Hello' })).toHaveCSS('color', DARK_THEME_TEXT_COLOR)
})

test('more: Storage removes all downloads', async ({ page, server, team }) => {
  await publishCollateral(server, team.admin, { specialties: ['Cardiology'] })
  await server.createPlan(team.rep, await server.createDoctor(team.rep))
  await signIn(page, team.rep)
  await openMenuRow(page, 'Storage')

  await getButton(page, 'Remove all downloads').click()
  await getButton(page, 'Remove downloads').click()
  await openMenuRow(page, 'Storage')

  await expect(page.getByText('Nothing downloaded')).toBeVisible()
})

test('more: Sign out returns to the sign-in screen', async ({ page, team }) => {
  await signIn(page, team.rep)
  await waitForSyncStatus(page)

  await openMenuRow(page, 'Sign out')
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()

  await expect(getButton(page, 'Sign in')).toBeVisible()
})
