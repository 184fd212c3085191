import moment from 'moment'
import type { CsvRow } from '@/shared/csv'
import { i18n } from '@/shared/i18n'
import type { AuditEvent } from '../api/auditEvents'
import { describeEvent } from './describeEvent'
import { listFieldChanges } from './fieldChanges'

/** Returns the header, then one row for each changed field. */
export function buildAuditCsv(events: AuditEvent[]): CsvRow[] {
  const rows = events.flatMap(event => {
    const { actorLabel, kindLabel, typeLabel } = describeEvent(event)
    const time = moment.utc(event.recordedAt).format('YYYY-MM-DD HH:mm:ss')
    const eventCells = [event.id, time, actorLabel, kindLabel, typeLabel, event.recordName]
    return listFieldChanges(event).map(({ label, oldText, newText }) => [
      ...eventCells,
      label,
      oldText,
      newText,
      event.actorId,
      event.recordId,
    ])
  })
  return [i18n.t('audit:log.csvHeader', { returnObjects: true }), ...rows]
}
