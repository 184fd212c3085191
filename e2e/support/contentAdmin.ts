import { expect, type Page } from '@playwright/test'
import type { TestUser } from '@test/server'
import type { CollateralFile } from './collateralFiles'
import { Device } from './device'
import { getButton } from './doctors'
import { openTab, signIn } from './session'

/** The title that `publishCollateral` gives an item. */
export const DEFAULT_TITLE = 'Tensora core story'

type SlidePoint = [x: number, y: number]

/** Returns the row or card whose text contains `text`. */
export const getRow = (page: Page, text: string) => page.getByRole('button').filter({ hasText: text })

/** Selects `file` through the open add or replace sheet. */
export async function pickDocument(page: Page, { name, bytes }: CollateralFile) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) }
  await new Device(page).pickFile(getRow(page, 'Document or package'), file)
}

export async function uploadFile(page: Page, file: CollateralFile) {
  await getButton(page, 'Add content').click()
  await pickDocument(page, file)
  await getButton(page, 'Upload').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

/** Keeps the uploads of new items pending until the returned function is called. */
export async function deferUploads(page: Page) {
  let resumeUploads!: () => void
  const resumption = new Promise<void>(resolve => (resumeUploads = resolve))
  await page.context().route('**/api/collateral', async route => {
    if (route.request().method() === 'POST') {
      await resumption
    }
    await route.continue()
  })
  return resumeUploads
}

export async function confirmPublication(page: Page, buttonName: string, expectedVersion: number) {
  await getButton(page, buttonName).click()
  await getButton(page, 'Publish now').click()
  await expect(page.getByText(`Version ${expectedVersion} is published`)).toBeVisible()
}

/** Drags between two points, in fractions of the slide that the editor displays. */
export async function dragOnSlide(page: Page, [startX, startY]: SlidePoint, [endX, endY]: SlidePoint) {
  await expect(page.getByRole('dialog')).toHaveCount(0)
  const canvas = page.getByRole('img', { name: /^Slide \d+$/ })
  await canvas.hover()
  const { x, y, width, height } = (await canvas.boundingBox())!
  await page.mouse.move(x + startX * width, y + startY * height)
  await page.mouse.down()
  await page.mouse.move(x + endX * width, y + endY * height, { steps: 8 })
  await page.mouse.up()
}

/** Opens the editor of the slide whose row contains `text`, from the item's screen. */
export async function openSlideEditor(page: Page, text: string) {
  await getRow(page, 'Titles, topics and hotspots').click()
  await expect(getRow(page, text).locator('img')).toBeAttached()
  await getRow(page, text).click()
}

export async function openLibrary(page: Page, rep: TestUser) {
  await signIn(page, rep)
  await openTab(page, 'Library')
  return page
}

export async function openItem(page: Page, admin: TestUser, title = DEFAULT_TITLE) {
  await signIn(page, admin)
  await getRow(page, title).click()
}
