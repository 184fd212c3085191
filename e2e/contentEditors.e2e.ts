import moment from 'moment'
import { expect, publishCollateral, signIn, test } from './support'
import {
  confirmPublication,
  DEFAULT_TITLE,
  dragOnSlide,
  getRow,
  openItem,
  openLibrary,
  openSlideEditor,
} from './support/contentAdmin'
import { getButton } from './support/doctors'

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
  await getRow(repPage, DEFAULT_TITLE).click()

  await getButton(repPage, 'Go to slide 3').click()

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

  await getButton(page, 'Open the form').click()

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
