import { i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import type { AuditEvent } from '../api/auditEvents'
import { isEmptyValue, listFieldChanges, type FieldChange } from './fieldChanges'

/** The event's kind already states a change of these fields. */
const OMITTED_FIELDS = ['position', 'checksum', 'active', 'status', 'isRetired', 'deletedAt']

/** Returns an empty string if the lists differ only in their order. */
function describeListChange(oldItems: string[], newItems: string[]): string {
  const addedItems = newItems.filter(item => !oldItems.includes(item)).join(', ')
  const removedItems = oldItems.filter(item => !newItems.includes(item)).join(', ')
  return joinDetails(
    addedItems && i18n.t('audit:itemsAdded', { items: addedItems }),
    removedItems && i18n.t('audit:itemsRemoved', { items: removedItems }),
  )
}

/** For hotspots and questions, whose full text is too long for a row. */
function describeCountChange(oldCount: number, newCount: number): string {
  if (oldCount === newCount) {
    return i18n.t('audit:itemsEdited')
  }
  const items = Math.abs(newCount - oldCount)
  return i18n.t(newCount > oldCount ? 'audit:itemsAdded' : 'audit:itemsRemoved', { items })
}

function describeItemChange(oldItems: unknown[], newItems: unknown[]): string {
  const hasObjects = typeof (oldItems[0] ?? newItems[0]) === 'object'
  return hasObjects
    ? describeCountChange(oldItems.length, newItems.length)
    : describeListChange(oldItems as string[], newItems as string[])
}

function summarizeChange({ oldValues, newValues }: AuditEvent, change: FieldChange): string {
  // The server records an empty list of a slide as null.
  const oldValue = oldValues[change.field] ?? []
  const newValue = newValues[change.field] ?? []
  const listChange =
    Array.isArray(oldValue) && Array.isArray(newValue) && describeItemChange(oldValue, newValue)
  if (listChange) {
    return i18n.t('audit:listSummary', { label: change.label, listChange })
  }
  return i18n.t(isEmptyValue(oldValue) ? 'audit:firstValueSummary' : 'audit:changeSummary', { ...change })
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
    .filter(({ field, oldText, newText }) => !OMITTED_FIELDS.includes(field) && oldText && newText)
    .map(change => summarizeChange(event, change))
}
