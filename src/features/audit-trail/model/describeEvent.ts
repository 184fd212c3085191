import { formatDistance, i18n } from '@/shared/i18n'
import type { Tone } from '@/shared/theme'
import type { IconName } from '@/shared/ui'
import type { AuditEvent } from '../api/auditEvents'
import { computeRetagDistanceM } from './fieldChanges'
import { parseSlideField } from './slideFields'

const APPEARANCES = {
  added: { icon: 'plus', tone: 'primary' },
  edited: { icon: 'edit-2', tone: 'neutral' },
  deleted: { icon: 'trash-2', tone: 'error' },
  restored: { icon: 'rotate-ccw', tone: 'primary' },
  deactivated: { icon: 'user-x', tone: 'error' },
  reactivated: { icon: 'user-check', tone: 'primary' },
  disabled: { icon: 'user-x', tone: 'error' },
  enabled: { icon: 'user-check', tone: 'primary' },
  reassigned: { icon: 'repeat', tone: 'info' },
  classChanged: { icon: 'award', tone: 'accent' },
  targetChanged: { icon: 'target', tone: 'accent' },
  tagged: { icon: 'map-pin', tone: 'primary' },
  retagged: { icon: 'map-pin', tone: 'warning' },
  roleChanged: { icon: 'shield', tone: 'accent' },
  passwordChanged: { icon: 'key', tone: 'warning' },
  retired: { icon: 'archive', tone: 'warning' },
  published: { icon: 'send', tone: 'primary' },
  archived: { icon: 'archive', tone: 'warning' },
  slidesEdited: { icon: 'layers', tone: 'neutral' },
  issued: { icon: 'package', tone: 'info' },
  returned: { icon: 'corner-up-left', tone: 'info' },
} satisfies Record<string, { icon: IconName; tone: Tone }>

type EventKind = keyof typeof APPEARANCES

/** An event that changes several fields takes the first kind that matches. */
function getEventKind({ action, recordType, oldValues, newValues }: AuditEvent): EventKind {
  const candidates: [EventKind, unknown][] = [
    ['issued', action === 'insert' && newValues.kind === 'issue'],
    ['returned', action === 'insert' && newValues.kind === 'return'],
    ['added', action === 'insert'],
    ['deleted', action === 'delete' || newValues.deletedAt],
    ['restored', oldValues.deletedAt || oldValues.isRetired],
    ['retagged', oldValues.position && newValues.position],
    [recordType === 'user' ? 'disabled' : 'deactivated', oldValues.active],
    [recordType === 'user' ? 'enabled' : 'reactivated', newValues.active],
    ['reassigned', 'ownerId' in newValues],
    ['classChanged', 'class' in newValues],
    ['targetChanged', 'monthlyCallTarget' in newValues],
    ['tagged', newValues.position],
    ['roleChanged', 'role' in newValues],
    ['reassigned', 'territoryId' in newValues || 'managerId' in newValues],
    ['passwordChanged', 'password' in newValues],
    ['retired', newValues.isRetired],
    ['published', 'version' in newValues],
    ['archived', newValues.status === 'archived'],
    ['restored', oldValues.status === 'archived'],
    ['slidesEdited', 'checksum' in newValues || Object.keys(newValues).some(parseSlideField)],
  ]
  return candidates.find(([, isMatch]) => isMatch)?.[0] ?? 'edited'
}

export function describeEvent(event: AuditEvent) {
  const kind = getEventKind(event)
  const distanceM = computeRetagDistanceM(event)
  return {
    ...APPEARANCES[kind],
    kindLabel: i18n.t(`audit:kinds.${kind}`),
    typeLabel: i18n.t(`audit:recordTypes.${event.recordType}`),
    actorLabel: event.actorName ?? i18n.t('audit:systemActor'),
    distanceLabel:
      distanceM === null ? null : i18n.t('audit:distanceMoved', { distance: formatDistance(distanceM) }),
  }
}
