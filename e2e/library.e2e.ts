import type { Page } from '@playwright/test'
import moment from 'moment'
import {
  test as baseTest,
  createImageDeck,
  expect,
  openTab,
  publishCollateral,
  publishNextVersion,
  signIn,
} from './support'
import { getButton, selectFilterOption } from './support/doctors'
import { getItem, getSlide, presentFromLibrary, presentItem, runItemAction } from './support/presenter'

const FILE_URL_PATTERN = '**/collateral/*/file*'

const test = baseTest.extend<{ downloadedItem: { id: string } }>({
  /** Version 1, of three slides, is on the device, which shows the library on a cellular connection. */
  downloadedItem: async ({ page, server, team, device }, provide) => {
    await device.setConnectionType('cellular')
    const item = await presentFromLibrary({ page, server, team })
    await getButton(page, 'Exit presentation').click()
    await provide(item)
  },
})

/** Presents the item once. Returns a function that reports whether its first slide's file is on the device. */
async function probeSlideFile(page: Page) {
  await presentItem(page)
  const fileUri = await getSlide(page, 1).locator('img[src$="Slide1.png"]').getAttribute('src')
  await getButton(page, 'Exit presentation').click()
  const isFileStored = () => page.evaluate(async uri => (await fetch(uri!)).ok, fileUri)
  expect(await isFileStored()).toBe(true)
  return isFileStored
}

test('acceptance 08: a published version 2 arrives by push and shows as outdated', async ({
  page,
  server,
  team,
  downloadedItem,
}) => {
  await expect(getItem(page)).toContainText(/v1.*Downloaded/)

  await publishNextVersion(server, team.admin, downloadedItem)

  await expect(getItem(page)).toContainText(/v2.*Outdated/)
})

test('an outdated item downloads by itself on Wi-Fi', async ({
  page,
  server,
  team,
  device,
  downloadedItem,
}) => {
  await publishNextVersion(server, team.admin, downloadedItem)
  await expect(getItem(page)).toContainText('Outdated')

  await device.setConnectionType('wifi')

  await expect(getItem(page)).toContainText(/v2.*Downloaded/)
})

test("the content of today's planned call plays offline without a manual download", async ({
  page,
  server,
  team,
  device,
}) => {
  await publishCollateral(server, team.admin, { products: ['Tensora'] })
  await server.createPlan(team.rep, await server.createDoctor(team.rep, { interests: ['Tensora'] }))
  await signIn(page, team.rep)
  await openTab(page, 'Library')
  await expect(getItem(page)).toContainText(/Downloaded/)

  await device.setConnectionType('none')
  await presentItem(page)

  await expect(getSlide(page, 1).locator('img[src$="Slide1.png"]')).toHaveJSProperty('naturalWidth', 640)
})

test('version 1 still plays after version 2 is cut off at 50%', async ({
  page,
  context,
  server,
  team,
  downloadedItem,
}) => {
  await publishNextVersion(server, team.admin, downloadedItem, { file: createImageDeck(5) })
  await context.route(FILE_URL_PATTERN, async route => {
    const body = await (await route.fetch()).body()
    await route.fulfill({ body: body.subarray(0, body.length / 2) })
  })

  await runItemAction(page, 'Update to v2')
  await expect(page.getByText('The download was incomplete')).toBeVisible()
  await getButton(page, 'Present').click()

  await expect(page.getByText('1 / 3')).toBeVisible()
  await expect(getSlide(page, 1).locator('img[src$="Slide1.png"]')).toHaveJSProperty('naturalWidth', 640)
})

test('the label matches the bytes when version 3 is published between the list and the download', async ({
  page,
  context,
  server,
  team,
  downloadedItem,
}) => {
  await publishNextVersion(server, team.admin, downloadedItem)
  await context.route(
    FILE_URL_PATTERN,
    async route => {
      await publishNextVersion(server, team.admin, downloadedItem, { file: createImageDeck(4) })
      await route.continue()
    },
    { times: 1 },
  )

  await runItemAction(page, 'Update to v2')

  await expect(page.getByRole('dialog')).toContainText(/v3.*Downloaded/)
  await getButton(page, 'Present').click()
  await page.getByRole('tab', { name: 'Slide 4' }).click()
  await expect(getSlide(page, 4).locator('img[src$="Slide4.png"]')).toHaveJSProperty('naturalWidth', 640)
})

