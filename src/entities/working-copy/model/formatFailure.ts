import { formatNumber, i18n } from '@/shared/i18n'
import type { WorkingCopy } from './workingCopy'

/** The unit of the server's size limits. */
export const MEGABYTE = 1024 * 1024

/** Returns the user's text for a file that the server could not process. */
export function formatFailure({ code, message, path, limit }: NonNullable<WorkingCopy['failure']>): string {
  const limitValue = limit ?? 0
  const reason = i18n.t(`contentAdmin:failures.${code}`, {
    limit: formatNumber(limitValue),
    megabytes: formatNumber(limitValue / MEGABYTE),
    megapixels: formatNumber(limitValue / 1e6),
  })
  const lines = [
    reason,
    path && i18n.t('contentAdmin:item.failurePath', { path }),
    // Only the technical message names the invalid manifest field.
    code === 'invalid_manifest' && message,
  ]
  return lines.filter(Boolean).join('\n')
}
