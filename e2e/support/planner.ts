import type { Page } from '@playwright/test'
import moment from 'moment'
import { openTab } from './session'

export const getPlanRows = (page: Page) =>
  page.getByRole('list', { name: 'Planned calls' }).getByRole('listitem')

export async function openMenuRow(page: Page, name: string) {
  await openTab(page, 'More')
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click()
}

/** Selects the day before or after today in the week strip, which must show today. */
export async function selectAdjacentDay(page: Page, offset: -1 | 1) {
  const date = moment().add(offset, 'days')
  if (!date.isSame(moment(), 'isoWeek')) {
    await page.getByRole('button', { name: offset < 0 ? 'Previous week' : 'Next week' }).click()
  }
  await page.getByRole('radio', { name: date.format('dddd, D MMMM') }).click()
}

export async function selectPlanAction(page: Page, doctorName: string, actionName: string) {
  await getPlanRows(page).getByText(doctorName).click()
  await page.getByRole('button', { name: actionName }).click()
}

export async function selectRecordType(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add a record' }).click()
  await page.getByRole('dialog', { name: 'Add a record' }).getByText(name, { exact: true }).click()
}
