import { expect, openTab, signIn, test } from './support'
import { getButton, getDoctorRow } from './support/doctors'
import {
  openChemistImport,
  openDoctorImport,
  pickCsvFile,
  reviewCsvFile,
  selectOwner,
} from './support/imports'

const DOCTOR_LINES = ['Doctor Name;Speciality;Tier', 'Dr. Mira Test;cardiology;a']

test('import: the valid rows of a file appear in the doctor list', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openTab(page, 'Doctors')
  await getButton(page, 'Import a list').click()

  await reviewCsvFile(page, [...DOCTOR_LINES, 'Dr. Omar Test;Cardiology;Gold'])
  await expect(page.getByText('Tier: “Gold” is not A, B or C.')).toBeVisible()
  await getButton(page, 'Import 1 doctor').click()
  await getButton(page, 'Done').click()

  await expect(getDoctorRow(page)).toContainText('Cardiology')
  await expect(getDoctorRow(page, 'Dr. Omar Test')).toBeHidden()
})

test('import: the same file again has nothing to add', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openDoctorImport(page)
  await reviewCsvFile(page, DOCTOR_LINES)
  await getButton(page, 'Import 1 doctor').click()
  await getButton(page, 'Done').click()

  await openDoctorImport(page)
  await reviewCsvFile(page, DOCTOR_LINES)

  await expect(page.getByText('Already in the list: Dr. Mira Test')).toBeVisible()
  await expect(getButton(page, 'Nothing to import')).toBeDisabled()
})

test('import: an unrecognized column can be mapped', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openDoctorImport(page)
  await pickCsvFile(page, ['Arzt,Specialty,Class', 'Dr. Mira Test,Cardiology,A'])

  await page.getByRole('button', { name: 'Arzt' }).click()
  await page.getByRole('radio', { name: /^Name/ }).click()
  await getButton(page, 'Check the rows').click()
  await getButton(page, 'Import 1 doctor').click()
  await getButton(page, 'Done').click()

  await expect(getDoctorRow(page)).toBeVisible()
})

test('import: a manager imports for the selected representative', async ({ page, server, team }) => {
  await signIn(page, team.manager)
  await openDoctorImport(page)

  await selectOwner(page, team.rep.name)
  await reviewCsvFile(page, DOCTOR_LINES)
  await getButton(page, 'Import 1 doctor').click()
  await expect(page.getByText('1 doctor imported')).toBeVisible()

  const client = await server.createApiClient(team.rep)
  const { data } = await client.get('/sync/pull?scope=master')
  expect(data.records.doctors).toMatchObject([{ name: 'Dr. Mira Test', ownerId: team.rep.id }])
})

test('import: chemists appear in the chemist list', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openChemistImport(page)

  await reviewCsvFile(page, ['Pharmacy,Address', 'Medico,3 Quay Road', 'Medico,7 Mill Lane'])
  await getButton(page, 'Import 2 chemists').click()
  await getButton(page, 'Done').click()

  await expect(page.getByRole('button', { name: 'Medico' })).toHaveCount(2)
})

test('import: the review of 2,000 rows mounts only the first ones', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openDoctorImport(page)
  const lines = Array.from({ length: 2000 }, (_item, index) => `Dr. Test ${index},Cardiology,A`)

  await reviewCsvFile(page, ['Name,Specialty,Class', ...lines])

  await expect(page.getByRole('tab', { name: 'New: 2,000' })).toBeVisible()
  expect(await page.getByText(/^Dr\. Test/).count()).toBeLessThan(100)
})
