import { useTranslation } from 'react-i18next'
import { CLASS_TONES } from '@/entities/doctor'
import { BarChart, ChartLegend, formatFigure, formatPeriod, ReportCard } from '@/entities/report'
import { formatNumber, formatPercent } from '@/shared/i18n'
import { sumBy } from '@/shared/lib'
import { useAppNavigation, type ReportScope } from '@/shared/navigation'
import { LabeledBar, TextButton } from '@/shared/ui'
import type { MisData } from '../api/readMisData'
import { getCoverageFigure } from '../model/figures'
import { useOpenCalls } from '../model/useOpenCalls'

interface MisCardProps {
  scope: ReportScope
  data: MisData
}

export function CallsChartCard({ data }: { data: MisData }) {
  const { t } = useTranslation('reports')
  const hasData = data.callCount + data.planCount > 0
  const series = [
    { key: 'planCount', label: t('mis.planned'), color: 'fieldBorder' } as const,
    { key: 'callCount', label: t('mis.made'), color: 'brand' } as const,
  ]
  const groups = data.buckets.map(bucket => ({
    label: bucket.label,
    description: `${formatPeriod(bucket)}: ${t('mis.madeAndPlanned', bucket)}`,
    bars: series.map(({ key, color }) => ({
      value: bucket[key],
      valueText: formatNumber(bucket[key]),
      color,
    })),
  }))
  return (
    <ReportCard
      title={t('mis.chart')}
      accessory={hasData && <ChartLegend series={series} />}
      emptyMessage={t('mis.noCalls')}
    >
      {hasData && <BarChart groups={groups} />}
    </ReportCard>
  )
}

export function CoverageCard({ scope, data }: MisCardProps) {
  const { t } = useTranslation(['reports', 'doctors'])
  const navigation = useAppNavigation()
  const uncalledCount = sumBy(data.coverage, row => row.doctorCount - row.calledCount)
  return (
    <ReportCard
      title={t('mis.coverageByClass')}
      accessory={
        uncalledCount > 0 && (
          <TextButton
            label={t('mis.uncalled', { count: uncalledCount })}
            onPress={() => navigation.navigate('ReportCoverage', { scope })}
          />
        )
      }
    >
      {data.coverage.map(({ doctorClass, ...counts }) => {
        const figure = getCoverageFigure(counts)
        return (
          <LabeledBar
            key={doctorClass}
            label={t('doctors:classLabel', { doctorClass })}
            detail={figure.detail}
            valueText={formatFigure(figure)}
            fraction={figure.value}
            color={CLASS_TONES[doctorClass]}
            onPress={() => navigation.navigate('ReportCoverage', { scope, doctorClass })}
          />
        )
      })}
    </ReportCard>
  )
}

export function SamplesCard({ scope, data: { samples } }: MisCardProps) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const totalCount = sumBy(samples, row => row.sampleCount)
  return (
    <ReportCard
      title={t('mis.samples')}
      accessory={
        totalCount > 0 && (
          <TextButton
            label={t('mis.sampleTotal', { count: totalCount })}
            onPress={() => navigation.navigate('ReportSamples', { scope })}
          />
        )
      }
      emptyMessage={t('mis.noSamples')}
    >
      {samples.map(({ product, sampleCount }) => (
        <LabeledBar
          key={product}
          label={product}
          valueText={formatNumber(sampleCount)}
          fraction={sampleCount / totalCount}
          onPress={() => navigation.navigate('ReportSamples', { scope, product })}
        />
      ))}
    </ReportCard>
  )
}

export function ProductsCard({ scope, data }: MisCardProps) {
  const { t } = useTranslation('reports')
  const openCalls = useOpenCalls(scope)
  return (
    <ReportCard title={t('mis.products')} emptyMessage={t('mis.noProducts')}>
      {data.products.map(({ product, callCount }) => (
        <LabeledBar
          key={product}
          label={product}
          detail={t('mis.shareOfCalls', { share: formatPercent(callCount / data.callCount) })}
          valueText={formatNumber(callCount)}
          fraction={callCount / data.callCount}
          onPress={() => openCalls({ product })}
        />
      ))}
    </ReportCard>
  )
}