test.describe('on a cellular connection', () => {
  test.beforeEach(async ({ page, server, team, device }) => {
    await page.clock.install()
    await device.setConnectionType('cellular')
    await publishCollateral(server, team.admin)
    await signIn(page, team.rep)
    await openTab(page, 'Library')
  })

  test('a download without data for 30 seconds is not available offline', async ({ page, context }) => {
    await context.route(FILE_URL_PATTERN, () => undefined)
    await Promise.all([page.waitForRequest(FILE_URL_PATTERN), getItem(page).click()])

    await page.clock.fastForward('00:30')

    await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible()
  })

  test('a failed download is retried on Wi-Fi', async ({ page, context, device }) => {
    await context.route(FILE_URL_PATTERN, route => route.abort(), { times: 1 })
    await getItem(page).click()
    await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible()
    await getButton(page, 'Exit presentation').click()

    await device.setConnectionType('wifi')

    await expect(getItem(page)).toContainText(/v1.*Downloaded/)
  })
})

test('a 401 body is never stored as content', async ({ page, context, server, team }) => {
  await publishCollateral(server, team.admin)
  await signIn(page, team.rep)
  await openTab(page, 'Library')
  await context.route(FILE_URL_PATTERN, route => route.continue({ headers: {} }))

  await getItem(page).click()

  await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible()
  await getButton(page, 'Exit presentation').click()
  await expect(page.getByText('Nothing is downloaded to this device')).toBeVisible()
})

test('an archived item is unreachable by link, local copy and file URL', async ({
  page,
  server,
  team,
  device,
  downloadedItem,
}) => {
  const adminApi = await server.createApiClient(team.admin)
  const repApi = await server.createApiClient(team.rep)
  const isFileStored = await probeSlideFile(page)

  await adminApi.post(`/collateral/${downloadedItem.id}/archive`)

  await expect(page.getByText('No content yet')).toBeVisible()
  await expect.poll(isFileStored).toBe(false)
  await device.openLink(`callora://collateral/${downloadedItem.id}`)
  await expect(page.getByText('Content not found')).toBeVisible()
  await expect(repApi.get(`/collateral/${downloadedItem.id}/file`)).rejects.toMatchObject({ status: 404 })
})

test('an item that expires offline is unreachable by link and local copy', async ({
  page,
  server,
  team,
  device,
}) => {
  await page.clock.install()
  const item = await presentFromLibrary(
    { page, server, team },
    { expiryDate: moment().add(1, 'day').format('YYYY-MM-DD') },
  )
  await getButton(page, 'Exit presentation').click()
  const isFileStored = await probeSlideFile(page)
  await device.setConnectionType('none')

  await page.clock.fastForward('48:00:00')

  await expect(page.getByText('No content yet')).toBeVisible()
  await expect.poll(isFileStored).toBe(false)
  await device.openLink(`callora://collateral/${item.id}`)
  await expect(page.getByText('Content not found')).toBeVisible()
})

test('an expired item is unreachable by file URL', async ({ server, team }) => {
  const { id } = await publishCollateral(server, team.admin)
  const repApi = await server.createApiClient(team.rep)

  await server.queryRows('update collateral set expiry_date = current_date - 2')

  await expect(repApi.get(`/collateral/${id}/file`)).rejects.toMatchObject({ status: 404 })
})

for (const [filterName, optionName] of [
  ['Type', 'Brochure'],
  ['Product', 'Glycora'],
]) {
  test(`the ${filterName} filter hides the other item`, async ({ page, server, team }) => {
    await publishCollateral(server, team.admin, { products: ['Tensora'] })
    await publishCollateral(server, team.admin, {
      title: 'Dosing guide',
      type: 'brochure',
      products: ['Glycora'],
    })
    await signIn(page, team.rep)
    await openTab(page, 'Library')
    await expect(getItem(page)).toBeVisible()

    await selectFilterOption(page, filterName, optionName)

    await expect(getItem(page, 'Dosing guide')).toBeVisible()
    await expect(getItem(page)).toBeHidden()
  })
}
