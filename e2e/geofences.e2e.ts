import { getCoordinatesAt, ORIGIN } from '@test/positions'
import { Device, expect, openTab, signIn, test } from './support'
import { getButton, getTextField } from './support/doctors'
import {
  getMap,
  openGeofences,
  openReminderSettings,
  selectCenterDoctor,
  setRadiusFraction,
} from './support/map'

const OFF_NOTICE = 'Location reminders are off'

test('geofence: a manager’s new circle reminds the representative', async ({
  page,
  server,
  team,
  openDevice,
}) => {
  await server.createPlan(
    team.rep,
    await server.createDoctor(team.rep, { ...ORIGIN, clinic: 'Heart Clinic' }),
  )
  const repPage = await openDevice()
  await signIn(repPage, team.rep)
  await signIn(page, team.manager)
  await openGeofences(page)

  await getButton(page, 'Add geofence').click()
  await selectCenterDoctor(page, 'Dr. Mira Test')
  await getButton(page, 'Save geofence').click()

  await expect
    .poll(() => new Device(repPage).getNotifications())
    .toMatchObject([{ title: '1 planned call near Heart Clinic' }])
})

test('geofence: a manager draws a circle around a point for a territory', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, ORIGIN)
  await signIn(page, team.manager)
  await openGeofences(page)
  await getButton(page, 'Add geofence').click()

  await openTab(page, 'Around a point')
  await getButton(page, 'Territory').click()
  await page.getByRole('radio', { name: team.rep.name }).click()
  await getMap(page).click({ position: { x: 120, y: 60 } })
  await getTextField(page, 'Label').fill('Market')
  await setRadiusFraction(page, 1)
  await getButton(page, 'Save geofence').click()

  await expect(page.getByRole('button', { name: 'Market' })).toContainText('5 km')
  await expect
    .poll(() =>
      server.queryRows('select label, radius_m as radius, territory_id as territory from geofences'),
    )
    .toEqual([{ label: 'Market', radius: 5000, territory: team.territory.id }])
})

test.describe('an existing geofence', () => {
  test.beforeEach(async ({ page, server, team }) => {
    await server.createGeofence(team.manager, { label: 'Market' })
    await signIn(page, team.manager)
    await openGeofences(page)
    await page.getByRole('button', { name: 'Market' }).click()
    await expect(page.getByRole('slider')).toBeVisible()
  })

  test('geofence: a changed radius reaches the server', async ({ page, server }) => {
    await setRadiusFraction(page, 0)
    await getButton(page, 'Save geofence').click()

    await expect
      .poll(() => server.queryRows('select radius_m as radius from geofences'))
      .toEqual([{ radius: 100 }])
  })

  test('geofence: a deletion reaches the server', async ({ page, server }) => {
    await getButton(page, 'Delete geofence').click()
    await getButton(page, 'Delete').click()

    await expect(page.getByText('No geofences yet')).toBeVisible()
    await expect.poll(() => server.queryRows('select id from geofences where deleted_at is null')).toEqual([])
  })

  test('geofence: leaving after moving the center asks first', async ({ page }) => {
    await getMap(page).click({ position: { x: 120, y: 60 } })

    await getButton(page, 'Back').click()

    await expect(page.getByText('Discard your changes?')).toBeVisible()
  })
})

test.describe('a plan inside a geofence', () => {
  test.beforeEach(async ({ server, team, device }) => {
    await server.createGeofence(team.manager, { territoryId: team.territory.id })
    await server.createPlan(team.rep, await server.createDoctor(team.rep, ORIGIN))
    await device.setPosition(getCoordinatesAt(2000))
  })

  test('geofence: an entry in the background reminds, and a tap opens the doctor', async ({
    page,
    team,
    device,
  }) => {
    await signIn(page, team.rep)
    await device.moveToBackground()

    await device.setPosition(getCoordinatesAt(400))
    await device.tapNotification('Dr. Mira Test')

    await expect(getButton(page, 'Re-tag location')).toBeVisible()
  })

  test('geofence: a restart does not repeat the reminder', async ({ page, team, device }) => {
    await signIn(page, team.rep)
    await device.setPosition(ORIGIN)
    await device.tapNotification('Dr. Mira Test')

    await device.launchApp()
    await openReminderSettings(page)

    await expect(page.getByText('Reminded', { exact: true })).toBeVisible()
    expect(await device.getNotifications()).toEqual([])
  })

  test('geofence: reminders that are switched off stay off after a restart', async ({
    page,
    team,
    device,
  }) => {
    await signIn(page, team.rep)
    await openReminderSettings(page)
    await page.getByRole('switch').click()
    await expect(page.getByRole('switch')).not.toBeChecked()

    await device.setPosition(ORIGIN)
    await device.launchApp()
    await openReminderSettings(page)

    await expect(page.getByRole('switch')).not.toBeChecked()
    expect(await device.getNotifications()).toEqual([])
  })

  for (const permission of ['backgroundLocation', 'notifications'] as const) {
    test(`geofence: with ${permission} denied, Home says that reminders are off`, async ({
      page,
      team,
      device,
    }) => {
      await device.setPermission(permission, 'denied')
      await signIn(page, team.rep)

      await page.getByRole('button', { name: OFF_NOTICE }).click()
      await getButton(page, 'Open settings').click()

      await expect.poll(() => device.getOpenedSettings()).toEqual(['app'])
    })
  }

  test('geofence: with location turned off, the notice leads to the location settings', async ({
    page,
    team,
    device,
  }) => {
    await device.setLocationEnabled(false)
    await signIn(page, team.rep)

    await page.getByRole('button', { name: OFF_NOTICE }).click()
    await getButton(page, 'Open settings').click()

    await expect.poll(() => device.getOpenedSettings()).toEqual(['location'])
  })

  test('geofence: granting the prompts starts the reminders', async ({ page, team, device }) => {
    await device.setPermission('backgroundLocation', 'requestable')
    await device.setPermission('notifications', 'requestable')
    await device.setPosition(ORIGIN)
    await signIn(page, team.rep)
    await page.getByRole('button', { name: OFF_NOTICE }).click()

    await getButton(page, 'Set up reminders').click()
    await device.answerPermissionPrompt('granted')
    await device.answerPermissionPrompt('granted')

    await expect.poll(() => device.getNotifications()).toHaveLength(1)
  })
})

test('geofence: without a plan inside a geofence, only the setting displays the notice', async ({
  page,
  team,
  device,
}) => {
  await device.setPermission('backgroundLocation', 'denied')
  await signIn(page, team.rep)

  await openReminderSettings(page)

  await expect(page.getByText('Reminders stop if you force-close Callora.')).toBeVisible()
  await expect(page.getByText(OFF_NOTICE)).toHaveCount(1)
})
