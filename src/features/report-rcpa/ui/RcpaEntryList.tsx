import { useTranslation } from 'react-i18next'
import { formatOwnShare, formatUnitTotals } from '@/entities/rcpa'
import { RecordList, useReportQuery } from '@/entities/report'
import { joinDetails, sumBy } from '@/shared/lib'
import { useAppNavigation, type RootParamList } from '@/shared/navigation'
import { Badge, DateTile, ListRow, QueryView } from '@/shared/ui'
import { listEntryShares } from '../api/entries'

const getSearchText = (entry: { doctorName: string; chemistName: string }) =>
  `${entry.doctorName} ${entry.chemistName}`

export function RcpaEntryList(filter: RootParamList['ReportRcpaEntries']) {
  const { t } = useTranslation('reports')
  const navigation = useAppNavigation()
  const query = useReportQuery('entryShares', filter, listEntryShares)
  return (
    <QueryView query={query}>
      {entries => (
        <RecordList
          items={entries}
          summary={joinDetails(
            t('counts.entries', { count: entries.length }),
            formatUnitTotals({
              ownUnits: sumBy(entries, entry => entry.ownUnits),
              totalUnits: sumBy(entries, entry => entry.totalUnits),
            }),
          )}
          getKey={entry => entry.id}
          getSearchText={getSearchText}
          renderRow={entry => (
            <ListRow
              title={filter.doctorId ? entry.chemistName : entry.doctorName}
              subtitle={joinDetails(formatUnitTotals(entry), !filter.doctorId && entry.chemistName)}
              leading={<DateTile date={entry.date} />}
              trailing={<Badge label={formatOwnShare(entry)} tone='primary' />}
              onPress={() => navigation.navigate('RcpaDetail', { entryId: entry.id })}
            />
          )}
        />
      )}
    </QueryView>
  )
}
