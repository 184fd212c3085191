import type { WorkingCopy } from '@/entities/working-copy'
import { formatNumber, i18n } from '@/shared/i18n'

export type FindingGroup = WorkingCopy['findingGroups'][number]

export function formatGroupTitle({ kind, totalCount }: FindingGroup): string {
  return i18n.t(`contentAdmin:findings.${kind}.title`, { count: totalCount, total: formatNumber(totalCount) })
}

export function formatSourceFiles({ sourceFile, sourceFileCount }: FindingGroup['findings'][number]): string {
  return sourceFileCount === 1
    ? i18n.t('contentAdmin:findings.source', { sourceFile })
    : i18n.t('contentAdmin:findings.sources', { sourceFile, count: sourceFileCount - 1 })
}

/** Returns undefined unless the server truncated the group's findings. */
export function formatOmittedCount({ totalCount, findings }: FindingGroup): string | undefined {
  const omittedCount = totalCount - findings.length
  return omittedCount > 0
    ? i18n.t('contentAdmin:findings.omitted', { total: formatNumber(omittedCount) })
    : undefined
}

/** Returns the findings as plain text for the author of the package. */
export function formatFindingsReport({ title, findingGroups }: WorkingCopy): string {
  const sections = findingGroups.map(group => {
    const lines = group.findings.map(finding => `- ${finding.target}\n  ${formatSourceFiles(finding)}`)
    return [formatGroupTitle(group), ...lines, formatOmittedCount(group)].filter(Boolean).join('\n')
  })
  return [i18n.t('contentAdmin:findings.reportTitle', { title }), ...sections].join('\n\n')
}
