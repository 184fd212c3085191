import type { ReportDefinition } from '@/entities/report'
import { readEngagementData, readEngagementSummary } from './api/readEngagementData'
import { getEngagementCsvTables, getEngagementFigures } from './model/figures'
import { EngagementView } from './ui/EngagementView'

export const engagementReport: ReportDefinition = {
  View: EngagementView,
  readFigures: async (executor, scope) => getEngagementFigures(await readEngagementSummary(executor, scope)),
  readCsvTables: async (executor, scope) => getEngagementCsvTables(await readEngagementData(executor, scope)),
}
