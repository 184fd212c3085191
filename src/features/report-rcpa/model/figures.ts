import { computeOwnShare, formatUnitTotals, type UnitTotals } from '@/entities/rcpa'
import { createSummaryTable, toCsvNumber, type CsvTable, type Figure } from '@/entities/report'
import type { CsvRow } from '@/shared/csv'
import { i18n } from '@/shared/i18n'
import type { DoctorShare, RcpaData } from '../api/queries'

const t = i18n.getFixedT(null, ['reports', 'rcpa'])

/** Returns the difference of the two rounded percentages, or null if either period has no units. */
export function computeShareChange(totals: UnitTotals, previousTotals: UnitTotals): number | null {
  const share = computeOwnShare(totals)
  const previousShare = computeOwnShare(previousTotals)
  return share === null || previousShare === null
    ? null
    : Math.round(share * 100) - Math.round(previousShare * 100)
}

export function getRcpaFigures({ totals, entryCount, competitors }: RcpaData): Figure[] {
  return [
    {
      label: t('rcpa:share.title'),
      value: computeOwnShare(totals),
      unit: 'fraction',
      detail: formatUnitTotals(totals),
    },
    {
      label: t('rcpa.entries'),
      value: entryCount,
      unit: 'number',
      detail: t('counts.units', { count: totals.totalUnits }),
    },
    {
      label: t('rcpa.ownUnits'),
      value: totals.ownUnits,
      unit: 'number',
      detail: t('counts.entries', { count: entryCount }),
    },
    {
      label: t('rcpa.competitorUnits'),
      value: totals.totalUnits - totals.ownUnits,
      unit: 'number',
      detail: competitors[0] ? t('rcpa.topCompetitor', { brand: competitors[0].brand }) : '',
    },
  ]
}

function toShareCells(totals: UnitTotals): CsvRow {
  return [
    totals.ownUnits,
    totals.totalUnits - totals.ownUnits,
    toCsvNumber({ value: computeOwnShare(totals), unit: 'fraction' }),
  ]
}

export function getRcpaCsvTables(data: RcpaData, doctors: DoctorShare[]): CsvTable[] {
  const shareHeaders = [t('rcpa.ownUnits'), t('rcpa.competitorUnits'), t('csv.ownShare')]
  return [
    createSummaryTable(getRcpaFigures(data)),
    {
      title: t('rcpa.byProduct'),
      headers: [t('csv.product'), ...shareHeaders, t('csv.topCompetitor')],
      rows: data.products.map(row => [
        row.product ?? t('rcpa:otherBrands'),
        ...toShareCells(row),
        row.topCompetitor,
      ]),
    },
    {
      title: t('rcpa.trend'),
      headers: [t('period.startDate'), t('period.endDate'), ...shareHeaders],
      rows: data.trend.map(row => [row.range.startDate, row.range.endDate, ...toShareCells(row)]),
    },
    {
      title: t('rcpa.competitors'),
      headers: [t('csv.brand'), t('rcpa.competitorUnits')],
      rows: data.competitors.map(row => [row.brand, row.units]),
    },
    {
      title: t('rcpa.byDoctor'),
      headers: [t('csv.doctor'), t('csv.class'), ...shareHeaders],
      rows: doctors.map(row => [row.name, row.class, ...toShareCells(row)]),
    },
  ]
}
