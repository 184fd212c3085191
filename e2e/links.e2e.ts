import { randomUUID } from 'node:crypto'
import { expect, publishCollateral, signIn, submitSignInForm, test } from './support'
import { getButton } from './support/doctors'
import { getSlide } from './support/presenter'

test('acceptance 11: a collateral link opens after sign-in', async ({ page, server, team, device }) => {
  const { id, title } = await publishCollateral(server, team.admin)

  await device.launchApp(`callora://collateral/${id}`)
  await submitSignInForm(page, team.rep)

  await expect(getSlide(page, 1)).toBeVisible()
  await expect(page.getByRole('heading', { name: title })).toBeVisible()
})

test('a link that arrives on the sign-in screen opens after sign-in', async ({
  page,
  server,
  team,
  device,
}) => {
  const doctor = await server.createDoctor(team.rep)
  await device.launchApp()
  await expect(getButton(page, 'Sign in')).toBeVisible()

  await device.openLink(`callora://doctors/${doctor.id}`)
  await submitSignInForm(page, team.rep)

  await expect(page.getByRole('heading', { name: doctor.name })).toBeVisible()
})

test('Back leads to Home after a cold start from a link', async ({ page, server, team, device }) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)

  await device.launchApp(`callora://doctors/${doctor.id}`)
  await expect(page.getByRole('heading', { name: doctor.name })).toBeVisible()
  await getButton(page, 'Back').click()

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test('the same link opens again in the running app', async ({ page, server, team, device }) => {
  const url = `callora://collateral/${(await publishCollateral(server, team.admin)).id}`
  await signIn(page, team.manager)
  await device.openLink(url)
  await expect(getSlide(page, 1)).toBeVisible()
  await getButton(page, 'Exit presentation').click()
  await expect(getSlide(page, 1)).toBeHidden()

  await device.openLink(url)

  await expect(getSlide(page, 1)).toBeVisible()
})

for (const resource of ['collateral', 'doctors', 'invoices']) {
  test(`a link to an unknown ID under ${resource} shows "not found"`, async ({ page, team, device }) => {
    await signIn(page, team.rep)

    await device.openLink(`callora://${resource}/${randomUUID()}`)

    await expect(page.getByRole('heading', { name: 'not found' })).toBeVisible()
  })
}

test('a doctor link tells an admin who can open it', async ({ page, server, team, device }) => {
  const doctor = await server.createDoctor(team.rep)
  await signIn(page, team.admin)

  await device.openLink(`callora://doctors/${doctor.id}`)

  await expect(page.getByText('only to representatives and their managers')).toBeVisible()
})
