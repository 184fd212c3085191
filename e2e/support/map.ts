import type { Page } from '@playwright/test'
import { getButton } from './doctors'
import { openTab } from './session'

export const getMap = (page: Page) => page.getByRole('group', { name: 'Street map' })

export const getDoctorMarkers = (page: Page) => getMap(page).getByRole('button', { name: 'Dr.' })

export async function openExplore(page: Page) {
  await openTab(page, 'Map')
  await openTab(page, 'Explore')
}

export async function openGeofences(page: Page) {
  await openTab(page, 'More')
  await page.getByRole('button', { name: /^Geofences/ }).click()
}

export async function openReminderSettings(page: Page) {
  await openTab(page, 'More')
  await page.getByRole('button', { name: /^Location reminders/ }).click()
}

export async function selectCenterDoctor(page: Page, name: string) {
  await getButton(page, 'Doctor').click()
  await page.getByRole('radio', { name }).first().click()
}

/** Clicks the radius slider at `fraction` of its width. */
export async function setRadiusFraction(page: Page, fraction: number) {
  const slider = page.getByRole('slider', { name: 'Radius' })
  const { width, height } = (await slider.boundingBox())!
  await slider.click({ position: { x: 1 + (width - 2) * fraction, y: height / 2 } })
}
