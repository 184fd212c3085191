import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useHasCallHistory } from '@/entities/doctor'
import { useAppNavigation } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import {
  Card,
  EmptyState,
  MenuRow,
  QueryView,
  RowGroup,
  ScrollContent,
  SectionHeader,
  Skeleton,
  TextButton,
  TwoColumns,
} from '@/shared/ui'
import type { MemberDay } from '../api/listMemberDays'
import { useTeamDay } from '../model/hooks'
import { RecentCallSection } from './ActivitySections'
import { MemberRow } from './MemberRow'
import { OffLocationBanner } from './OffLocationBanner'
import { ProgressHero } from './ProgressHero'

export function TargetingRow() {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='target'
      title={t('targeting.title')}
      subtitle={t('targeting.hint')}
      onPress={() => navigation.navigate('Targeting')}
    />
  )
}

function TeamDay({ days, alerts }: { days: MemberDay[]; alerts: ReactNode }) {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  const isTablet = useIsTablet()
  const secondarySections = (
    <>
      <RowGroup>
        <TargetingRow />
        <MenuRow
          icon='calendar'
          title={t('overview.plans')}
          subtitle={t('overview.plansHint')}
          onPress={() => navigation.navigate('Planner', { repId: days[0]?.member.id })}
        />
      </RowGroup>
      <RecentCallSection />
    </>
  )
  const memberSection = (
    <>
      <SectionHeader title={t('overview.title')}>
        <TextButton label={t('overview.allCalls')} onPress={() => navigation.navigate('CallList')} />
      </SectionHeader>
      <RowGroup>
        {days.map(day => (
          <MemberRow key={day.member.id} day={day} />
        ))}
      </RowGroup>
      {!isTablet && secondarySections}
    </>
  )
  return (
    <TwoColumns secondColumn={memberSection}>
      <ProgressHero
        days={days}
        caption={t('day.teamCaption')}
        detail={t('day.inField', { count: days.filter(day => day.callCount > 0).length })}
      />
      {alerts}
      <OffLocationBanner />
      {isTablet && secondarySections}
    </TwoColumns>
  )
}

interface TeamOverviewProps {
  /** Displayed above the day's figures. */
  banner: ReactNode
  /** Displayed below them. */
  alerts: ReactNode
}

export function TeamOverview({ banner, alerts }: TeamOverviewProps) {
  const { t } = useTranslation(['team', 'reports'])
  const { data: hasCallHistory } = useHasCallHistory()
  const query = useTeamDay()
  // Figures from a partial history would state that members made no calls and never synced.
  if (hasCallHistory === false) {
    return (
      <ScrollContent hasFloatingButton>
        {banner}
        <Card>
          <EmptyState
            icon='download-cloud'
            title={t('reports:incompleteTitle')}
            message={t('overview.incompleteMessage')}
          />
        </Card>
      </ScrollContent>
    )
  }
  return (
    <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
      {days => (
        <ScrollContent isWide={days.length > 0} hasFloatingButton>
          {banner}
          {days.length > 0 ? (
            <TeamDay days={days} alerts={alerts} />
          ) : (
            <>
              {alerts}
              <Card>
                <EmptyState
                  icon='users'
                  title={t('overview.emptyTitle')}
                  message={t('overview.emptyMessage')}
                />
              </Card>
            </>
          )}
        </ScrollContent>
      )}
    </QueryView>
  )
}
