import { useTranslation } from 'react-i18next'
import { FigureCards, ReportEmptyState, useReportQuery, type ReportViewProps } from '@/entities/report'
import { useAppNavigation } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import { Button, QueryView, ScrollContent, Skeleton, TwoColumns } from '@/shared/ui'
import { readMisData, type MisData } from '../api/readMisData'
import { getMisFigures } from '../model/figures'
import { useOpenCalls } from '../model/useOpenCalls'
import { CallsChartCard, CoverageCard, ProductsCard, SamplesCard } from './MisCards'

function MisContent({ scope, data, children }: ReportViewProps & { data: MisData }) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const isTablet = useIsTablet()
  const openCalls = useOpenCalls(scope)
  const figures = getMisFigures(data)
  if (figures.coverage.value === null && data.planCount === 0) {
    return (
      <ReportEmptyState icon='bar-chart-2' title={t('mis.emptyTitle')} message={t('mis.emptyMessage')}>
        <Button
          label={t('mis.openDoctors')}
          icon='users'
          onPress={() => navigation.navigate('Tabs', { screen: 'Doctors' })}
        />
      </ReportEmptyState>
    )
  }
  const callFigures = [
    { ...figures.calls, onPress: () => openCalls() },
    { ...figures.callAverage, onPress: () => navigation.navigate('ReportWorkingDays', { scope }) },
  ]
  const planFigures = [
    { ...figures.plans, onPress: () => navigation.navigate('ReportPlans', { scope }) },
    { ...figures.unplannedCalls, onPress: () => openCalls({ isUnplanned: true }) },
  ]
  return (
    <ScrollContent isWide>
      <FigureCards figures={isTablet ? [...callFigures, ...planFigures] : callFigures} />
      {children}
      <TwoColumns
        secondColumn={
          <>
            <SamplesCard scope={scope} data={data} />
            <ProductsCard scope={scope} data={data} />
          </>
        }
      >
        <CallsChartCard data={data} />
        <CoverageCard scope={scope} data={data} />
        {!isTablet && <FigureCards figures={planFigures} />}
      </TwoColumns>
    </ScrollContent>
  )
}

export function MisView(props: ReportViewProps) {
  const query = useReportQuery('mis', props.scope, readMisData)
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {data => <MisContent {...props} data={data} />}
    </QueryView>
  )
}
