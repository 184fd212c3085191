import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useReportQuery, type ReportDefinition } from '@/entities/report'
import { useAppNavigation, type ReportKind, type ReportScope } from '@/shared/navigation'
import { useIsLargeText, useIsTablet } from '@/shared/theme'
import { EmptyState, QueryView } from '@/shared/ui'
import { listMemberFigures, type MemberFigures } from '../api/memberFigures'
import { rankMembers } from '../model/rankMembers'
import { MemberList } from './MemberList'
import { MemberTable } from './MemberTable'

function MemberRanking({ members }: { members: MemberFigures[] }) {
  const navigation = useAppNavigation()
  const isTablet = useIsTablet()
  const isLargeText = useIsLargeText()
  const [figureIndex, setFigureIndex] = useState(0)
  const Ranking = isTablet && !isLargeText ? MemberTable : MemberList
  return (
    <Ranking
      members={rankMembers(members, figureIndex)}
      figureIndex={figureIndex}
      onSelectFigure={setFigureIndex}
      onOpenMember={repId => navigation.popTo('Tabs', { screen: 'Reports', params: { repId } })}
    />
  )
}

interface MemberComparisonProps {
  kind: ReportKind
  report: ReportDefinition
  scope: ReportScope
}

export function MemberComparison({ kind, report, scope }: MemberComparisonProps) {
  const { t } = useTranslation('reports')
  const query = useReportQuery('comparison', { kind, scope }, executor =>
    listMemberFigures(executor, scope, report),
  )
  return (
    <QueryView query={query}>
      {members =>
        members.length > 0 ? (
          <MemberRanking members={members} />
        ) : (
          <EmptyState
            icon='users'
            title={t('comparison.emptyTitle')}
            message={t('comparison.emptyMessage')}
          />
        )
      }
    </QueryView>
  )
}
