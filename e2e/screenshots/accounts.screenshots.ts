import { captureScreen, captureState, expect, openTab, signIn, test } from '../support'
import {
  addNamedItem,
  clickRow,
  fillPersonForm,
  NEW_PASSWORD,
  openMailedLink,
  openPerson,
  selectOption,
  submitPasswordPage,
  triggerRenderError,
} from '../support/accounts'
import { getButton, getTextField } from '../support/doctors'
import { waitForMail } from '../support/mail'

const INVITEE = {
  name: 'Lakshminarayanan Venkatasubramanian',
  email: 'lakshminarayanan.venkatasubramanian@example.com',
}

test('an empty company', async ({ page, server }) => {
  await signIn(page, await server.createUser({ name: 'Leela Thomas', role: 'admin' }))
  await captureState(page, 'accounts/setup-banner')
  await openTab(page, 'People')
  await captureScreen(page, 'accounts/setup')
  await clickRow(page, 'Invite your team')
  await getButton(page, 'Send invitation').click()
  await captureState(page, 'accounts/invite-errors')
  await getButton(page, 'Back').click()
  await clickRow(page, 'Add a territory')
  await captureState(page, 'accounts/territories-empty')
  await getButton(page, 'Back').click()
  await clickRow(page, 'Fill the catalog')
  await captureState(page, 'accounts/catalog-empty')
  await addNamedItem(page, 'product', 'Tensora')
  await captureState(page, 'accounts/catalog-first-product')
})

test('people', async ({ page, demo, device }) => {
  await signIn(page, demo.admin)
  await openTab(page, 'People')
  await captureScreen(page, 'accounts/people')
  await openTab(page, 'Invited')
  await captureState(page, 'accounts/people-empty')
  await openTab(page, 'All')
  await openPerson(page, 'Priya Sharma')
  await captureScreen(page, 'accounts/person')
  await getButton(page, 'Disable account').click()
  await captureState(page, 'accounts/person-disable')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Edit').click()
  await captureScreen(page, 'accounts/person-form')
  await getButton(page, 'Back').click()
  await getButton(page, 'Hand over territory').click()
  await getButton(page, 'Successor').click()
  await captureState(page, 'accounts/handover-successors')
  await page.getByRole('radio', { name: 'Imran Vora' }).click()
  await captureScreen(page, 'accounts/handover')
  await getButton(page, 'Hand over').click()
  await expect(getButton(page, 'Enable account')).toBeVisible()
  // The handover leaves no doctors or chemists.
  await expect(page.getByText('0', { exact: true })).toHaveCount(2)
  await device.setConnectionType('none')
  await captureState(page, 'accounts/person-disabled-offline')
})

test('territories and catalog', async ({ page, demo }) => {
  await signIn(page, demo.admin)
  await openTab(page, 'People')
  await clickRow(page, 'Territories')
  await captureScreen(page, 'accounts/territories')
  await clickRow(page, 'Bengaluru East')
  await captureScreen(page, 'accounts/territory-form')
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()
  await clickRow(page, 'Catalog')
  await captureScreen(page, 'accounts/catalog')
  await clickRow(page, 'Tensora')
  await captureScreen(page, 'accounts/product-form')
  await getButton(page, 'Back').click()
  await openTab(page, 'Topics')
  await captureState(page, 'accounts/catalog-topics')
  await getButton(page, 'Retire Asthma').click()
  await captureState(page, 'accounts/catalog-retire')
})

test('an invitation', async ({ page, server, team }) => {
  await page.setViewportSize({ width: 320, height: 844 })
  await signIn(page, team.admin)
  await openTab(page, 'People')
  await getButton(page, 'Invite a person').click()
  await fillPersonForm(page, INVITEE)
  await selectOption(page, 'Territory', 'Central')
  await captureState(page, 'accounts/invite-narrow')
  await getButton(page, 'Send invitation').click()
  await openPerson(page, INVITEE.name)
  await captureState(page, 'accounts/person-invited-narrow')

  await page.goto('about:blank')
  await page.setContent((await waitForMail(server, INVITEE.email)).html)
  await captureScreen(page, 'accounts/mail')
  await openMailedLink(page, server, INVITEE.email)
  await page.getByLabel('New password').fill(NEW_PASSWORD)
  await captureScreen(page, 'accounts/page-form')
  await submitPasswordPage(page)
  await captureState(page, 'accounts/page-done')
  await openMailedLink(page, server, INVITEE.email)
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible()
  await captureState(page, 'accounts/page-invalid')
})

test('passwords', async ({ page, team }) => {
  await page.goto('/')
  await getButton(page, 'Forgot your password?').click()
  await captureScreen(page, 'accounts/forgot')
  await getTextField(page, 'Work e-mail').fill('asha@example.com')
  await getButton(page, 'Send link').click()
  await expect(getButton(page, 'Back to sign in')).toBeVisible()
  await captureState(page, 'accounts/forgot-sent')
  await signIn(page, team.rep)
  await openTab(page, 'More')
  await clickRow(page, 'Change password')
  await captureScreen(page, 'accounts/change-password')
  await page.getByLabel('New password', { exact: true }).fill('short')
  await getButton(page, 'Save password').click()
  await captureState(page, 'accounts/change-password-errors')
})

test('a render error', async ({ page, team }) => {
  await signIn(page, team.admin)
  await openTab(page, 'People')
  await expect(page.getByRole('button', { name: team.rep.name })).toBeVisible()
  await triggerRenderError(page)
  // React logs the deliberate error.
  await page.clearConsoleMessages()
  await captureState(page, 'accounts/crash')
})

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false })

  test('the outbox', async ({ page, request, team }) => {
    await request.post('/api/auth/password-reset', { data: { email: team.rep.email } })
    await page.goto('/')
    await expect(page.getByRole('button', { name: 'Follow link' })).toBeVisible()
    await captureState(page, 'accounts/outbox')
  })
})
