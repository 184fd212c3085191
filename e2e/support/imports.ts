import type { Page } from '@playwright/test'
import { Device } from './device'
import { getButton } from './doctors'
import { openTab } from './session'

export async function openDoctorImport(page: Page) {
  await openTab(page, 'Doctors')
  await getButton(page, 'List options').click()
  await page.getByRole('button', { name: 'From an Excel or CSV file' }).click()
}

export async function openChemistImport(page: Page) {
  await openTab(page, 'More')
  await page.getByRole('button', { name: 'Chemists' }).click()
  await getButton(page, 'Import chemists').click()
}

export function pickCsvFile(page: Page, lines: string[], name = 'list.csv') {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) }
  return new Device(page).pickFile(getButton(page, 'Choose a file'), file)
}

export async function reviewCsvFile(page: Page, lines: string[]) {
  await pickCsvFile(page, lines)
  await getButton(page, 'Check the rows').click()
}

export async function selectOwner(page: Page, name: string) {
  await page.getByRole('button', { name: /^Representative/ }).click()
  await page.getByRole('radio', { name }).click()
}
