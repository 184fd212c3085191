import { UPDATED_AT, USER_ID } from './database'

export function buildAuditEvent(fields = {}) {
  return {
    id: 1,
    recordedAt: UPDATED_AT,
    editedAt: null,
    actorId: USER_ID,
    actorName: 'Leela Thomas',
    action: 'update' as const,
    recordType: 'user' as const,
    recordId: 'record-1',
    recordName: 'Asha Verma',
    oldValues: { role: 'rep' },
    newValues: { role: 'manager' },
    names: {},
    ...fields,
  }
}

export function buildAuditPage(events, fields = {}) {
  return { events, names: {}, nextCursor: null, totalCount: events.length, ...fields }
}
