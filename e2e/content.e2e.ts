import type { Page } from '@playwright/test'
import {
  createImageDeck,
  createPackage,
  expect,
  openTab,
  publishCollateral,
  publishNextVersion,
  readDemoFile,
  signIn,
  test,
} from './support'
import {
  confirmPublication,
  DEFAULT_TITLE,
  deferUploads,
  getRow,
  openItem,
  openLibrary,
  pickDocument,
  uploadFile,
} from './support/contentAdmin'
import { getButton } from './support/doctors'

async function confirmMenuAction(page: Page, actionName: string, confirmLabel: string) {
  await getButton(page, 'More actions').click()
  await getRow(page, actionName).click()
  await getButton(page, confirmLabel).click()
}

async function saveTitle(page: Page, title: string) {
  await getButton(page, 'Edit details').click()
  await page.getByRole('textbox', { name: 'Title' }).fill(title)
  await getButton(page, 'Save details').click()
}

test("content: an upload reaches a representative's library when it is published", async ({
  page,
  team,
  openDevice,
}) => {
  const repPage = await openLibrary(await openDevice(), team.rep)
  await signIn(page, team.admin)
  await uploadFile(page, readDemoFile('glycora-dosing-guide.pdf'))
  await getRow(page, 'Document · 4 pages').click()
  await expect(repPage.getByText('No content yet')).toBeVisible()

  await confirmPublication(page, 'Publish', 1)

  await expect(getRow(repPage, 'Glycora dosing guide')).toContainText('Document · v1')
})

test('content: a refused file displays the reason and cannot be published', async ({ page, team }) => {
  await signIn(page, team.admin)

  await uploadFile(page, createPackage({ 'a.html': '<p>A</p>' }, { slides: [{ file: 'study.html' }] }))

  await getRow(page, 'File not accepted').click()
  await expect(page.getByText('lists a file that is not in the zip')).toContainText('study.html')
  await expect(getButton(page, 'Publish')).toBeDisabled()
})

test('content: a canceled upload creates no item', async ({ page, team, server }) => {
  await deferUploads(page)
  await signIn(page, team.admin)
  await uploadFile(page, createImageDeck())

  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/collateral')),
    getButton(page, 'Cancel upload of Deck').click(),
  ])

  await expect(page.getByText('No content yet')).toBeVisible()
  expect(await server.queryRows('SELECT id FROM collateral')).toEqual([])
})

test('content: an interrupted upload can be retried', async ({ page, team, device }) => {
  const resumeUploads = await deferUploads(page)
  await signIn(page, team.admin)
  await uploadFile(page, createImageDeck())
  await device.setConnectionType('none')
  await expect(page.getByText('Upload failed')).toBeVisible()
  await device.setConnectionType('wifi')
  resumeUploads()

  await getButton(page, 'Try again').click()

  await expect(getRow(page, 'Deck')).toContainText('Draft ready')
})

test('content: an upload continues on another tab', async ({ page, team }) => {
  const resumeUploads = await deferUploads(page)
  await signIn(page, team.admin)
  await uploadFile(page, createImageDeck())

  await openTab(page, 'More')
  resumeUploads()

  await expect(page.getByText('“Deck” was uploaded')).toBeVisible()
})

test('content: the preview presents the replaced file before it is published', async ({
  page,
  team,
  server,
}) => {
  await publishCollateral(server, team.admin)
  await openItem(page, team.admin)
  await getButton(page, 'Preview').click()
  await expect(page.getByRole('img', { name: 'Slide 1' })).toBeVisible()
  await getButton(page, 'Exit presentation').click()
  await getRow(page, 'Replace file').click()
  await pickDocument(page, createPackage({ 'a.html': '<h1>Revised claim</h1>' }))
  await expect(page.getByText('Representatives see version 1 until you publish.')).toBeVisible()

  await getButton(page, 'Preview').click()

  await expect(page.frameLocator('iframe').getByText('Revised claim')).toBeVisible()
})

test('content: discarding a draft restores the published details', async ({ page, team, server }) => {
  await publishCollateral(server, team.admin)
  await openItem(page, team.admin)
  await saveTitle(page, 'Revised story')
  await expect(page.getByRole('heading', { name: 'Revised story' })).toBeVisible()

  await confirmMenuAction(page, 'Discard draft', 'Discard')

  await expect(page.getByRole('heading', { name: DEFAULT_TITLE })).toBeVisible()
})

test('content: discarding an unpublished item deletes it', async ({ page, team }) => {
  await signIn(page, team.admin)
  await uploadFile(page, createImageDeck())
  await getRow(page, 'Draft ready').click()

  await confirmMenuAction(page, 'Discard draft', 'Discard')

  await expect(page.getByRole('heading', { name: 'No content yet' })).toBeVisible()
})

test('content: a republished version replaces the current one', async ({
  page,
  team,
  server,
  openDevice,
}) => {
  await publishNextVersion(server, team.admin, await publishCollateral(server, team.admin), {
    title: 'Revised story',
  })
  const repPage = await openLibrary(await openDevice(), team.rep)
  await openItem(page, team.admin, 'Revised story')
  await getRow(page, 'Version history').click()

  await confirmPublication(page, 'Republish version 1', 3)

  await expect(getRow(repPage, DEFAULT_TITLE)).toContainText('v3')
})

test("content: an archived item leaves a representative's library", async ({
  page,
  team,
  server,
  openDevice,
}) => {
  await publishCollateral(server, team.admin)
  const repPage = await openLibrary(await openDevice(), team.rep)
  await expect(getRow(repPage, DEFAULT_TITLE)).toBeVisible()
  await openItem(page, team.admin)

  await confirmMenuAction(page, 'Withdraw it', 'Archive')

  await expect(repPage.getByText('No content yet')).toBeVisible()
})

test('content: an archived item can be restored', async ({ page, team, server }) => {
  const { id } = await publishCollateral(server, team.admin)
  await (await server.createApiClient(team.admin)).post(`/collateral/${id}/archive`)
  await openItem(page, team.admin)

  await confirmPublication(page, 'Restore', 2)

  await getButton(page, 'Back').click()
  await expect(getRow(page, DEFAULT_TITLE)).toContainText('Published v2')
})
