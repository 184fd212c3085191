import { expect, type Page } from '@playwright/test'
import type { TestUser } from '@test/server'

type Credentials = Pick<TestUser, 'email' | 'password'>

const FIRST_SYNC_TIMEOUT_MS = 60_000

/** Submits the sign-in form that `page` shows, without waiting for the result. */
export async function submitSignInForm(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Work e-mail', { exact: true }).fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in', exact: true }).click()
}

/** Opens the app, signs in and waits for the tab bar, which appears after the first sync. */
export async function signIn(page: Page, credentials: Credentials) {
  await page.goto('/')
  await submitSignInForm(page, credentials)
  await expect(page.getByRole('tab', { name: 'More', exact: true })).toBeVisible({
    timeout: FIRST_SYNC_TIMEOUT_MS,
  })
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click()
}

/** Waits until the header's sync indicator shows `status`. After `signIn`, call history is still loading. */
export async function waitForSyncStatus(page: Page, status = 'Synced') {
  await expect(page.getByRole('button', { name: `Sync status: ${status}`, exact: true })).toBeVisible({
    timeout: FIRST_SYNC_TIMEOUT_MS,
  })
}
