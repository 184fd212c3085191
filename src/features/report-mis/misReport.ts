import type { ReportDefinition } from '@/entities/report'
import { readMisData, readMisSummary } from './api/readMisData'
import { getMisCsvTables } from './model/csvTables'
import { getMisFigures } from './model/figures'
import { MisView } from './ui/MisView'

export const misReport: ReportDefinition = {
  View: MisView,
  readFigures: async (executor, scope) => Object.values(getMisFigures(await readMisSummary(executor, scope))),
  readCsvTables: async (executor, scope) => getMisCsvTables(await readMisData(executor, scope)),
}
