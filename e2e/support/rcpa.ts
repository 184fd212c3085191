import { expect, type Page } from '@playwright/test'
import { getButton, getTextField } from './doctors'

/** Opens the sheet of the field or button `buttonName` and selects one of its options. */
export async function selectOption(page: Page, buttonName: string, optionName: string) {
  await getButton(page, buttonName).click()
  const sheet = page.getByRole('dialog', { name: buttonName, exact: true })
  await sheet.getByRole('radio', { name: optionName }).click()
  await expect(sheet).toBeHidden()
}

export async function fillUnits(page: Page, unitsByBrand: Record<string, number>) {
  for (const [brand, units] of Object.entries(unitsByBrand)) {
    await getTextField(page, `${brand} units`).fill(String(units))
  }
}

export async function openAddRecordForm(page: Page, recordName: string) {
  await getButton(page, 'Add a record').click()
  await page.getByRole('dialog').getByRole('button', { name: recordName }).click()
}
