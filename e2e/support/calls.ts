import { expect, type Page } from '@playwright/test'
import { openTab } from './session'

/** Starts the call that Home or the doctor's detail offers. */
export async function startCall(page: Page) {
  await page.getByRole('button', { name: 'Start call' }).click()
  await expect(page.getByRole('timer')).toBeVisible()
}

/** Ends the open call and fills in the required fields of its report. No product may be preselected. */
export async function fillCallReport(page: Page) {
  await page.getByRole('button', { name: 'End call' }).click()
  await page.getByRole('checkbox', { name: 'Tensora' }).click()
  await page.getByRole('radio', { name: 'Feedback 4 of 5' }).click()
}

export async function closeSubmittedSheet(page: Page) {
  const sheet = page.getByRole('dialog', { name: 'Call submitted' })
  await sheet.getByRole('button', { name: 'Done' }).click()
  await expect(sheet).toBeHidden()
}

export async function submitCallReport(page: Page) {
  await page.getByRole('button', { name: 'Submit report' }).click()
  await closeSubmittedSheet(page)
}

/** Opens the list of all calls with a doctor who has at least one. */
export async function openDoctorCalls(page: Page, doctorName: string) {
  await openTab(page, 'Doctors')
  await page.getByRole('searchbox').fill(doctorName)
  await page.getByRole('button', { name: doctorName }).first().click()
  await page.getByRole('button', { name: 'See all' }).first().click()
}

export async function addSample(page: Page, quantity: string) {
  await page.getByRole('button', { name: 'Add a sample' }).click()
  await page.getByRole('radio', { name: 'Tensora' }).click()
  await page.getByRole('textbox', { name: 'Tensora quantity' }).fill(quantity)
}
