import { expect, signIn, test } from './support'
import { getButton, openDoctor } from './support/doctors'

const COORDINATES_QUERY = 'select lat, lng from doctors'
const POSITION_TIMEOUT_MS = 15_000

test.beforeEach(async ({ page, server, team }) => {
  await server.createDoctor(team.rep)
  await page.clock.install()
  await signIn(page, team.rep)
  await openDoctor(page)
})

test('acceptance 03: without permission, Tag explains and saves no coordinates', async ({
  page,
  device,
  server,
}) => {
  await device.setPermission('location', 'denied')

  await getButton(page, 'Tag location').click()

  await expect(page.getByText('Callora needs your location to tag this place.')).toBeVisible()
  await expect(page.getByText('Not tagged yet')).toBeVisible()
  await getButton(page, 'Open settings').click()
  await expect.poll(() => device.getOpenedSettings()).toEqual(['app'])
  expect(await server.queryRows(COORDINATES_QUERY)).toEqual([{ lat: null, lng: null }])
})

test('with location turned off, the settings button opens the location settings', async ({
  page,
  device,
}) => {
  await device.setLocationEnabled(false)

  await getButton(page, 'Tag location').click()
  await getButton(page, 'Open settings').click()

  await expect.poll(() => device.getOpenedSettings()).toEqual(['location'])
})

test('a position accurate to 3,000 m does not tag', async ({ page, device }) => {
  await device.setPosition({ lat: 12, lng: 77, accuracyM: 3000 })

  await getButton(page, 'Tag location').click()
  await expect(page.getByText('Accurate to 3,000 m so far.')).toBeVisible()
  await page.clock.fastForward(POSITION_TIMEOUT_MS)

  await expect(page.getByText('Your position is not accurate enough')).toBeVisible()
  await expect(getButton(page, 'Open settings')).toBeVisible()
  await expect(page.getByText('Not tagged yet')).toBeVisible()
})

test('a position that is ten minutes old does not tag', async ({ page, device }) => {
  await device.setPosition({ lat: 12, lng: 77, ageMs: 600_000 })

  await getButton(page, 'Tag location').click()
  await expect(page.getByText('Finding your position')).toBeVisible()
  await page.clock.fastForward(POSITION_TIMEOUT_MS)

  await expect(page.getByText('Your position was not found')).toBeVisible()
  await expect(page.getByText('Not tagged yet')).toBeVisible()
})

test('latitude and longitude 0 count as tagged', async ({ page, device, server }) => {
  await device.setPosition({ lat: 0, lng: 0 })

  await getButton(page, 'Tag location').click()

  await expect(getButton(page, 'Re-tag location')).toBeVisible()
  await expect.poll(() => server.queryRows(COORDINATES_QUERY)).toEqual([{ lat: 0, lng: 0 }])
})

test('each offline re-tag appears in the change history', async ({
  page,
  device,
  server,
  team,
  openDevice,
}) => {
  await device.setPosition({ lat: 12, lng: 77 })
  await getButton(page, 'Tag location').click()
  await expect.poll(() => server.queryRows(COORDINATES_QUERY)).toEqual([{ lat: 12, lng: 77 }])
  await device.setConnectionType('none')
  // Distinct accuracies identify the toast of each re-tag.
  for (const [index, lat] of [12.01, 12.03, 12.06].entries()) {
    const accuracyM = 20 + index
    await device.setPosition({ lat, lng: 77, accuracyM })
    await getButton(page, 'Re-tag location').click()
    await getButton(page, 'Replace location').click()
    await page.getByText(`accurate to ${accuracyM} m`).waitFor()
  }

  await device.setConnectionType('wifi')

  await expect.poll(() => server.queryRows(COORDINATES_QUERY)).toEqual([{ lat: 12.06, lng: 77 }])
  const managerPage = await openDevice()
  await signIn(managerPage, team.manager)
  await openDoctor(managerPage)
  await managerPage.getByRole('button', { name: /^Change history/ }).click()
  await expect(managerPage.getByRole('button', { name: 're-tagged' })).toHaveText([
    /Moved 3.3\skm/,
    /Moved 2.2\skm/,
    /Moved 1.1\skm/,
  ])
})
