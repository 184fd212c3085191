import { createSummaryTable, toCsvNumber, type CsvTable } from '@/entities/report'
import { i18n } from '@/shared/i18n'
import type { MisData } from '../api/readMisData'
import { getCoverageFigure, getMisFigures } from './figures'

const t = i18n.getFixedT(null, 'reports')

export function getMisCsvTables(data: MisData): CsvTable[] {
  return [
    createSummaryTable(Object.values(getMisFigures(data))),
    {
      title: t('mis.chart'),
      headers: [t('period.startDate'), t('period.endDate'), t('mis.planned'), t('mis.made')],
      rows: data.buckets.map(row => [row.startDate, row.endDate, row.planCount, row.callCount]),
    },
    {
      title: t('mis.coverageByClass'),
      headers: [t('csv.class'), t('coverage.called'), t('csv.doctors'), t('csv.coverage')],
      rows: data.coverage.map(row => [
        row.doctorClass,
        row.calledCount,
        row.doctorCount,
        toCsvNumber(getCoverageFigure(row)),
      ]),
    },
    {
      title: t('mis.samples'),
      headers: [t('csv.product'), t('csv.samples')],
      rows: data.samples.map(row => [row.product, row.sampleCount]),
    },
    {
      title: t('mis.products'),
      headers: [t('csv.product'), t('csv.calls')],
      rows: data.products.map(row => [row.product, row.callCount]),
    },
  ]
}
