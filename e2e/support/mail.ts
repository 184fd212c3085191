import { expect } from '@playwright/test'
import type { TestServer } from '@test/server'
import { listOutboxMessages } from '../../dev/preview/panel/outbox'

/** Waits until the worker has sent a message to `recipient`, and returns the newest one. */
export async function waitForMail(server: TestServer, recipient: string) {
  const findMessage = async () =>
    (await listOutboxMessages(server.url)).find(message => message.recipient === recipient)
  await expect.poll(findMessage).toBeDefined()
  return (await findMessage())!
}
