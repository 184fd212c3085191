import { captureScreen, captureState, expect, openTab, signIn, test, waitForSyncStatus } from '../support'
import {
  fillRequiredFields,
  getButton,
  getDoctorRow,
  getTextField,
  lookUpRegistryId,
  openDoctor,
  openDoctorForm,
  selectMenuAction,
} from '../support/doctors'

test('doctor list', async ({ page, demo, device }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await captureScreen(page, 'doctors/home')
  await openTab(page, 'Doctors')
  await captureScreen(page, 'doctors/list')
  await getButton(page, 'Specialty').click()
  await captureState(page, 'doctors/filter')
  await getButton(page, 'Done').click()
  await getButton(page, 'Sort by: Name').click()
  await captureState(page, 'doctors/sort')
  await page.getByRole('radio', { name: 'Nearest' }).click()
  await captureState(page, 'doctors/list-nearest')
  await page.getByRole('searchbox').fill('xyz')
  await captureState(page, 'doctors/list-no-results')
  await device.moveToBackground()
  await device.setPermission('location', 'denied')
  await device.moveToForeground()
  await captureState(page, 'doctors/list-location-denied')
})

test('doctor detail', async ({ page, demo }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await openTab(page, 'Doctors')
  await page.getByRole('searchbox').fill('Anita Rao')
  await getDoctorRow(page, 'Dr. Anita Rao').click()
  await expect(getButton(page, 'See all')).toBeVisible()
  await captureScreen(page, 'doctors/detail')
  await getButton(page, 'Edit').click()
  await captureScreen(page, 'doctors/form-edit')
  await getButton(page, 'Back').click()
  await getButton(page, 'More actions').click()
  await captureState(page, 'doctors/menu')
  await page.getByRole('button', { name: /^Deactivate/ }).click()
  await captureState(page, 'doctors/deactivate')
  await getButton(page, 'Deactivate doctor').click()
  await selectMenuAction(page, 'List options', /^Show inactive/)
  await captureState(page, 'doctors/list-inactive')
  await getDoctorRow(page, 'Dr. Anita Rao').click()
  await captureState(page, 'doctors/detail-inactive')
})

test('doctor form', async ({ page, team }) => {
  await signIn(page, team.rep)
  await captureState(page, 'doctors/home-empty')
  await openTab(page, 'Doctors')
  await captureState(page, 'doctors/list-empty')
  await openDoctorForm(page)
  await captureState(page, 'doctors/form')
  await getButton(page, 'Save doctor').click()
  await lookUpRegistryId(page, 'KMC-1')
  await captureState(page, 'doctors/form-errors')
  await fillRequiredFields(page, 'Dr. Mira Test')
  await lookUpRegistryId(page, 'KMC-48213')
  await captureState(page, 'doctors/registry-conflict')
  await getButton(page, 'Keep mine').click()
  await captureState(page, 'doctors/registry-found')
  await getButton(page, 'Save doctor').click()
  await captureState(page, 'doctors/detail-new')
  await getButton(page, 'Back').click()
  await openDoctorForm(page)
  await fillRequiredFields(page, 'Mira Test')
  await getButton(page, 'Save doctor').click()
  await captureState(page, 'doctors/duplicate')
})

test('location tagging', async ({ page, device, server, team }) => {
  await server.createDoctor(team.rep, { clinic: 'Hill Clinic', address: '2 Hill Street' })
  await device.setPermission('location', 'denied')
  await device.setPosition({ lat: 12, lng: 77, accuracyM: 3000 })
  await signIn(page, team.rep)
  await openDoctor(page)
  await getButton(page, 'Tag location').click()
  await captureState(page, 'doctors/tag-denied')
  await getButton(page, 'Open settings').click()
  await device.setPermission('location', 'granted')
  await device.moveToForeground()
  await captureState(page, 'doctors/tag-granted')
  await page.getByRole('dialog').getByRole('button', { name: 'Tag location' }).click()
  await captureState(page, 'doctors/tag-locating')
  await getButton(page, 'Try again').waitFor()
  await captureState(page, 'doctors/tag-coarse')
  await device.setPosition({ lat: 12, lng: 77, accuracyM: 12 })
  await getButton(page, 'Try again').click()
  await captureState(page, 'doctors/tag-done')
  await getButton(page, 'Done').click()
  await getButton(page, 'Re-tag location').click()
  await captureState(page, 'doctors/tag-confirmation')
})

test('long doctor names on small screens', async ({ page, server, team }) => {
  const doctor = await server.createDoctor(team.rep, {
    name: 'Dr. Venkatanarasimha Rajuvaripeta Krishnamurthy',
    specialty: 'Interventional cardiology',
    clinic: 'Sri Venkateshwara Institute of Cardiovascular Sciences and Research',
    address: 'Third floor, Outpatient Block B, 1142 Outer Ring Road, Ninth Block East',
    phone: '+91 80 5550 0142 ext. 204',
  })
  await server.createPlan(team.rep, doctor)
  await page.setViewportSize({ width: 320, height: 640 })
  await signIn(page, team.rep)
  await captureState(page, 'doctors/narrow-home')
  await openTab(page, 'Doctors')
  await captureState(page, 'doctors/narrow-list')
  await getDoctorRow(page, doctor.name).click()
  await captureState(page, 'doctors/narrow-detail')
  await getButton(page, 'Edit').click()
  await getTextField(page, 'Name').waitFor()
  await captureState(page, 'doctors/narrow-form')
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()
  await page.setViewportSize({ width: 768, height: 1024 })
  await getDoctorRow(page, doctor.name).click()
  await captureState(page, 'doctors/narrow-tablet')
  await server.queryRows('update doctors set deleted_at = now(), sync_version = next_sync_version()')
  await page.setViewportSize({ width: 320, height: 640 })
  await getDoctorRow(page, doctor.name).click()
  await server.broadcastSyncEvent('master')
  await page.getByRole('heading', { name: 'Doctor not found' }).waitFor()
  await captureState(page, 'doctors/narrow-not-found')
})
