import { i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import type { AuditEvent } from '../api/auditEvents'
import { listFieldChanges, type FieldChange } from './fieldChanges'

/** Only the event's sheet and the export display these fields. */
const DETAIL_FIELDS = ['position', 'checksum']

const isStringList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every(item => typeof item === 'string')

/** Returns an empty string if the lists differ only in their order. */
function describeListChange(oldItems: string[], newItems: string[]): string {
  const addedItems = newItems.filter(item => !oldItems.includes(item)).join(', ')
  const removedItems = oldItems.filter(item => !newItems.includes(item)).join(', ')
  return joinDetails(
    addedItems && i18n.t('audit:itemsAdded', { items: addedItems }),
    removedItems && i18n.t('audit:itemsRemoved', { items: removedItems }),
  )
}

function summarizeChange({ oldValues, newValues }: AuditEvent, change: FieldChange): string {
  const oldValue = oldValues[change.field]
  const newValue = newValues[change.field]
  const listChange =
    isStringList(oldValue) && isStringList(newValue) && describeListChange(oldValue, newValue)
  return listChange
    ? i18n.t('audit:listSummary', { label: change.label, listChange })
    : i18n.t('audit:changeSummary', { ...change })
}

/** Returns the lines of a list row. */
export function summarizeEvent(event: AuditEvent): string[] {
  const { action, recordType, newValues, names } = event
  if (recordType === 'stockMovement' && action === 'insert') {
    const quantity = i18n.t('audit:stockSummary', {
      count: Number(newValues.qty),
      lotNumber: newValues.lotNumber,
    })
    return [joinDetails(quantity, names[String(newValues.repId)])]
  }
  return listFieldChanges(event)
    .filter(({ field, oldText, newText }) => !DETAIL_FIELDS.includes(field) && oldText && newText)
    .map(change => summarizeChange(event, change))
}
