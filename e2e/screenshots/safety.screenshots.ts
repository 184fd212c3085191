import {
  captureScreen,
  captureState,
  openTab,
  publishCollateral,
  signIn,
  test,
  waitForSyncStatus,
} from '../support'
import { createUnforwardedEvent, sendAdverseEvent } from '../support/adverseEvents'
import { startCall } from '../support/calls'
import { getButton, getDoctorRow } from '../support/doctors'
import { waitForMail } from '../support/mail'
import { openMenuRow } from '../support/planner'

const NARROW_VIEWPORT = { width: 320, height: 640 }

test('adverse events', async ({ page, demo, device }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')
  await startCall(page)
  await getButton(page, 'Report a side effect').click()
  await captureScreen(page, 'safety/form')
  await page.getByText('So that the safety team').scrollIntoViewIfNeeded()
  await captureState(page, 'safety/form-reporter')
  await sendAdverseEvent(page, 'Dizzy on standing since the dose was raised last week.')
  await page.getByText('Waiting', { exact: true }).scrollIntoViewIfNeeded()
  await captureState(page, 'safety/call')
  await getButton(page, 'End call').click()
  await getButton(page, 'Submit report').waitFor()
  await page.getByRole('button', { name: /Dizzy/ }).scrollIntoViewIfNeeded()
  await captureState(page, 'safety/call-report')
  await getButton(page, 'Back').click()
  await page.getByRole('timer').waitFor()
  await getButton(page, 'Back').click()
  await openMenuRow(page, 'Side effects')
  await captureScreen(page, 'safety/list')
  await page.getByRole('button', { name: /^Glycora/ }).click()
  await captureScreen(page, 'safety/detail')
  await getButton(page, 'Back').click()
  await page.setViewportSize(NARROW_VIEWPORT)
  await page.getByRole('button', { name: /Dizzy/ }).click()
  await captureState(page, 'safety/detail-waiting-narrow')
})

test('no adverse events', async ({ page, team }) => {
  await signIn(page, team.rep)
  await openMenuRow(page, 'Side effects')
  await captureState(page, 'safety/list-empty')
  await getButton(page, 'Report a side effect').click()
  await getButton(page, 'Send report').click()
  await captureState(page, 'safety/form-empty-confirmation')
})

test('unforwarded adverse events', async ({ page, server, team, device }) => {
  await createUnforwardedEvent(server, team.rep, 'Swollen ankles after three weeks.')
  await signIn(page, team.admin)
  const alert = page.getByRole('button', { name: /not passed on/ })
  await alert.waitFor()
  await captureState(page, 'safety/admin-alert')
  await alert.click()
  await captureScreen(page, 'safety/admin-list')
  await device.setConnectionType('none')
  await page.getByRole('button', { name: /Swollen/ }).click()
  await captureState(page, 'safety/admin-sheet')
})

test('audit trail', async ({ page, demo, device }) => {
  await signIn(page, demo.admin)
  await openMenuRow(page, 'Audit trail')
  await page.getByText(/newest first/).waitFor()
  await captureScreen(page, 'audit/log')
  await page.getByRole('searchbox').fill('Tensora core')
  await page
    .getByRole('button', { name: /Content · Published/ })
    .first()
    .click()
  await captureState(page, 'audit/log-sheet')
  await getButton(page, 'Close').click()
  await page.getByRole('searchbox').fill('No such name')
  await page.getByText('Nothing matches').waitFor()
  await captureState(page, 'audit/log-no-results')
  await device.setConnectionType('none')
  await page.getByRole('searchbox').fill('Priya')
  await captureState(page, 'audit/log-offline')
})

test('slide changes in the audit trail', async ({ page, server, team }) => {
  const form = await publishCollateral(server, team.admin, {
    title: 'Dosing survey',
    type: 'form',
    formFields: [
      { kind: 'singleChoice', question: 'Which dose do you start with?', options: ['5 mg', '10 mg'] },
    ],
  })
  const area = { x: 0.1, y: 0.6, w: 0.3, h: 0.2 }
  await publishCollateral(server, team.admin, {
    slides: [
      { title: 'Control that lasts', topics: ['Hypertension'] },
      {
        hotspots: [
          { ...area, targetIndex: 3 },
          { ...area, x: 0.5, formId: form.id },
        ],
      },
    ],
  })
  await signIn(page, team.admin)
  await openMenuRow(page, 'Audit trail')
  await page.getByText(/newest first/).waitFor()
  await captureState(page, 'audit/slides')
  await page.getByRole('button', { name: /Slide 2 hotspots/ }).click()
  await captureScreen(page, 'audit/slides-sheet')
  await getButton(page, 'Close').click()
  await page.getByRole('button', { name: /^Dosing survey.*Added/ }).click()
  await captureState(page, 'audit/form-sheet')
})

test('the mail to the safety team', async ({ page, server, team }) => {
  await signIn(page, team.rep)
  await openMenuRow(page, 'Side effects')
  await getButton(page, 'Report a side effect').click()
  await sendAdverseEvent(page, 'Dizzy on standing since the dose was raised last week.')
  const { html } = await waitForMail(server, 'safety@callora.example')
  await page.goto('about:blank')
  await page.setContent(html)
  await captureState(page, 'safety/mail')
})

test('change history of a doctor', async ({ page, demo }) => {
  await signIn(page, demo.manager)
  await openTab(page, 'Doctors')
  await page.getByRole('searchbox').fill('Anita Rao')
  await getDoctorRow(page, 'Dr. Anita Rao').first().click()
  await page.getByRole('button', { name: /^Change history/ }).waitFor()
  await captureState(page, 'audit/doctor-detail')
  await page.getByRole('button', { name: /^Change history/ }).click()
  await page.getByText(/newest first/).waitFor()
  await captureScreen(page, 'audit/doctor')
  await page.getByRole('button', { name: /^Location re-tagged/ }).click()
  await captureState(page, 'audit/doctor-retag')
})
