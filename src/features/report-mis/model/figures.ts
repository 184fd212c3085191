import { computeRatio, type Figure } from '@/entities/report'
import { formatPercent, i18n } from '@/shared/i18n'
import { joinDetails, sumBy } from '@/shared/lib'
import type { MisSummary } from '../api/readMisData'

const t = i18n.getFixedT(null, 'reports')

export function getCoverageFigure(counts: { calledCount: number; doctorCount: number }): Figure {
  const { calledCount, doctorCount } = counts
  return {
    label: t('mis.coverage'),
    value: computeRatio(calledCount, doctorCount),
    unit: 'fraction',
    detail: t('mis.calledOfTotal', { calledCount, count: doctorCount }),
  }
}

export function getMisFigures(data: MisSummary) {
  const { callCount, planCount, workingDayCount, callerCount, coverage, samples } = data
  const planRatio = computeRatio(callCount, planCount)
  return {
    calls: {
      label: t('mis.calls'),
      value: callCount,
      unit: 'number',
      detail: joinDetails(
        t('mis.ofPlanned', { count: planCount }),
        planRatio !== null && formatPercent(planRatio),
      ),
    },
    callAverage: {
      label: t('mis.callAverage'),
      value: computeRatio(callCount, workingDayCount),
      unit: 'number',
      detail: callerCount > 1 ? t('mis.perPersonAndDay') : t('mis.perWorkingDay', { count: workingDayCount }),
    },
    coverage: getCoverageFigure({
      calledCount: sumBy(coverage, row => row.calledCount),
      doctorCount: sumBy(coverage, row => row.doctorCount),
    }),
    planRatio: {
      label: t('mis.planRatio'),
      value: planRatio,
      unit: 'fraction',
      detail: t('mis.madeAndPlanned', { callCount, planCount }),
    },
    plans: {
      label: t('mis.plans'),
      value: planCount,
      unit: 'number',
      detail: t('mis.donePlans', { count: data.donePlanCount }),
    },
    unplannedCalls: {
      label: t('mis.unplannedCalls'),
      value: data.unplannedCount,
      unit: 'number',
      detail: t('mis.ofMade', { count: callCount }),
    },
    samples: {
      label: t('mis.samples'),
      value: sumBy(samples, row => row.sampleCount),
      unit: 'number',
      detail: t('counts.products', { count: samples.length }),
    },
  } satisfies Record<string, Figure>
}
