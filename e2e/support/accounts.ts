import { execFile } from 'node:child_process'
import path from 'node:path'
import { promisify } from 'node:util'
import { expect, type Page } from '@playwright/test'
import type { TestServer } from '@test/server'
import { getButton, getTextField } from './doctors'
import { waitForMail } from './mail'
import { openTab } from './session'

export const NEW_PASSWORD = 'three green lanterns'

/** Runs `flask users create-admin` against the database of `server`. */
export async function createFirstAdmin(server: TestServer) {
  const admin = { name: 'Leela Thomas', email: 'leela@example.com', password: 'first admin password' }
  const command = 'run flask --app callora.app users create-admin'.split(' ')
  await promisify(execFile)('poetry', [...command, '--name', admin.name, '--email', admin.email], {
    cwd: path.join(__dirname, '../../server'),
    env: {
      ...process.env,
      ...server.environment,
      MAIL_SERVER: 'unused',
      MAIL_SENDER: 'unused@example.com',
      ADMIN_PASSWORD: admin.password,
    },
  })
  return admin
}

export const clickRow = (page: Page, name: string) => page.getByRole('button', { name }).click()

export async function openPerson(page: Page, name: string) {
  await openTab(page, 'People')
  await page.getByRole('searchbox', { name: 'Search people' }).fill(name)
  await clickRow(page, name)
}

export async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}(:|$)`) }).click()
  await page.getByRole('radio', { name: optionName }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

/** Adds an item from the open catalog or territory list. */
export async function addNamedItem(page: Page, kind: 'product' | 'specialty' | 'territory', name: string) {
  await getButton(page, `Add ${kind}`).click()
  await getTextField(page, 'Name').fill(name)
  await getButton(page, `Save ${kind}`).click()
  await expect(getButton(page, `Add ${kind}`)).toBeVisible()
}

export async function fillPersonForm(page: Page, { name, email }: { name: string; email: string }) {
  await getTextField(page, 'Full name').fill(name)
  await getTextField(page, 'Work e-mail').fill(email)
}

export async function openMailedLink(page: Page, server: TestServer, recipient: string) {
  const { urls } = await waitForMail(server, recipient)
  await page.goto(urls[0]!, { waitUntil: 'commit' })
}

export async function submitPasswordPage(page: Page) {
  await page.getByLabel('New password').fill(NEW_PASSWORD)
  await page.getByLabel('Repeat the password').fill(NEW_PASSWORD)
  await getButton(page, 'Set password').click()
  await expect(page.getByRole('heading', { name: 'Your password is set' })).toBeVisible()
}

/** Makes the visible search throw while it renders, by removing a method that it calls. */
export async function triggerRenderError(page: Page) {
  const normalize = await page.evaluateHandle(() => String.prototype.normalize)
  await page.evaluate(() => Reflect.set(String.prototype, 'normalize', undefined))
  await page.getByRole('searchbox').fill('a')
  await expect(getButton(page, 'Restart Callora')).toBeVisible()
  await normalize.evaluate(method => Reflect.set(String.prototype, 'normalize', method))
}
