import { getCoordinatesAt, ORIGIN } from '@test/positions'
import { expect, openTab, signIn, test } from './support'
import { TABLET_VIEWPORT } from './support/browser'
import { getButton, getDoctorRow, openDoctor, selectFilterOption } from './support/doctors'
import { getDoctorMarkers, getMap, openExplore } from './support/map'

test('acceptance 02: a tagged doctor is saved and appears in Near me at 1 km', async ({
  page,
  server,
  team,
}) => {
  await server.createDoctor(team.rep)
  await signIn(page, team.rep)
  await openDoctor(page)

  await getButton(page, 'Tag location').click()

  await expect(page.getByText('Location tagged, accurate to')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect.poll(() => server.queryRows('select lat, lng from doctors')).toEqual([ORIGIN])
  await getButton(page, 'Back').click()
  await openTab(page, 'Map')
  await page.getByRole('radio', { name: '1 km' }).click()
  await expect(page.getByText('1 doctor within 1 km')).toBeVisible()
  await expect(getDoctorRow(page)).toBeVisible()
})

test('map: Near me follows the position in airplane mode', async ({ page, server, team, device }) => {
  await server.createDoctor(team.rep, getCoordinatesAt(3000))
  await signIn(page, team.rep)
  await device.setConnectionType('none')
  await openTab(page, 'Map')
  await expect(page.getByText('No doctors within 2 km')).toBeVisible()

  await device.setPosition(getCoordinatesAt(2760))

  await expect(getDoctorRow(page)).toContainText('240 m')
})

test('map: on a tablet, the map beside Near me follows the radius', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, getCoordinatesAt(9000))
  await page.setViewportSize(TABLET_VIEWPORT)
  await signIn(page, team.rep)
  await openTab(page, 'Map')
  const marker = getMap(page).getByRole('button', { name: 'Dr. Mira Test' })
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible()
  await expect(marker).toBeHidden()

  await page.getByRole('radio', { name: '10 km' }).click()

  await expect(marker).toBeVisible()
})

test('map: a marker opens Doctor detail', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, { ...ORIGIN, class: 'B' })
  await signIn(page, team.rep)
  await openExplore(page)

  await getButton(page, 'Dr. Mira Test · Class B').click()

  await expect(getButton(page, 'Re-tag location')).toBeVisible()
})

test('map: a tap on a cluster separates its doctors', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, { name: 'Dr. First', ...ORIGIN })
  await server.createDoctor(team.rep, { name: 'Dr. Second', ...getCoordinatesAt(200) })
  await server.createDoctor(team.rep, getCoordinatesAt(20_000))
  await signIn(page, team.rep)
  await openExplore(page)

  await getButton(page, 'Group of 2 doctors').click()

  await expect(getMap(page).getByRole('button', { name: /Dr. (First|Second)/ })).toHaveCount(2)
})

test('map: each doctor at one clinic is reachable', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, { name: 'Dr. First', ...ORIGIN })
  await server.createDoctor(team.rep, { name: 'Dr. Second', ...ORIGIN })
  await signIn(page, team.rep)
  await openExplore(page)

  await getButton(page, 'Group of 2 doctors').click()
  await getDoctorRow(page, 'Dr. Second').click()

  await expect(page.getByRole('heading', { name: 'Dr. Second' })).toBeVisible()
})

test.describe('with two different doctors in Explore', () => {
  test.beforeEach(async ({ page, server, team }) => {
    const territory = await server.createTerritory({ name: 'North' })
    const colleague = await server.createUser({ managerId: team.manager.id, territoryId: territory.id })
    const calledDoctor = await server.createDoctor(team.rep, { class: 'A', ...ORIGIN })
    await server.createCall(team.rep, calledDoctor)
    await server.createDoctor(colleague, { class: 'C', specialty: 'Diabetology', ...getCoordinatesAt(900) })
    await signIn(page, team.manager)
    await openExplore(page)
    await expect(getDoctorMarkers(page)).toHaveCount(2)
  })

  for (const [filterName, optionName] of [
    ['Class', 'Class C'],
    ['Specialty', 'Diabetology'],
    ['Territory', 'North'],
  ]) {
    test(`map: the ${filterName} filter hides the other marker`, async ({ page }) => {
      await selectFilterOption(page, filterName, optionName)

      await expect(getDoctorMarkers(page)).toHaveText(['C'])
    })
  }

  test('map: the Due filter hides a doctor who was called today', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Due' }).click()

    await expect(getDoctorMarkers(page)).toHaveText(['C'])
  })
})

test('map: My location moves the map to the position', async ({ page, server, team }) => {
  await server.createDoctor(team.rep, getCoordinatesAt(20_000))
  await signIn(page, team.rep)
  await openExplore(page)
  const positionMarker = page.getByRole('img', { name: 'You are here' })
  await expect(getDoctorRow(page)).toBeVisible()
  await expect(positionMarker).toBeHidden()

  await getButton(page, 'My location').click()

  await expect(positionMarker).toBeVisible()
})

test('map: without permission, My location offers the settings', async ({ page, team, device }) => {
  await device.setPermission('location', 'denied')
  await signIn(page, team.rep)
  await openExplore(page)

  await getButton(page, 'My location').click()
  await getButton(page, 'Open settings').click()

  await expect.poll(() => device.getOpenedSettings()).toEqual(['app'])
})

test('map: without a Maps key, Explore explains and leads to Near me', async ({
  page,
  server,
  team,
  device,
}) => {
  await server.createDoctor(team.rep, ORIGIN)
  await device.updateState({ hasMapsKey: false })
  await signIn(page, team.rep)

  await openExplore(page)

  await expect(page.getByText('The map is not available')).toBeVisible()
  await getButton(page, 'Open Near me').click()
  await expect(getDoctorRow(page)).toBeVisible()
})
