import type { AdverseEvent } from '@/shared/database'

export const STATUS_APPEARANCES = {
  pending: { icon: 'upload-cloud', tone: 'warning' },
  received: { icon: 'inbox', tone: 'info' },
  forwarded: { icon: 'check', tone: 'primary' },
} as const

export function getDeliveryStatus(event: AdverseEvent): keyof typeof STATUS_APPEARANCES {
  // A row that is queued again after a server restore still has its old forwardedAt.
  if (event.syncState !== 'synced') {
    return 'pending'
  }
  return event.forwardedAt ? 'forwarded' : 'received'
}
