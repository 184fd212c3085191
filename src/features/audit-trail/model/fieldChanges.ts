import moment from 'moment'
import type { Collateral, Slide, User } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { computeDistanceM } from '@/shared/lib'
import type { Coordinates } from '@/shared/services'
import type { AuditEvent } from '../api/auditEvents'
import { formatFormField, formatHotspot, parseSlideField } from './slideFields'

/** The server records that these fields changed, without their values. */
const MASKED_FIELDS = ['password']
const COORDINATE_DIGIT_COUNT = 5

export interface FieldChange {
  field: string
  label: string
  /** Null for an inserted record and for a masked field. */
  oldText: string | null
  /** Null for a deleted record. */
  newText: string | null
}

/** Returns the texts of `group`, whose keys come from the server and may be newer than this build. */
function getTexts(group: 'fields' | 'values'): Record<string, string> {
  return i18n.t(`audit:${group}`, { returnObjects: true })
}

export const isEmptyValue = (value: unknown) =>
  value === null || value === undefined || value === '' || (Array.isArray(value) && value.length === 0)

function formatValue(field: string, value: unknown, names: AuditEvent['names']): string {
  if (isEmptyValue(value)) {
    return i18n.t(field === 'monthlyCallTarget' ? 'audit:defaultTarget' : 'audit:emptyValue')
  }
  if (typeof value === 'boolean') {
    return i18n.t(`audit:values.${value}`)
  }
  const text = Array.isArray(value) ? value.join(', ') : String(value)
  switch (parseSlideField(field)?.property ?? field) {
    case 'hotspots':
      return (value as Slide['hotspots']).map(hotspot => formatHotspot(hotspot, names)).join('\n')
    case 'formFields':
      return (value as Slide['formFields']).map(formatFormField).join('\n')
    case 'managerId':
    case 'ownerId':
    case 'parentId':
    case 'repId':
    case 'territoryId':
      return names[text] ?? i18n.t('audit:unknownName')
    case 'deletedAt':
    case 'expiryDate':
      return moment(text).format('D MMM YYYY')
    case 'position': {
      const { lat, lng } = value as Coordinates
      return [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ')
    }
    case 'role':
      return i18n.t(`roles.${value as User['role']}`)
    case 'type':
      return i18n.t(`library:types.${value as Collateral['type']}`)
    case 'kind':
    case 'status':
      return getTexts('values')[text] ?? text
    default:
      return text
  }
}

const getSlideIndex = (field: string) => parseSlideField(field)?.index ?? 0

/** Lists the changed fields of `event` in the order of their labels, then those of its slides by index. */
export function listFieldChanges({ action, oldValues, newValues, names }: AuditEvent): FieldChange[] {
  const labels = getTexts('fields')
  const hasValue = (field: string) => !isEmptyValue(oldValues[field]) || !isEmptyValue(newValues[field])
  const changedFields = Object.keys(newValues).sort(
    (left, right) => getSlideIndex(left) - getSlideIndex(right),
  )
  return [...new Set([...Object.keys(labels), ...changedFields])]
    .filter(field => field in newValues && (hasValue(field) || MASKED_FIELDS.includes(field)))
    .map(field => {
      const label = labels[field] ?? parseSlideField(field)?.label ?? field
      if (MASKED_FIELDS.includes(field)) {
        return { field, label, oldText: null, newText: i18n.t(`audit:maskedValues.${action}`) }
      }
      return {
        field,
        label,
        oldText: action === 'insert' ? null : formatValue(field, oldValues[field], names),
        newText: action === 'delete' ? null : formatValue(field, newValues[field], names),
      }
    })
}

/** Returns null unless `event` replaces one position with another. */
export function computeRetagDistanceM({ oldValues, newValues }: AuditEvent): number | null {
  return oldValues.position && newValues.position
    ? computeDistanceM(oldValues.position as Coordinates, newValues.position as Coordinates)
    : null
}
