import accounts from '../dev/accounts.json'
import { expect, signIn, submitSignInForm, test } from './support'

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false })

test('the device panel switches from one account to another', async ({ page, server, team }) => {
  const admin = await server.createUser(accounts.find(({ role }) => role === 'admin'))
  await signIn(page, team.rep)

  await page.getByRole('button', { name: admin.name }).click()

  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible()
})

test('airplane mode fails requests after a reload', async ({ page, team }) => {
  await page.goto('/')
  await page.getByRole('button', { name: 'Airplane' }).click()
  await page.reload()

  await submitSignInForm(page, team.rep)

  await expect(page.getByText('You are offline.')).toBeVisible()
})

test('a second tab starts the app when the first tab closes', async ({ page, context, team }) => {
  await signIn(page, team.rep)
  const secondPage = await context.newPage()
  await secondPage.goto('/')
  await expect(secondPage.getByText('Callora is open in another tab')).toBeVisible()

  await page.close()

  await expect(secondPage.getByRole('tab', { name: 'Doctors' })).toBeVisible()
})

test('a phone-sized window has no device panel', async ({ page }) => {
  const panel = page.getByRole('complementary', { name: 'Device panel' })
  await page.goto('/')
  await expect(panel).toBeVisible()

  await page.setViewportSize({ width: 390, height: 844 })

  await expect(panel).toBeHidden()
})
