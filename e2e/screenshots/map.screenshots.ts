import { getCoordinatesAt, ORIGIN } from '@test/positions'
import { captureScreen, captureState, openTab, signIn, test, waitForSyncStatus } from '../support'
import { getButton } from '../support/doctors'
import { openExplore, openGeofences, openReminderSettings, selectCenterDoctor } from '../support/map'

const NARROW_VIEWPORT = { width: 320, height: 568 }
const LONG_NAME = 'Dr. Venkatanarasimha Rajuvaripeta Subramaniam'

test('Near me and Explore', async ({ page, demo, device }) => {
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await openTab(page, 'Map')
  await captureScreen(page, 'map/near-me')
  await openTab(page, 'Explore')
  await captureState(page, 'map/explore-all')
  await getButton(page, 'My location').click()
  await captureScreen(page, 'map/explore')
  await device.setPosition(null)
  await device.launchApp()
  await openTab(page, 'Map')
  await captureState(page, 'map/near-me-locating')
  await device.setPosition({ ...ORIGIN, accuracyM: 2000 })
  await page.setViewportSize(NARROW_VIEWPORT)
  await captureState(page, 'map/near-me-coarse-narrow')
})

test('one clinic', async ({ page, server, team, device }) => {
  for (const name of ['Dr. Anita Rao', 'Dr. Gopal Iyer', LONG_NAME]) {
    await server.createDoctor(team.rep, { name, class: 'A', clinic: 'Lakeview', ...getCoordinatesAt(4000) })
  }
  await signIn(page, team.rep)
  await openTab(page, 'Map')
  await captureState(page, 'map/near-me-empty')
  await openTab(page, 'Explore')
  await getButton(page, 'Group of 3 doctors').click()
  await captureState(page, 'map/explore-group')
  await getButton(page, 'Close').click()
  await device.setConnectionType('none')
  await getButton(page, 'Class').click()
  await page.getByRole('checkbox', { name: 'Class C' }).click()
  await getButton(page, 'Done').click()
  await captureState(page, 'map/explore-offline-no-matches')
})

test('no tags and no permission', async ({ page, team, device }) => {
  await signIn(page, team.rep)
  await openTab(page, 'Map')
  await captureState(page, 'map/near-me-untagged')
  await device.setPermission('location', 'denied')
  await captureState(page, 'map/near-me-denied')
  await openTab(page, 'Explore')
  await captureState(page, 'map/explore-untagged')
  await getButton(page, 'My location').click()
  await captureState(page, 'map/explore-denied')
})

test('no Maps key', async ({ page, team, device }) => {
  await device.updateState({ hasMapsKey: false })
  await signIn(page, team.manager)
  await openExplore(page)
  await captureState(page, 'map/explore-no-key')
  await openGeofences(page)
  await captureState(page, 'geofences/list-empty')
  await getButton(page, 'Add geofence').click()
  await openTab(page, 'Around a point')
  await getButton(page, 'Save geofence').click()
  await captureState(page, 'geofences/form-no-key-errors')
})

test('geofences', async ({ page, demo }) => {
  await signIn(page, demo.manager)
  await openGeofences(page)
  await captureScreen(page, 'geofences/list')
  await getButton(page, 'Add geofence').click()
  await captureState(page, 'geofences/form-new')
  await selectCenterDoctor(page, 'Dr.')
  await captureScreen(page, 'geofences/form-doctor')
  await getButton(page, 'Save geofence').click()
  await page.getByRole('button', { name: 'clinics' }).first().click()
  await captureState(page, 'geofences/form-point')
  await page.getByRole('button', { name: /^Territory/ }).click()
  await captureState(page, 'geofences/form-territories')
  await page.getByRole('radio', { checked: false }).first().click()
  await captureState(page, 'geofences/form-other-territory')
  await getButton(page, 'Delete geofence').click()
  await captureState(page, 'geofences/delete')
  await getButton(page, 'Cancel').click()
  await page.setViewportSize(NARROW_VIEWPORT)
  await captureState(page, 'geofences/form-narrow')
})

test('reminders', async ({ page, demo, device }) => {
  await device.setPermission('backgroundLocation', 'requestable')
  await signIn(page, demo.rep)
  await waitForSyncStatus(page)
  await captureState(page, 'reminders/home-notice')
  await openReminderSettings(page)
  await captureState(page, 'reminders/blocked')
  await getButton(page, 'Set up reminders').click()
  await device.answerPermissionPrompt('granted')
  await captureScreen(page, 'reminders/on')
  await page.getByRole('switch').click()
  await captureState(page, 'reminders/off')
  await page.setViewportSize(NARROW_VIEWPORT)
  await device.setPermission('notifications', 'denied')
  await page.getByRole('switch').click()
  await page.getByText('Not allowed').scrollIntoViewIfNeeded()
  await captureState(page, 'reminders/denied-narrow')
})
