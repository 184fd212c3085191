import { i18n } from '@/shared/i18n'

/** Returns the user's text for the `lastError` of a run. */
export function getRunErrorText(code: string): string {
  const texts: Record<string, string> = i18n.t('sync:runErrors', { returnObjects: true })
  return texts[code] ?? i18n.t('sync:runErrors.server_error')
}
