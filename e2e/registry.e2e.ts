import { expect, signIn, test } from './support'
import { getButton, getTextField, lookUpRegistryId, openDoctorForm } from './support/doctors'

test.beforeEach(async ({ page, team }) => {
  await signIn(page, team.rep)
  await openDoctorForm(page)
})

test('registry: a lookup fills the form', async ({ page, server }) => {
  await lookUpRegistryId(page, 'kmc-48213')
  await expect(getTextField(page, 'Name')).toHaveValue('Dr. Nalini Prasad')
  await page.getByRole('radio', { name: 'Class B' }).click()
  await getButton(page, 'Save doctor').click()

  await expect
    .poll(() => server.queryRows("select specialty, clinic from doctors where registry_id = 'KMC-48213'"))
    .toEqual([{ specialty: 'Cardiology', clinic: 'Riverside Heart Centre' }])
})

test('registry: an unknown ID shows a message and keeps the form', async ({ page }) => {
  await getTextField(page, 'Name').fill('Dr. Mira Test')

  await lookUpRegistryId(page, 'KMC/2011/482')

  await expect(page.getByText('The registry has no doctor with this ID')).toBeVisible()
  await expect(getTextField(page, 'Name')).toHaveValue('Dr. Mira Test')
})

test('registry: a request without a response times out', async ({ page }) => {
  await page.route('**/registry/*', () => {})

  await lookUpRegistryId(page, 'KMC-48213')

  await expect(page.getByText('The registry did not answer in time')).toBeVisible()
})
