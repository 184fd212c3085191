import { expect, openTab, signIn, submitSignInForm, test, waitForSyncStatus } from './support'
import {
  addNamedItem,
  clickRow,
  createFirstAdmin,
  fillPersonForm,
  NEW_PASSWORD,
  openMailedLink,
  openPerson,
  selectOption,
  submitPasswordPage,
  triggerRenderError,
} from './support/accounts'
import { fillCallReport, openDoctorCalls, startCall, submitCallReport } from './support/calls'
import { fillRequiredFields, getButton, getTextField, openDoctorForm } from './support/doctors'

test("accounts: an empty database leads to a representative's first synced call", async ({
  page,
  server,
  openDevice,
}) => {
  test.slow()
  const rep = { name: 'Asha Verma', email: 'asha@example.com', password: NEW_PASSWORD }
  await signIn(page, await createFirstAdmin(server))
  await clickRow(page, 'Set up your company')

  await clickRow(page, 'Fill the catalog')
  await addNamedItem(page, 'product', 'Tensora')
  await clickRow(page, 'Next, add a specialty')
  await addNamedItem(page, 'specialty', 'Cardiology')
  await getButton(page, 'Back').click()

  await clickRow(page, 'Add a territory')
  await addNamedItem(page, 'territory', 'Central')
  await getButton(page, 'Back').click()

  await clickRow(page, 'Invite your team')
  await fillPersonForm(page, rep)
  await selectOption(page, 'Territory', 'Central')
  await getButton(page, 'Send invitation').click()
  await expect(page.getByRole('button', { name: rep.name })).toContainText('Invited')

  const repPage = await openDevice()
  await openMailedLink(repPage, server, rep.email)
  await submitPasswordPage(repPage)
  await expect(page.getByRole('button', { name: rep.name })).not.toContainText('Invited')

  await signIn(repPage, rep)
  await openDoctorForm(repPage)
  await fillRequiredFields(repPage, 'Dr. Mira Test')
  await getButton(repPage, 'Save doctor').click()
  await startCall(repPage)
  await fillCallReport(repPage)
  await submitCallReport(repPage)

  await expect
    .poll(() => server.queryRows('select email, doctor_name from calls join users on users.id = rep_id'))
    .toEqual([{ email: rep.email, doctor_name: 'Dr. Mira Test' }])
})

test('accounts: a reset sets a new password and signs out the other device', async ({
  page,
  server,
  team,
  openDevice,
}) => {
  const otherPage = await openDevice()
  await signIn(otherPage, team.rep)
  await page.goto('/')

  await getTextField(page, 'Work e-mail').fill(team.rep.email)
  await getButton(page, 'Forgot your password?').click()
  await getButton(page, 'Send link').click()
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible()
  await openMailedLink(page, server, team.rep.email)
  await submitPasswordPage(page)

  await signIn(page, { ...team.rep, password: NEW_PASSWORD })
  await expect(otherPage.getByText('You have been signed out')).toBeVisible()
})

test('accounts: a password change keeps this device signed in', async ({ page, server, team }) => {
  await signIn(page, team.rep)
  await openTab(page, 'More')
  await clickRow(page, 'Change password')

  await page.getByLabel('Current password').fill(team.rep.password)
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD)
  await page.getByLabel('Repeat password').fill(NEW_PASSWORD)
  await getButton(page, 'Save password').click()
  await expect(page.getByText('Password changed')).toBeVisible()

  await server.createDoctor(team.rep)
  await server.broadcastSyncEvent()
  await openTab(page, 'Doctors')
  await expect(page.getByRole('button', { name: 'Dr. Mira Test' })).toBeVisible()
})

test('accounts: a disabled user is signed out until the admin enables them', async ({
  page,
  team,
  openDevice,
}) => {
  const repPage = await openDevice()
  await signIn(repPage, team.rep)
  await signIn(page, team.admin)
  await openPerson(page, team.rep.name)

  await getButton(page, 'Disable account').click()
  await getButton(page, 'Disable').click()
  await expect(repPage.getByText('This account has been disabled')).toBeVisible()

  await getButton(page, 'Enable account').click()
  await expect(getButton(page, 'Disable account')).toBeVisible()
  await submitSignInForm(repPage, team.rep)
  await waitForSyncStatus(repPage)
})

test('accounts: a disabled user who tries again reads the reason once', async ({ page, server, team }) => {
  await signIn(page, team.rep)
  await (await server.createApiClient(team.admin)).post(`/users/${team.rep.id}/disable`)

  await submitSignInForm(page, team.rep)

  await expect(page.getByRole('alert').filter({ hasText: 'This account has been disabled' })).toBeVisible()
  await expect(page.getByText('This account has been disabled')).toHaveCount(1)
})

test('accounts: a tablet displays the selected person beside the list', async ({ page, team }) => {
  await page.setViewportSize({ width: 1180, height: 820 })
  await signIn(page, team.admin)
  await openTab(page, 'People')

  await clickRow(page, `${team.manager.name} Manager`)

  await expect(page.getByText(team.manager.email)).toBeVisible()
  await expect(page.getByRole('searchbox', { name: 'Search people' })).toBeVisible()
})

test("accounts: a successor receives the leaver's doctors and history", async ({
  page,
  server,
  team,
  openDevice,
}) => {
  await server.createCall(team.rep, await server.createDoctor(team.rep), {
    note: 'Asked for the renal study',
  })
  const successor = await server.createUser({ name: 'Ravi Kumar' })
  const successorPage = await openDevice()
  await signIn(successorPage, successor)
  await signIn(page, team.admin)
  await openPerson(page, team.rep.name)

  await getButton(page, 'Hand over territory').click()
  await selectOption(page, 'Successor', successor.name)
  await getButton(page, 'Hand over').click()
  await expect(page.getByText('This account is disabled')).toBeVisible()

  await openDoctorCalls(successorPage, 'Dr. Mira Test')
  await clickRow(successorPage, 'Tensora')
  await expect(successorPage.getByText('Asked for the renal study').filter({ visible: true })).toBeVisible()
})

test('accounts: a restart after a render error keeps unsent work', async ({ page, device, team }) => {
  await signIn(page, team.rep)
  await device.setConnectionType('none')
  await openDoctorForm(page)
  await fillRequiredFields(page, 'Dr. Mira Test')
  await getButton(page, 'Save doctor').click()
  await expect(page.getByRole('heading', { name: 'Dr. Mira Test' })).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(page.getByRole('button', { name: 'Dr. Mira Test' })).toBeVisible()
  await triggerRenderError(page)

  await getButton(page, 'Restart Callora').click()

  await openTab(page, 'Doctors')
  await expect(page.getByRole('button', { name: 'Dr. Mira Test' })).toBeVisible()
})

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false })

  test('accounts: the outbox in the device panel opens a mailed link', async ({
    page,
    context,
    request,
    team,
  }) => {
    await request.post('/api/auth/password-reset', { data: { email: team.rep.email } })
    await page.goto('/')

    const [linkPage] = await Promise.all([context.waitForEvent('page'), clickRow(page, 'Follow link')])

    await expect(linkPage.getByRole('heading', { name: 'Choose a new password' })).toBeVisible()
  })
})
