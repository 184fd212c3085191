import type { ReportDefinition } from '@/entities/report'
import { readEngagementData } from './api/readEngagementData'
import { getEngagementCsvTables, getEngagementFigures } from './model/figures'
import { EngagementView } from './ui/EngagementView'

export const engagementReport: ReportDefinition = {
  View: EngagementView,
  readFigures: async (executor, scope) => getEngagementFigures(await readEngagementData(executor, scope)),
  readCsvTables: async (executor, scope) => getEngagementCsvTables(await readEngagementData(executor, scope)),
}
