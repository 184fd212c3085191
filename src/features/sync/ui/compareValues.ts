import type { RcpaLine } from '@/shared/database'
import { formatDate, formatDateTime, formatDistance, formatNumber, i18n } from '@/shared/i18n'
import type { SupersededItem } from '../api/syncItems'
import { findText } from './texts'

type Values = Record<string, unknown>

interface Comparison {
  label: string
  localText: string
  currentText: string
}

function formatField(field: string, values: Values, namesById: Record<string, string>): string {
  const value = values[field]
  if (field === 'deletedAt' || typeof value === 'boolean') {
    return i18n.t(value ? 'sync:values.yes' : 'sync:values.no')
  }
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '')
  if (!text) {
    return i18n.t('sync:values.empty')
  }
  switch (field) {
    case 'lat':
    case 'lng':
      return `${Number(values.lat).toFixed(5)}, ${Number(values.lng).toFixed(5)}`
    case 'ownerId':
    case 'repId':
    case 'territoryId':
    case 'doctorId':
    case 'chemistId':
      return namesById[text] ?? i18n.t('sync:values.unavailable')
    case 'date':
      return formatDate(text)
    case 'taggedAt':
      return formatDateTime(text)
    case 'sortOrder':
      return formatNumber(Number(value) + 1)
    case 'radiusM':
      return formatDistance(Number(value))
    case 'status':
      return findText('planStatuses', text) ?? i18n.t('sync:values.unavailable')
    case 'lines':
      return (value as RcpaLine[]).map(line => `${line.brand}: ${formatNumber(line.units)}`).join('\n')
    default:
      return text
  }
}

/** Returns both values of each superseded field. Fields that share a label, such as `lat` and `lng`, appear once. */
export function compareValues(
  { localValues, currentRecord }: SupersededItem,
  namesById: Record<string, string>,
): Comparison[] {
  const localRecord = { ...currentRecord, ...localValues }
  const comparisons = new Map<string, Comparison>()
  for (const field of Object.keys(localValues)) {
    const label = findText('fields', field) ?? i18n.t('sync:fields.other')
    comparisons.set(label, {
      label,
      localText: formatField(field, localRecord, namesById),
      currentText: formatField(field, currentRecord, namesById),
    })
  }
  return [...comparisons.values()]
}
