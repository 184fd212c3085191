import type { Page } from '@playwright/test'
import { openTab } from './session'

export const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

export const getTextField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

export const getDoctorRow = (page: Page, name = 'Dr. Mira Test') => page.getByRole('button', { name })

export async function openDoctor(page: Page, name?: string) {
  await openTab(page, 'Doctors')
  await getDoctorRow(page, name).click()
}

export async function openDoctorForm(page: Page) {
  await openTab(page, 'Doctors')
  await getButton(page, 'Add doctor').click()
}

export async function fillRequiredFields(page: Page, name: string) {
  await getTextField(page, 'Name').fill(name)
  await getButton(page, 'Specialty').click()
  await page.getByRole('radio', { name: 'Cardiology' }).click()
  await page.getByRole('radio', { name: 'Class A' }).click()
}

export async function lookUpRegistryId(page: Page, registryId: string) {
  await getTextField(page, 'Registry ID').fill(registryId)
  await getButton(page, 'Look up').click()
}

export async function selectFilterOption(page: Page, filterName: string, optionName: string) {
  await getButton(page, filterName).click()
  await page.getByRole('checkbox', { name: optionName }).click()
  await getButton(page, 'Done').click()
}

export async function selectMenuAction(page: Page, menuName: string, actionName: RegExp) {
  await getButton(page, menuName).click()
  await page.getByRole('button', { name: actionName }).click()
}
