import { expect, signIn, test } from './support'
import { createUnforwardedEvent, SAFETY_EMAIL, sendAdverseEvent } from './support/adverseEvents'
import { startCall } from './support/calls'
import { getButton, openDoctor } from './support/doctors'
import { waitForMail } from './support/mail'
import { openMenuRow } from './support/planner'
import { pushDoctorEdit } from './support/sync'

test('compliance: an adverse event saved offline reaches the mail outbox', async ({
  page,
  server,
  team,
  device,
}) => {
  await signIn(page, team.rep)
  await device.setConnectionType('none')
  await getButton(page, 'Add a record').click()
  await page.getByRole('button', { name: /^Report a side effect/ }).click()
  await sendAdverseEvent(page, 'Dry cough')
  await openMenuRow(page, 'Side effects')
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible()

  await device.setConnectionType('wifi')

  expect((await waitForMail(server, SAFETY_EMAIL)).text).toContain('What happened: Dry cough')
  await expect(page.getByText('Passed on', { exact: true })).toBeVisible()
})

test('compliance: discarding a call keeps its adverse event', async ({ page, server, team, device }) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await device.setConnectionType('none')
  await openDoctor(page)
  await startCall(page)
  await getButton(page, 'Report a side effect').click()
  await sendAdverseEvent(page, 'Dry cough')

  await getButton(page, 'More actions').click()
  await page.getByRole('button', { name: /^Discard call/ }).click()
  await page
    .getByRole('dialog', { name: 'Discard this call?' })
    .getByRole('button', { name: /^Discard/ })
    .click()
  await expect(page.getByText('Call discarded')).toBeVisible()
  await device.setConnectionType('wifi')

  expect((await waitForMail(server, SAFETY_EMAIL)).text).toContain("Reporter's name: Dr. Mira Test")
})

test('compliance: the admin is alerted to a report that was not passed on', async ({
  page,
  server,
  team,
}) => {
  await createUnforwardedEvent(server, team.rep, 'Dry cough')
  await signIn(page, team.admin)

  await page.getByRole('button', { name: /^1 side effect report not passed on/ }).click()

  await expect(page.getByRole('button', { name: /Dry cough.*Asha Verma.*3 attempts/ })).toBeVisible()
})

test("compliance: a class change appears in the doctor's history", async ({ page, server, team }) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.manager)
  await openDoctor(page)
  await getButton(page, 'Edit').click()
  await page.getByRole('radio', { name: 'Class B' }).click()
  await getButton(page, 'Save doctor').click()

  await page.getByRole('button', { name: /^Change history/ }).click()

  await expect(page.getByRole('button', { name: /Class from A to B Manoj Pillai/ })).toBeVisible()
})

test("compliance: a re-tag appears in the doctor's history with its distance", async ({
  page,
  server,
  team,
}) => {
  const doctor = await server.createDoctor(team.rep, { lat: 12, lng: 77 })
  await pushDoctorEdit(server, team.rep, doctor.id, { lat: 12.01 })
  await signIn(page, team.manager)
  await openDoctor(page)

  await page.getByRole('button', { name: /^Change history/ }).click()

  await expect(page.getByRole('button', { name: /re-tagged Moved 1.1 km Asha Verma/ })).toBeVisible()
})

test('compliance: the admin exports the audit trail', async ({ page, server, team, device }) => {
  const api = await server.createApiClient(team.admin)
  await api.put(`/territories/${team.territory.id}`, { name: 'North', parentId: null })
  await signIn(page, team.admin)
  await openMenuRow(page, 'Audit trail')

  await page.getByRole('button', { name: /^Export/ }).click()

  await expect
    .poll(async () => (await device.getSharedFiles())[0]?.content)
    .toContain('Leela Thomas,Details changed,Territory,North,Name,Central,North')
})
