import { formatDate, i18n } from '@/shared/i18n'
import type { RejectedItem, SyncItem } from '../api/syncItems'

/** Returns the text for `key`, which comes from the server and may be newer than this build. */
export function findText(
  group: 'runErrors' | 'rejections' | 'fields' | 'planStatuses',
  key: string,
): string | undefined {
  const texts: Record<string, string> = i18n.t(`sync:${group}`, { returnObjects: true })
  return texts[key]
}

/** Returns the user's text for the `lastError` of a run. */
export function getRunErrorText(code: string): string {
  return findText('runErrors', code) ?? i18n.t('sync:runErrors.server_error')
}

export function getRejectionText({ code, invalidFields }: RejectedItem): string {
  // A path such as `sampleLines.0.qty` is named after its first segment.
  const labels = new Set(invalidFields.flatMap(path => findText('fields', path.split('.')[0]!) ?? []))
  return labels.size > 0
    ? i18n.t('sync:rejected.invalidFields', { fields: [...labels].join(', ') })
    : (findText('rejections', code) ?? i18n.t('sync:rejections.unknown'))
}

export function getItemTitle({ typeName, label, date }: SyncItem): string {
  return i18n.t(`sync:items.${typeName}`, {
    name: label ?? i18n.t('sync:values.unknownName'),
    date: date && formatDate(date),
  })
}
