import type { Page } from '@playwright/test'
import type { TestServer, TestUser } from '@test/server'
import { getButton, getTextField } from './doctors'

export const SAFETY_EMAIL = 'safety@callora.example'

/** Fills in and sends the open form. */
export async function sendAdverseEvent(page: Page, description: string) {
  await page.getByRole('radio', { name: 'Tensora' }).click()
  await getTextField(page, 'What happened').fill(description)
  await getButton(page, 'Send report').click()
  await getButton(page, 'Send report').waitFor({ state: 'hidden' })
}

/** Inserts a report whose mail has failed three times. */
export async function createUnforwardedEvent(server: TestServer, rep: TestUser, description: string) {
  const [mail] = await server.insertRows('outgoing_mails', [
    {
      recipient: SAFETY_EMAIL,
      subject: 'Side effect report',
      template: 'adverse_event',
      attemptCount: 3,
      lastError: 'ConnectionRefusedError',
    },
  ])
  await server.insertRows('adverse_events', [
    {
      repId: rep.id,
      territoryId: rep.territoryId,
      mailId: mail!.id,
      reportedAt: new Date().toISOString(),
      product: 'Tensora',
      description,
    },
  ])
}
