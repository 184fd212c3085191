import type { Page } from '@playwright/test'
import type { TestServer, TestUser } from '@test/server'
import type { Device } from './device'
import { getButton, getTextField, openDoctor } from './doctors'
import { openTab } from './session'

export async function openSyncScreen(page: Page) {
  await openTab(page, 'Home')
  await page.getByRole('button', { name: /^Sync status/ }).click()
}

/** Changes text fields of a doctor in airplane mode, and returns to the Doctors tab. */
export async function editDoctorOffline(
  page: Page,
  device: Device,
  name: string,
  valuesByLabel: Record<string, string>,
) {
  await device.setConnectionType('none')
  await openDoctor(page, name)
  await getButton(page, 'Edit').click()
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextField(page, label).fill(value)
  }
  await getButton(page, 'Save doctor').click()
  await getButton(page, 'Edit').waitFor()
  await getButton(page, 'Back').click()
}

/** Pushes an edit as `user`, which also sends the socket's `sync` event. */
export async function pushDoctorEdit(server: TestServer, user: TestUser, id: string, fields: object) {
  const api = await server.createApiClient(user)
  // The schema requires these fields, and the merge ignores them unless they are in changedFields.
  const requiredFields = { name: 'Ignored', specialty: 'Ignored', class: 'A' }
  await api.post('/sync/push', {
    doctors: [{ id, ...requiredFields, ...fields, changedFields: Object.keys(fields) }],
  })
}

/** Blanks `name` in every push, so that the server rejects a record which the form accepted. */
export async function invalidatePushedName(page: Page, name: string) {
  await page.route('**/sync/push', route =>
    route.continue({ postData: route.request().postData()!.replace(`"${name}"`, '""') }),
  )
}
