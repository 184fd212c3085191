import type { CsvRow } from '@/shared/csv'
import { i18n } from '@/shared/i18n'
import type { ReportScope } from '@/shared/navigation'
import type { Figure } from './figures'

export interface CsvTable {
  title: string
  headers: string[]
  rows: CsvRow[]
}

/** Returns the value with one decimal. A fraction becomes a percentage. */
export function toCsvNumber({ value, unit }: Pick<Figure, 'value' | 'unit'>): number | null {
  return value === null ? null : Math.round(value * (unit === 'fraction' ? 1000 : 10)) / 10
}

export function toCsvHeader({ label, unit }: Figure): string {
  return i18n.t(`reports:csv.units.${unit}`, { label })
}

export function createSummaryTable(figures: Figure[]): CsvTable {
  return {
    title: i18n.t('reports:csv.summary'),
    headers: [i18n.t('reports:csv.figure'), i18n.t('reports:csv.value')],
    rows: figures.map(figure => [toCsvHeader(figure), toCsvNumber(figure)]),
  }
}

/** Returns rows that state the report's scope, followed by each table after an empty row. */
export function createReportRows(title: string, scope: ReportScope, tables: CsvTable[]): CsvRow[] {
  return [
    [i18n.t('reports:csv.report'), title],
    [i18n.t('reports:person'), scope.personLabel],
    [i18n.t('reports:period.startDate'), scope.range.startDate],
    [i18n.t('reports:period.endDate'), scope.range.endDate],
    ...tables.flatMap(table => [[], [table.title], table.headers, ...table.rows]),
  ]
}

export function getExportName(title: string, { range }: ReportScope): string {
  return i18n.t('reports:csv.fileName', { title, ...range })
}
