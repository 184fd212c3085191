import { expect, openTab, signIn, submitSignInForm, test, waitForSyncStatus } from './support'
import { getButton, getDoctorRow } from './support/doctors'
import { editDoctorOffline } from './support/sync'

test('a wrong password is refused', async ({ page, team }) => {
  await page.goto('/')

  await submitSignInForm(page, { ...team.rep, password: 'incorrect' })

  await expect(page.getByText('That e-mail or password is not right.')).toBeVisible()
})

test('the first sign-in needs a connection', async ({ page, device, team }) => {
  await device.setConnectionType('none')
  await device.launchApp()

  await submitSignInForm(page, team.rep)

  await expect(page.getByText('You are offline. Connect to the internet to sign in.')).toBeVisible()
})

test('a disabled account is refused', async ({ page, server }) => {
  await page.goto('/')

  await submitSignInForm(page, await server.createUser({ active: false }))

  await expect(page.getByText('This account has been disabled.')).toBeVisible()
})

test('a signed-in user opens the app offline', async ({ page, device, server, team }) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await device.killApp()
  await device.setConnectionType('none')

  await device.launchApp()

  await openTab(page, 'Doctors')
  await expect(getDoctorRow(page)).toBeVisible()
})

test('a failed first sync finishes after a retry', async ({ page, team }) => {
  // Without a socket, only the button can start the retry.
  await page.routeWebSocket(/socket\.io/, socket => socket.close())
  await page.route('**/sync/pull*', route => route.fulfill({ status: 502 }))
  await page.goto('/')
  await submitSignInForm(page, team.rep)
  await expect(page.getByText('The download stopped')).toBeVisible()
  await page.unroute('**/sync/pull*')

  await getButton(page, 'Try again').click()

  await waitForSyncStatus(page)
})

test('the app opens while the call history is still loading', async ({ page, team }) => {
  await page.route('**/sync/pull?scope=tx*', () => undefined)

  await signIn(page, team.rep)

  await waitForSyncStatus(page, 'Syncing')
})

test('unsent work waits for its author and is hidden from the next user', async ({
  page,
  device,
  server,
  team,
}) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await editDoctorOffline(page, device, doctor.name, { Name: 'Dr. Unsent' })

  await openTab(page, 'More')
  await getButton(page, 'Sign out').click()
  await expect(page.getByRole('heading', { name: '1 item has not been sent' })).toBeVisible()
  await getButton(page, 'Sign out anyway').click()
  await expect(page.getByText('Welcome to Callora')).toBeVisible()

  await device.setConnectionType('wifi')
  await submitSignInForm(page, team.manager)
  await openTab(page, 'Doctors')
  await expect(getDoctorRow(page, doctor.name)).toBeVisible()
  await openTab(page, 'More')
  await getButton(page, 'Sign out').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()

  await submitSignInForm(page, team.rep)
  await expect.poll(() => server.queryRows('select name from doctors')).toEqual([{ name: 'Dr. Unsent' }])
})
