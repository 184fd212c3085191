import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { createReportRows, getExportName, PeriodPicker } from '@/entities/report'
import { useCurrentUser } from '@/entities/session'
import { PersonChip, useTeamMembers } from '@/entities/user'
import { IncompleteHistoryBanner } from '@/features/sync'
import { ExportButton } from '@/shared/csv'
import { getDateRange, useToday, type DateRange } from '@/shared/lib'
import type { ReportKind, TabScreenProps } from '@/shared/navigation'
import { Banner, ChipGroup, Header, QueryView, Screen, SegmentedControl, Skeleton } from '@/shared/ui'
import { REPORTS } from './reports'
import { useReportScope } from './useReportScope'

const REPORT_KINDS = Object.keys(REPORTS) as ReportKind[]

export function ReportsScreen({ navigation, route: { params } }: TabScreenProps<'Reports'>) {
  const { t } = useTranslation(['reports', 'common'])
  const user = useCurrentUser()
  const today = useToday()
  const [kind, setKind] = useState<ReportKind>('mis')
  const [range = getDateRange(today, 'month'), setRange] = useState<DateRange>()
  const [repId, setRepId] = useState(params?.repId)
  const teamQuery = useTeamMembers(user.id)
  const scope = useReportScope(range, repId, teamQuery.data ?? [])
  const report = REPORTS[kind]
  const title = t(`kinds.${kind}`)

  // Each navigation creates a new `params` object, so a repeated `repId` is applied again.
  useEffect(() => {
    if (params) {
      setRepId(params.repId)
    }
  }, [params])

  return (
    <Screen>
      <Header
        isWide
        isTab
        title={t('common:tabs.Reports')}
        actions={
          <ExportButton
            baseName={getExportName(title, scope)}
            readRows={async executor =>
              createReportRows(title, scope, await report.readCsvTables(executor, scope))
            }
          />
        }
      >
        <SegmentedControl
          options={REPORT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <ChipGroup>
          <PeriodPicker range={range} onChange={setRange} />
          {user.role === 'manager' && <PersonChip manager={user} repId={repId} onChange={setRepId} />}
        </ChipGroup>
        <IncompleteHistoryBanner message={t('incompleteMessage')} />
      </Header>
      <QueryView query={teamQuery} skeleton={<Skeleton shape='cards' />}>
        {() => (
          <report.View scope={scope}>
            {scope.repIds.length > 1 && (
              <Banner
                icon='users'
                tone='primary'
                title={t('comparison.open')}
                onPress={() => navigation.navigate('ReportComparison', { scope, kind })}
              />
            )}
          </report.View>
        )}
      </QueryView>
    </Screen>
  )
}
