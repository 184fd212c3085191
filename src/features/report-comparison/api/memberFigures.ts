import { inArray } from 'drizzle-orm'
import {
  toCsvHeader,
  toCsvNumber,
  type CsvTable,
  type Figure,
  type ReportDefinition,
} from '@/entities/report'
import { users, type Executor } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { sortByName } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'

export interface MemberFigures {
  id: string
  name: string
  figures: Figure[]
}

/**
 * Runs the report once per member, so that each figure equals the one that the member sees. The runs read
 * disjoint index ranges. A manager or a disabled user is included only if they have a non-zero figure.
 */
export async function listMemberFigures(
  executor: Executor,
  scope: ReportScope,
  report: ReportDefinition,
): Promise<MemberFigures[]> {
  const members = sortByName(await executor.select().from(users).where(inArray(users.id, scope.repIds)))
  const rows = []
  for (const { id, name, role, active } of members) {
    const figures = await report.readFigures(executor, { ...scope, repIds: [id] })
    if ((role === 'rep' && active) || figures.some(figure => figure.value)) {
      rows.push({ id, name, figures })
    }
  }
  return rows
}

export async function readComparisonTable(
  executor: Executor,
  scope: ReportScope,
  report: ReportDefinition,
): Promise<CsvTable> {
  const members = await listMemberFigures(executor, scope, report)
  return {
    title: i18n.t('reports:comparison.title'),
    headers: [i18n.t('reports:person'), ...(members[0]?.figures.map(toCsvHeader) ?? [])],
    rows: members.map(member => [member.name, ...member.figures.map(toCsvNumber)]),
  }
}
