import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatFigure, useReportQuery, type ReportDefinition } from '@/entities/report'
import { useAppNavigation, type ReportKind, type ReportScope } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import {
  Avatar,
  CardList,
  Chip,
  ChipGroup,
  ChipScroller,
  Column,
  EmptyState,
  FigureRow,
  ListRow,
  ProgressBar,
  QueryView,
  Text,
} from '@/shared/ui'
import { listMemberFigures, type MemberFigures } from '../api/memberFigures'

const VALUE_STYLE = { minWidth: 60 }

function MemberRanking({ members }: { members: MemberFigures[] }) {
  const navigation = useAppNavigation()
  const isTablet = useIsTablet()
  const [figureIndex, setFigureIndex] = useState(0)
  const rows = members
    .map(member => ({ ...member, figure: member.figures[figureIndex]! }))
    .sort((left, right) => (right.figure.value ?? -1) - (left.figure.value ?? -1))
  // The lower bound of 1 draws fractions on a scale of at least 100%.
  const maxValue = Math.max(1, rows[0]!.figure.value ?? 0)
  const Chips = isTablet ? ChipGroup : ChipScroller
  return (
    <CardList
      items={rows}
      getKey={row => row.id}
      header={
        <Chips>
          {members[0]!.figures.map(({ label }, index) => (
            <Chip
              key={label}
              role='radio'
              label={label}
              isSelected={index === figureIndex}
              onPress={() => setFigureIndex(index)}
            />
          ))}
        </Chips>
      }
      renderRow={({ id, name, figure, figures }) => (
        <ListRow
          title={name}
          subtitle={figure.detail}
          leading={<Avatar name={name} />}
          trailing={
            <Text
              variant='section'
              align='right'
              color={figure.value === null ? 'textSecondary' : 'text'}
              style={VALUE_STYLE}
            >
              {formatFigure(figure)}
            </Text>
          }
          onPress={() => navigation.popTo('Tabs', { screen: 'Reports', params: { repId: id } })}
        >
          <Column paddingY='xxs'>
            <ProgressBar fraction={(figure.value ?? 0) / maxValue} accessibilityLabel={figure.label} />
          </Column>
          {isTablet && (
            <Column paddingY='sm'>
              <FigureRow
                figures={figures
                  .filter(other => other !== figure)
                  .map(other => ({ label: other.label, value: formatFigure(other) }))}
              />
            </Column>
          )}
        </ListRow>
      )}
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
