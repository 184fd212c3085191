import { useTranslation } from 'react-i18next'
import { RecordList, useReportQuery } from '@/entities/report'
import { joinDetails, sumBy } from '@/shared/lib'
import { useAppNavigation, type RootParamList } from '@/shared/navigation'
import { Badge, DateTile, ListRow, QueryView } from '@/shared/ui'
import { listIssuedSamples } from '../api/calls'

const getSearchText = (line: { doctorName: string; product: string; repName: string | null }) =>
  joinDetails(line.doctorName, line.product, line.repName)

export function SampleList(filter: RootParamList['ReportSamples']) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const query = useReportQuery('samples', filter, listIssuedSamples)
  return (
    <QueryView query={query}>
      {lines => (
        <RecordList
          items={lines}
          summary={t('counts.samples', { count: sumBy(lines, line => line.qty) })}
          getKey={line => line.id}
          getSearchText={getSearchText}
          renderRow={line => (
            <ListRow
              title={line.doctorName}
              subtitle={joinDetails(line.product, filter.scope.repIds.length > 1 && line.repName)}
              leading={<DateTile date={line.date} />}
              trailing={<Badge tone='primary' label={t('counts.samples', { count: line.qty })} />}
              onPress={() => navigation.navigate('CallDetail', { callId: line.callId })}
            />
          )}
        />
      )}
    </QueryView>
  )
}
