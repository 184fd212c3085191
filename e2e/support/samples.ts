import { expect, type Page } from '@playwright/test'
import { getButton } from './doctors'
import { openTab } from './session'

const STROKE_POINT_COUNT = 30

export async function openSampleStock(page: Page) {
  await openTab(page, 'More')
  await page.getByRole('button', { name: 'Sample stock' }).click()
}

export async function openSignatureScreen(page: Page) {
  await page.getByRole('button', { name: 'Doctor’s signature' }).click()
  await expect(getButton(page, 'Confirm signature')).toBeDisabled()
}

/** Draws three loops on the signature pad. */
export async function drawSignature(page: Page) {
  const pad = (await page.getByRole('img', { name: 'Signature pad' }).boundingBox())!
  const moveToPoint = (index: number) =>
    page.mouse.move(
      pad.x + 50 + index * 7 + 25 * Math.cos(index * 0.6),
      pad.y + 95 + 40 * Math.sin(index * 0.6),
    )
  await moveToPoint(0)
  await page.mouse.down()
  for (let index = 1; index < STROKE_POINT_COUNT; index++) {
    await moveToPoint(index)
  }
  await page.mouse.up()
}

export async function signForSamples(page: Page) {
  await openSignatureScreen(page)
  await drawSignature(page)
  await getButton(page, 'Confirm signature').click()
  await getButton(page, 'Back to the report').click()
  await expect(page.getByText('Signed', { exact: true })).toBeVisible()
}
