import { useTranslation } from 'react-i18next'
import { computeOwnShare, formatOwnShare } from '@/entities/rcpa'
import { ReportCard, ReportEmptyState, useReportQuery, type ReportViewProps } from '@/entities/report'
import { useCurrentUser } from '@/entities/session'
import { formatPercent } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import {
  Button,
  LabeledBar,
  QueryView,
  RowGroup,
  ScrollContent,
  SectionHeader,
  Skeleton,
  Text,
  TextButton,
  TwoColumns,
} from '@/shared/ui'
import { readRcpaData, type RcpaData } from '../api/queries'
import { DoctorShareRow } from './DoctorShareRow'
import { OwnShareCard, TrendCard } from './ShareCards'

type SectionProps = ReportViewProps & { data: RcpaData }

function ProductsCard({ scope, data }: SectionProps) {
  const { t } = useTranslation(['reports', 'rcpa'])
  const navigation = useAppNavigation()
  return (
    <ReportCard title={t('rcpa.byProduct')}>
      {data.products.map(({ product, topCompetitor, ...totals }) => {
        const title = product ?? t('rcpa:otherBrands')
        return (
          <LabeledBar
            key={title}
            label={title}
            detail={topCompetitor && t('rcpa.topCompetitor', { brand: topCompetitor })}
            valueText={formatOwnShare(totals)}
            fraction={computeOwnShare(totals)}
            onPress={() => navigation.navigate('ReportRcpaEntries', { scope, title, product })}
          />
        )
      })}
    </ReportCard>
  )
}

function CompetitorsCard({ data }: { data: RcpaData }) {
  const { t } = useTranslation('reports')
  return (
    <ReportCard title={t('rcpa.competitors')} emptyMessage={t('rcpa.noCompetitors')}>
      {data.competitors.map(({ brand, units }) => (
        <LabeledBar
          key={brand}
          label={brand}
          detail={t('counts.units', { count: units })}
          valueText={formatPercent(units / data.totals.totalUnits)}
          fraction={units / data.totals.totalUnits}
          color='neutral'
        />
      ))}
    </ReportCard>
  )
}

function DoctorsSection({ scope, data }: SectionProps) {
  const { t } = useTranslation(['reports', 'common'])
  const navigation = useAppNavigation()
  return (
    <>
      <SectionHeader title={t('rcpa.byDoctor')}>
        <TextButton
          label={t('common:actions.seeAll')}
          onPress={() => navigation.navigate('ReportRcpaDoctors', { scope })}
        />
      </SectionHeader>
      <RowGroup>
        {data.topDoctors.map(doctor => (
          <DoctorShareRow key={doctor.id} doctor={doctor} scope={scope} />
        ))}
      </RowGroup>
      <Text variant='caption' color='textSecondary'>
        {t('rcpa.rankingNote')}
      </Text>
    </>
  )
}

function RcpaContent({ scope, data, children }: SectionProps) {
  const { t } = useTranslation(['reports', 'rcpa'])
  const navigation = useAppNavigation()
  const isRep = useCurrentUser().role === 'rep'
  if (data.entryCount === 0) {
    return (
      <ReportEmptyState icon='pie-chart' title={t('rcpa.emptyTitle')} message={t('rcpa.emptyMessage')}>
        {isRep && (
          <Button label={t('rcpa:add')} icon='plus' onPress={() => navigation.navigate('RcpaEntry')} />
        )}
      </ReportEmptyState>
    )
  }
  return (
    <ScrollContent isWide>
      <TwoColumns
        secondColumn={
          <>
            <DoctorsSection scope={scope} data={data} />
            <CompetitorsCard data={data} />
          </>
        }
      >
        <OwnShareCard data={data} onPress={() => navigation.navigate('ReportRcpaEntries', { scope })} />
        {children}
        <ProductsCard scope={scope} data={data} />
        <TrendCard data={data} />
      </TwoColumns>
    </ScrollContent>
  )
}

export function RcpaView(props: ReportViewProps) {
  const query = useReportQuery('rcpa', props.scope, readRcpaData)
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {data => <RcpaContent {...props} data={data} />}
    </QueryView>
  )
}
