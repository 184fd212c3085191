import type { Page } from '@playwright/test'
import moment from 'moment'
import type { TestUser } from '@test/server'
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
  deferUploads,
  dragOnSlide,
  getRow,
  openSlideEditor,
  pickDocument,
  uploadFile,
} from './support/contentAdmin'
import { getButton } from './support/doctors'

const TITLE = 'Tensora core story'

async function openLibrary(page: Page, rep: TestUser) {
  await signIn(page, rep)
  await openTab(page, 'Library')
  return page
}

async function openItem(page: Page, admin: TestUser, title = TITLE) {
  await signIn(page, admin)
  await getRow(page, title).click()
}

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

test('content: the edited details are published', async ({ page, team, server, device }) => {
  const expiryDate = moment().add(10, 'days').format('YYYY-MM-DD')
  await publishCollateral(server, team.admin)
  await openItem(page, team.admin)
  await getButton(page, 'Edit details').click()
  await getRow(page, 'Type').click()
  await page.getByRole('radio', { name: 'Brochure' }).click()
  for (const [label, name] of Object.entries({
    Products: 'Tensora',
    Specialties: 'Cardiology',
    Tags: 'Hypertension',
  })) {
    await getRow(page, label).click()
    await page.getByRole('checkbox', { name }).click()
    await page.getByRole('dialog', { name: label }).getByRole('button', { name: 'Done' }).click()
  }
  await page.getByRole('textbox', { name: 'Priority' }).fill('7')
  await page.getByRole('textbox', { name: 'Approval code' }).fill('TEN-7')
  await getRow(page, 'Expiry date').click()
  await device.pickDate(expiryDate)
  await getButton(page, 'Save details').click()

  await confirmPublication(page, 'Publish', 2)

  const { data } = await (await server.createApiClient(team.admin)).get('/collateral')
  expect(data.items).toMatchObject([
    {
      type: 'brochure',
      products: ['Tensora'],
      specialties: ['Cardiology'],
      tags: ['Hypertension'],
      priority: 7,
      approvalCode: 'TEN-7',
      publishedExpiryDate: expiryDate,
    },
  ])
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

test('content: a drawn hotspot opens its slide in the presenter', async ({
  page,
  team,
  server,
  openDevice,
}) => {
  await publishCollateral(server, team.admin)
  await openItem(page, team.admin)
  await openSlideEditor(page, 'Slide 1')
  await dragOnSlide(page, [0.6, 0.1], [0.9, 0.3])
  await page.getByRole('radio', { name: 'Slide 3' }).click()
  await getButton(page, 'Save slide').click()
  await expect(getRow(page, '1 hotspot')).toBeVisible()
  await getButton(page, 'Back').click()
  await confirmPublication(page, 'Publish', 2)
  const repPage = await openLibrary(await openDevice(), team.rep)
  await getRow(repPage, TITLE).click()

  await repPage.getByRole('link', { name: 'Go to slide 3' }).click()

  await expect(repPage.getByRole('img', { name: 'Slide 3' })).toBeVisible()
})

test('content: a hotspot is moved and resized by dragging', async ({ page, team, server }) => {
  const hotspots = [{ x: 0.1, y: 0.1, w: 0.3, h: 0.2, targetIndex: 2 }]
  const { id } = await publishCollateral(server, team.admin, { slides: [{ hotspots }] })
  await openItem(page, team.admin)
  await openSlideEditor(page, 'Slide 1')

  await dragOnSlide(page, [0.25, 0.2], [0.45, 0.5])
  await expect(page.getByRole('textbox', { name: 'Left %' })).toHaveValue('30')
  await dragOnSlide(page, [0.6, 0.6], [0.8, 0.9])
  await getButton(page, 'Save slide').click()

  await expect(page.getByText('Saved to the draft')).toBeVisible()
  const { data } = await (await server.createApiClient(team.admin)).get(`/collateral/${id}`)
  expect(data.slides[0].hotspots).toMatchObject([
    { x: expect.closeTo(0.3), y: expect.closeTo(0.4), w: expect.closeTo(0.5), h: expect.closeTo(0.5) },
  ])
})

test("content: a draft's hotspot opens a published form in the preview", async ({ page, team, server }) => {
  await publishCollateral(server, team.admin, {
    title: 'Feedback',
    formFields: [{ kind: 'text', question: 'Any concerns?' }],
  })
  await publishCollateral(server, team.admin)
  await openItem(page, team.admin)
  await openSlideEditor(page, 'Slide 1')
  await getButton(page, 'Add hotspot').click()
  await page.getByRole('radio', { name: 'Form · Feedback' }).click()
  await getButton(page, 'Save slide').click()
  await expect(getRow(page, '1 hotspot')).toBeVisible()
  await getButton(page, 'Back').click()
  await getButton(page, 'Preview').click()

  await page.getByRole('link', { name: 'Open the form' }).click()

  await expect(page.getByText('Any concerns?')).toBeVisible()
})

test('content: a built form reaches a representative in the chosen order', async ({
  page,
  team,
  openDevice,
}) => {
  await signIn(page, team.admin)
  await getButton(page, 'Add content').click()
  await getRow(page, 'Questions to ask').click()
  for (const [name, text] of Object.entries({
    Title: 'Dose survey',
    Question: 'Which dose?',
    'Option 1': '40 mg',
    'Option 2': '80 mg',
  })) {
    await page.getByRole('textbox', { name }).fill(text)
  }
  await getButton(page, 'Add question').click()
  await getRow(page, 'Rating').click()
  await page.getByRole('group', { name: 'Question 2' }).getByRole('textbox').fill('How useful?')
  await getButton(page, 'Move question 2 up').click()
  await getButton(page, 'Save form').click()
  await confirmPublication(page, 'Publish', 1)
  const repPage = await openLibrary(await openDevice(), team.rep)

  await getRow(repPage, 'Dose survey').click()

  await expect(repPage.getByText(/\?$| mg$/)).toContainText(['How useful?', 'Which dose?', '40 mg', '80 mg'])
})

test('content: discarding a draft restores the published details', async ({ page, team, server }) => {
  await publishCollateral(server, team.admin)
  await openItem(page, team.admin)
  await saveTitle(page, 'Revised story')
  await expect(page.getByRole('heading', { name: 'Revised story' })).toBeVisible()

  await confirmMenuAction(page, 'Discard draft', 'Discard')

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible()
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

  await expect(getRow(repPage, TITLE)).toContainText('v3')
})

test("content: an archived item leaves a representative's library", async ({
  page,
  team,
  server,
  openDevice,
}) => {
  await publishCollateral(server, team.admin)
  const repPage = await openLibrary(await openDevice(), team.rep)
  await expect(getRow(repPage, TITLE)).toBeVisible()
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
  await expect(getRow(page, TITLE)).toContainText('Published v2')
})
