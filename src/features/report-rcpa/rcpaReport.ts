import type { ReportDefinition } from '@/entities/report'
import { listDoctorShares, readRcpaData } from './api/queries'
import { getRcpaCsvTables, getRcpaFigures } from './model/figures'
import { RcpaView } from './ui/RcpaView'

export const rcpaReport: ReportDefinition = {
  View: RcpaView,
  readFigures: async (executor, scope) => getRcpaFigures(await readRcpaData(executor, scope)),
  readCsvTables: async (executor, scope) =>
    getRcpaCsvTables(await readRcpaData(executor, scope), await listDoctorShares(executor, { scope })),
}
