import { captureScreen, captureState, expect, openTab, signIn, test } from '../support'
import { getButton } from '../support/doctors'
import { openChemistImport, pickCsvFile, reviewCsvFile, selectOwner } from '../support/imports'

const DOCTOR_LINES = [
  'East territory doctors',
  'Sr No;Doctor Name;Speciality;Potential;Hospital;Address;Phone;Mobile No.',
  '1;Dr. Anita Rao;Cardiology;A;Lakeview Heart Clinic;14 Lake Road;080 5550 0142;9855500177',
  '2;Dr. Daniel Thomas;Pulmonology;B;Sunrise Clinic;2 Hill Street',
  '3;Dr. Venkatanarasimha Rajuvaripeta Subramaniam;Diabetology;C;St. Martha’s Multispeciality Hospital',
  '4;Dr. Isha Nair;Diabetology;B;Corner Practice;8 Market Lane',
  '5;DR ANITA RAO;Cardiology;A;Lakeview Heart Clinic;14 Lake Road',
  '6;Dr. Arjun Rao;Cardiology;B;Lakeview Heart Clinic;14 Lake Road',
  '7;;Cardiology;A;Sunrise Clinic',
  '8;Dr. Omar Sheikh;Cardiology;Gold;Sunrise Clinic;;9.19856E+11',
]

test('doctor import', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openTab(page, 'Doctors')
  await captureState(page, 'import/doctors-empty')
  await getButton(page, 'Import a list').click()
  await captureScreen(page, 'import/file')
  await pickCsvFile(page, DOCTOR_LINES, 'East doctors.csv')
  await expect(page.getByText('No column for Class')).toBeVisible()
  await captureState(page, 'import/columns-missing')
  await page.getByRole('button', { name: 'Potential' }).click()
  await captureState(page, 'import/field-sheet')
  await page.getByRole('radio', { name: 'Class' }).click()
  await captureScreen(page, 'import/columns')
  await getButton(page, 'Check the rows').click()
  await expect(getButton(page, 'Import 4 doctors')).toBeVisible()
  await captureScreen(page, 'import/review-invalid')
  await page.getByRole('tab', { name: 'New' }).click()
  await captureState(page, 'import/review-new')
  await page.getByRole('tab', { name: 'Duplicates' }).click()
  await page.getByRole('checkbox').click()
  await captureState(page, 'import/review-duplicates')
  await page.route('**/imports/doctors', route => route.abort(), { times: 1 })
  await getButton(page, 'Import 5 doctors').click()
  await expect(page.getByText('The import did not finish')).toBeVisible()
  await captureState(page, 'import/review-failed')
  await getButton(page, 'Import 5 doctors').click()
  await expect(getButton(page, 'Done')).toBeVisible()
  await captureScreen(page, 'import/result')
})

test('chemist import by a manager on a small phone', async ({ page, team, device }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, team.manager)
  await openChemistImport(page)
  await getButton(page, 'Choose a file').click()
  await captureState(page, 'import/small-owner-required')
  await selectOwner(page, team.rep.name)
  await device.setConnectionType('none')
  await captureState(page, 'import/small-offline')
  await device.setConnectionType('wifi')
  await pickCsvFile(page, ['x'.repeat(11e6)], 'All chemists.csv')
  await expect(page.getByText('larger than 10 MB')).toBeVisible()
  await captureState(page, 'import/small-too-large')
  const lines = Array.from({ length: 20_000 }, (_item, index) => `Medico,${index + 1} Lake Road`)
  await reviewCsvFile(page, ['Pharmacy,Address', ...lines])
  await page.getByRole('tab', { name: 'Problems' }).click()
  await captureState(page, 'import/small-no-problems')
  await getButton(page, 'Back').click()
  await captureState(page, 'import/small-columns')
  await getButton(page, 'Check the rows').click()
  await page.route('**/imports/chemists', () => {})
  await getButton(page, 'Import 20,000 chemists').click()
  await captureState(page, 'import/small-importing')
})
