import moment from 'moment'
import { useTranslation } from 'react-i18next'
import { RecordList, useReportQuery } from '@/entities/report'
import { getDateRange, joinDetails, sumBy } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'
import { Badge, DateTile, ListRow, QueryView } from '@/shared/ui'
import { listWorkingDays } from '../api/calls'
import { useOpenCalls } from '../model/useOpenCalls'

const formatWeekday = (date: string) => moment(date).format('dddd')
const getSearchText = (day: { repName: string | null }) => day.repName ?? ''

export function WorkingDayList({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('workingDays', scope, listWorkingDays)
  const openCalls = useOpenCalls(scope)
  const isTeam = scope.repIds.length > 1
  return (
    <QueryView query={query}>
      {days => (
        <RecordList
          items={days}
          summary={joinDetails(
            t('counts.calls', { count: sumBy(days, day => day.callCount) }),
            t('counts.workingDays', { count: days.length }),
          )}
          getKey={day => `${day.repId}:${day.date}`}
          getSearchText={isTeam ? getSearchText : undefined}
          renderRow={day => (
            <ListRow
              title={(isTeam && day.repName) || formatWeekday(day.date)}
              subtitle={joinDetails(
                isTeam && formatWeekday(day.date),
                day.unplannedCount > 0 && t('counts.unplanned', { count: day.unplannedCount }),
              )}
              leading={<DateTile date={day.date} />}
              trailing={<Badge tone='primary' label={t('counts.calls', { count: day.callCount })} />}
              onPress={() => openCalls({ repId: day.repId, range: getDateRange(day.date, 'day') })}
            />
          )}
        />
      )}
    </QueryView>
  )
}
