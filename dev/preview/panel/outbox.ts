/** A message in the outbox of server/dev/outbox.py. */
export interface OutboxMessage {
  id: string
  sentAt: string
  recipient: string
  subject: string
  text: string
  html: string
  urls: string[]
}

/** Returns the newest message first. */
export async function listOutboxMessages(apiUrl: string): Promise<OutboxMessage[]> {
  const response = await fetch(`${apiUrl}/__outbox__/messages`)
  if (!response.ok) {
    throw new Error(`GET ${response.url} answered ${response.status}`)
  }
  return response.json()
}
