import {
  captureScreen,
  captureState,
  expect,
  openTab,
  signIn,
  submitSignInForm,
  test,
  waitForSyncStatus,
} from '../support'
import { fillCallReport, startCall, submitCallReport } from '../support/calls'
import { getButton } from '../support/doctors'
import { editDoctorOffline, invalidatePushedName, openSyncScreen, pushDoctorEdit } from '../support/sync'

const LONG_NAME = 'Dr. Venkatanarasimha Rajagopalachari Subramaniam'

test('first sync', async ({ page, device, demo }) => {
  const laterPageUrl = '**/sync/pull?scope=master&since=*'
  let failRequests!: () => void
  const failure = new Promise<void>(resolve => (failRequests = resolve))
  await page.route(laterPageUrl, route => failure.then(() => route.abort()))
  await page.goto('/')
  await submitSignInForm(page, demo.manager)
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible()
  await captureScreen(page, 'sync/first-sync')

  failRequests()
  await expect(page.getByText('The download stopped')).toBeVisible()
  await captureState(page, 'sync/first-sync-failed')

  await device.setConnectionType('none')
  await captureState(page, 'sync/first-sync-offline')

  await getButton(page, 'Sign out').click()
  await captureState(page, 'sync/sign-out')
})

test('sync states', async ({ page, device, team }) => {
  await page.clock.install()
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await openSyncScreen(page)
  await captureState(page, 'sync/synced')

  await device.setConnectionType('none')
  await page.clock.fastForward('25:00:00')
  await captureState(page, 'sync/outdated')

  await page.route('**/sync/**', () => undefined)
  await device.setConnectionType('wifi')
  await captureState(page, 'sync/syncing')
  await getButton(page, 'Back').click()
  await captureState(page, 'sync/indicator-syncing')
})

test('offline refresh', async ({ page, device, team }) => {
  await signIn(page, team.rep)
  await waitForSyncStatus(page)
  await device.setConnectionType('none')
  await openSyncScreen(page)
  await getButton(page, 'Sync now').click()
  await expect(page.getByText('Callora will sync when')).toBeVisible()
  await captureState(page, 'sync/offline-refresh')
})

test('session recovery', async ({ page, team }) => {
  await page.goto('/')
  // The restore fails because no database holds this user.
  const credentials = JSON.stringify({ userId: team.rep.id })
  await page.evaluate(json => localStorage.setItem('secureStorage:credentials', json), credentials)
  await page.reload()
  await expect(page.getByText('Callora could not open your data')).toBeVisible()
  await captureScreen(page, 'sync/recovery')

  await getButton(page, 'Erase and start again').click()
  await captureState(page, 'sync/recovery-erase')
  await getButton(page, 'Erase').click()
  await expect(getButton(page, 'Sign in')).toBeVisible()
})

test('unsent work', async ({ page, device, server, team }) => {
  await server.createPlan(team.rep, await server.createDoctor(team.rep, { name: 'Dr. Anita Rao' }))
  const editedDoctor = await server.createDoctor(team.rep, { name: 'Dr. Isha Nair' })
  const renamedDoctor = await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await invalidatePushedName(page, LONG_NAME)
  await editDoctorOffline(page, device, editedDoctor.name, {
    Clinic: 'Lakeview Clinic',
    Phone: '080 4123 5500',
  })
  await editDoctorOffline(page, device, renamedDoctor.name, { Name: LONG_NAME })
  await pushDoctorEdit(server, team.manager, editedDoctor.id, {
    clinic: 'Lakeview Heart and Diabetes Centre',
    phone: '080 4123 7700',
  })
  await openSyncScreen(page)
  await expect(page.getByText('Changes saved')).toBeHidden()
  await captureState(page, 'sync/offline')

  await device.setConnectionType('wifi')
  await expect(page.getByText('Some work was not accepted')).toBeVisible()
  await captureState(page, 'sync/rejected')
  await page.getByRole('button', { name: /A newer edit/ }).click()
  await captureScreen(page, 'sync/replaced-sheet')
  await getButton(page, 'Close').click()
  await page.getByRole('button', { name: /Not accepted/ }).click()
  await captureState(page, 'sync/rejected-sheet')
  await getButton(page, 'Discard my change').click()
  await captureState(page, 'sync/discard-sheet')
  await getButton(page, 'Discard').click()

  await page.route('**/sync/**', route => route.abort())
  await getButton(page, 'Back').click()
  await startCall(page)
  await fillCallReport(page)
  await submitCallReport(page)
  await captureState(page, 'sync/indicator-failed')
  await openTab(page, 'More')
  await getButton(page, 'Sign out').click()
  await captureState(page, 'sync/sign-out-unsent')
  await getButton(page, 'Stay signed in').click()
  await openSyncScreen(page)
  await captureScreen(page, 'sync/failed')
  await page.setViewportSize({ width: 320, height: 844 })
  await captureState(page, 'sync/failed-narrow')
})
