import { expect, openTab, signIn, test, waitForSyncStatus } from './support'
import { getButton, getDoctorRow, getTextField, openDoctor } from './support/doctors'
import { editDoctorOffline, invalidatePushedName, openSyncScreen, pushDoctorEdit } from './support/sync'

const SYNCED_TITLE = 'Everything is up to date'

test('a pending edit is listed by name until the connection returns', async ({
  page,
  device,
  server,
  team,
}) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await editDoctorOffline(page, device, doctor.name, { Name: 'Dr. Mira Shah' })
  await openSyncScreen(page)
  await expect(page.getByRole('heading', { name: 'Waiting to be sent · 1' })).toBeVisible()
  await expect(page.getByText('Dr. Mira Shah').filter({ visible: true })).toBeVisible()

  await device.setConnectionType('cellular')

  await expect(page.getByText(SYNCED_TITLE)).toBeVisible()
  await expect(page.getByText('Waiting to be sent')).toBeHidden()
})

test('"Sync now" reports a server error and recovers from it', async ({ page, team }) => {
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await openSyncScreen(page)

  await page.route('**/sync/**', route => route.fulfill({ status: 502, body: '<html></html>' }))
  await getButton(page, 'Sync now').click()
  await expect(page.getByText('The server has a problem. Your work is safe')).toBeVisible()

  await page.unroute('**/sync/**')
  await getButton(page, 'Sync now').click()
  await expect(page.getByText(SYNCED_TITLE)).toBeVisible()
})

test('without a socket, a new record arrives with the 30-minute sync', async ({ page, server, team }) => {
  await page.clock.install()
  await page.routeWebSocket(/socket\.io/, socket => socket.close())
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await openTab(page, 'Doctors')
  await server.createDoctor(team.rep)

  await page.clock.fastForward('30:00')

  await expect(getDoctorRow(page)).toBeVisible()
})

test('the indicator turns red after 24 hours offline', async ({ page, device, team }) => {
  await page.clock.install()
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')

  await page.clock.fastForward('24:01:00')

  await waitForSyncStatus(page, 'Not synced')
})

test('a rejected doctor opens for correction and then arrives', async ({ page, device, server, team }) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await invalidatePushedName(page, 'Dr. Invalid')
  await editDoctorOffline(page, device, doctor.name, { Name: 'Dr. Invalid' })
  await device.setConnectionType('wifi')
  await openSyncScreen(page)

  await page.getByRole('button', { name: /Dr. Invalid.*Not accepted: Name/ }).click()
  await getButton(page, 'Open and correct').click()
  await getTextField(page, 'Name').fill('Dr. Valid')
  await getButton(page, 'Save doctor').click()

  await expect(page.getByText(SYNCED_TITLE)).toBeVisible()
  expect(await server.queryRows('select name from doctors')).toEqual([{ name: 'Dr. Valid' }])
})

test("discarding a rejected edit restores the server's values", async ({ page, device, server, team }) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await invalidatePushedName(page, 'Dr. Invalid')
  await editDoctorOffline(page, device, doctor.name, { Name: 'Dr. Invalid' })
  await device.setConnectionType('wifi')
  await openSyncScreen(page)

  await page.getByRole('button', { name: /Review/ }).click()
  await getButton(page, 'Discard my change').click()
  await getButton(page, 'Discard').click()

  await expect(page.getByText(SYNCED_TITLE)).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await getButton(page, 'Back').click()
  await openTab(page, 'Doctors')
  await expect(getDoctorRow(page, doctor.name)).toBeVisible()
})

test('a replaced edit shows both values, and "Use mine" wins', async ({ page, device, server, team }) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await editDoctorOffline(page, device, doctor.name, { Clinic: 'North Clinic' })
  await pushDoctorEdit(server, team.manager, doctor.id, { clinic: 'South Clinic' })
  await device.setConnectionType('wifi')
  await openSyncScreen(page)

  await page.getByRole('button', { name: /A newer edit replaced yours/ }).click()
  await expect(page.getByRole('dialog')).toContainText(/Yours\s*North Clinic\s*Newer\s*South Clinic/)
  await getButton(page, 'Use mine').click()

  await expect
    .poll(() => server.queryRows('select clinic from doctors'))
    .toEqual([{ clinic: 'North Clinic' }])
  await expect(page.getByText('Needs your attention')).toBeHidden()
})

test('a pull after a socket event keeps the scroll position', async ({ page, server, team }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Dr. Number ${index + 10}`)
  const doctors = await Promise.all(names.map(name => server.createDoctor(team.rep, { name })))
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await openTab(page, 'Doctors')
  const row = getDoctorRow(page, names[20])
  await row.scrollIntoViewIfNeeded()
  const expectedTop = (await row.boundingBox())!.y

  await pushDoctorEdit(server, team.manager, doctors[20]!.id, { class: 'C' })

  await expect(row).toContainText('Class C')
  expect((await row.boundingBox())!.y).toBe(expectedTop)
})

test('a pull after a socket event keeps a half-filled form', async ({ page, server, team }) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await openDoctor(page)
  await getButton(page, 'Edit').click()
  await getTextField(page, 'Clinic').fill('North Cli')

  await pushDoctorEdit(server, team.manager, doctor.id, { name: 'Dr. Mira Shah' })
  // The screens below the form display the pulled name.
  await expect(page.getByText('Dr. Mira Shah').first()).toBeAttached()

  await expect(getTextField(page, 'Clinic')).toHaveValue('North Cli')
  await getButton(page, 'Save doctor').click()
  await expect
    .poll(() => server.queryRows('select name, clinic from doctors'))
    .toEqual([{ name: 'Dr. Mira Shah', clinic: 'North Cli' }])
})
