import type { ReportDefinition } from '@/entities/report'
import { readMisData } from './api/readMisData'
import { getMisCsvTables } from './model/csvTables'
import { getMisFigures } from './model/figures'
import { MisView } from './ui/MisView'

export const misReport: ReportDefinition = {
  View: MisView,
  readFigures: async (executor, scope) => Object.values(getMisFigures(await readMisData(executor, scope))),
  readCsvTables: async (executor, scope) => getMisCsvTables(await readMisData(executor, scope)),
}
