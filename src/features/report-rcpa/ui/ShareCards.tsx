import { useTranslation } from 'react-i18next'
import { computeOwnShare, formatOwnShare, formatUnitTotals } from '@/entities/rcpa'
import { BarChart, formatAxisPeriod, formatPeriod, ReportCard } from '@/entities/report'
import { useIsLargeText } from '@/shared/theme'
import { Badge, Card, Column, Icon, IconTile, ProgressRing, Row, Text, Touchable } from '@/shared/ui'
import type { RcpaData } from '../api/queries'
import { computeShareChange } from '../model/figures'

const RING_SIZE = 96

function ShareChangeBadge({ data: { totals, previousTotals } }: { data: RcpaData }) {
  const { t } = useTranslation('reports')
  const change = computeShareChange(totals, previousTotals)
  if (change === null) {
    return null
  }
  const values = { count: Math.abs(change), period: formatPeriod(previousTotals.range) }
  return (
    <Row>
      {change > 0 && <Badge icon='trending-up' tone='primary' label={t('rcpa.increase', values)} />}
      {change < 0 && <Badge icon='trending-down' tone='warning' label={t('rcpa.decrease', values)} />}
      {change === 0 && <Badge icon='minus' label={t('rcpa.unchanged', values)} />}
    </Row>
  )
}

export function OwnShareCard({ data, onPress }: { data: RcpaData; onPress: () => void }) {
  const { t } = useTranslation(['reports', 'rcpa'])
  const share = computeOwnShare(data.totals)
  const isLargeText = useIsLargeText()
  const Layout = isLargeText ? Column : Row
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Layout gap='lg'>
          {share === null ? (
            <IconTile icon='pie-chart' tone='neutral' size={RING_SIZE} isRound />
          ) : (
            <ProgressRing fraction={share} size={RING_SIZE} />
          )}
          <Column flex={isLargeText ? undefined : 1} gap='xs'>
            <Row>
              <Text variant='rowTitle' flex={1}>
                {t('rcpa:share.title')}
              </Text>
              <Icon name='chevron-right' size={16} color='textSecondary' />
            </Row>
            <Text color='textSecondary'>{share === null ? t('noData') : formatUnitTotals(data.totals)}</Text>
            <ShareChangeBadge data={data} />
          </Column>
        </Layout>
      </Card>
    </Touchable>
  )
}

export function TrendCard({ data }: { data: RcpaData }) {
  const { t } = useTranslation('reports')
  const groups = data.trend.map(totals => ({
    label: formatAxisPeriod(totals.range),
    description: `${formatPeriod(totals.range)}: ${formatOwnShare(totals)}`,
    bars: [
      {
        value: computeOwnShare(totals) ?? 0,
        valueText: totals.totalUnits > 0 ? formatOwnShare(totals) : t('noValue'),
        color: 'brand' as const,
        isMuted: totals !== data.trend.at(-1),
      },
    ],
  }))
  return (
    <ReportCard title={t('rcpa.trend')} emptyMessage={t('rcpa.noTrend')}>
      {data.trend.some(totals => totals.totalUnits > 0) && <BarChart groups={groups} />}
    </ReportCard>
  )
}
