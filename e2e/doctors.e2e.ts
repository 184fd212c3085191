import { expect, openTab, signIn, test } from './support'
import { TABLET_VIEWPORT } from './support/browser'
import {
  fillRequiredFields,
  getButton,
  getDoctorRow,
  getTextField,
  openDoctor,
  openDoctorForm,
  selectFilterOption,
  selectMenuAction,
} from './support/doctors'

test('acceptance 01: a new doctor appears in the list and survives a restart', async ({
  page,
  device,
  team,
}) => {
  await signIn(page, team.rep)
  await device.setConnectionType('none')

  await openDoctorForm(page)
  await fillRequiredFields(page, 'Dr. Mira Test')
  await getButton(page, 'Save doctor').click()
  await expect(page.getByRole('heading', { name: 'Dr. Mira Test' })).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getDoctorRow(page)).toBeVisible()

  await device.killApp()
  await device.launchApp()
  await openTab(page, 'Doctors')
  await expect(getDoctorRow(page)).toContainText(/Cardiology.*Class A/)
})

test('acceptance 12: a doctor with a call can only be deactivated', async ({ page, server, team }) => {
  await server.createCall(team.rep, await server.createDoctor(team.rep))
  await signIn(page, team.rep)
  await openDoctor(page)
  await expect(page.getByText('1 of 3')).toBeVisible()

  await getButton(page, 'More actions').click()
  const deactivateAction = page.getByRole('button', { name: /^Deactivate/ })
  await expect(deactivateAction).toBeVisible()
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(0)
  await deactivateAction.click()
  await getButton(page, 'Deactivate doctor').click()

  await expect(page.getByRole('heading', { name: 'No doctors yet' })).toBeVisible()
  await expect
    .poll(() => server.queryRows('select active from doctors where deleted_at is null'))
    .toEqual([{ active: false }])
  await openTab(page, 'Home')
  await expect(page.getByText('1 call made')).toBeVisible()
  await expect(getDoctorRow(page)).toBeVisible()
  await openTab(page, 'Reports')
  await getButton(page, 'Class A: 100%, 1 of 1 doctor').click()
  await openTab(page, 'Called')
  await expect(getDoctorRow(page)).toBeVisible()
})

test('a doctor without calls is deleted on the server', async ({ page, server, team }) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await openDoctor(page)

  await selectMenuAction(page, 'More actions', /^Delete/)
  await getButton(page, 'Delete doctor').click()

  await expect(page.getByRole('heading', { name: 'No doctors yet' })).toBeVisible()
  await expect.poll(() => server.queryRows('select id from doctors where deleted_at is null')).toEqual([])
})

test('an edit keeps a class that changed on the server while the form was open', async ({
  page,
  server,
  team,
}) => {
  await server.createDoctor(team.rep, { class: 'A' })
  await signIn(page, team.rep)
  await openDoctor(page)
  await getButton(page, 'Edit').click()
  await getTextField(page, 'Clinic').fill('Hill Clinic')

  await server.queryRows("update doctors set doctor_class = 'C', sync_version = next_sync_version()")
  await server.broadcastSyncEvent('master')
  await expect(page.getByText('0 of 1')).toBeAttached()
  await getButton(page, 'Save doctor').click()

  await expect
    .poll(() => server.queryRows('select clinic, doctor_class as class from doctors'))
    .toEqual([{ clinic: 'Hill Clinic', class: 'C' }])
})

test('a tablet shows the selected doctor beside the list', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, { name: 'Dr. Anita Rao' })
  await server.createDoctor(team.rep, { name: 'Dr. Bela Kapoor' })
  await page.setViewportSize(TABLET_VIEWPORT)
  await signIn(page, team.rep)

  await openDoctor(page, 'Dr. Bela Kapoor')

  await expect(page.getByRole('heading', { name: 'Dr. Bela Kapoor' })).toBeVisible()
  await expect(getDoctorRow(page, 'Dr. Anita Rao')).toBeVisible()
})

for (const [filterName, optionName] of [
  ['Specialty', 'Diabetology'],
  ['Territory', 'North'],
]) {
  test(`the ${filterName} filter hides the other doctor`, async ({ page, server, team }) => {
    const territory = await server.createTerritory({ name: 'North' })
    const colleague = await server.createUser({ managerId: team.manager.id, territoryId: territory.id })
    await server.createDoctor(team.rep)
    await server.createDoctor(colleague, { name: 'Dr. Bela Kapoor', specialty: 'Diabetology' })
    await signIn(page, team.manager)
    await openTab(page, 'Doctors')

    await selectFilterOption(page, filterName, optionName)

    await expect(getDoctorRow(page, 'Dr.')).toHaveText([/Dr. Bela Kapoor/])
  })
}
