import { useTranslation } from 'react-i18next'
import { useCallCounts } from '@/entities/call'
import { usePlanCounts } from '@/entities/call-plan'
import { formatOwnShare, useUnitTotals } from '@/entities/rcpa'
import { useDatabaseQuery } from '@/shared/database'
import { formatNumber } from '@/shared/i18n'
import { getDateRange, sumBy, useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import {
  Column,
  FigureRow,
  MenuRow,
  RowGroup,
  ScrollContent,
  SkeletonBlock,
  Text,
  TwoColumns,
} from '@/shared/ui'
import { countActiveDoctors } from '../api/countActiveDoctors'
import type { MemberDay } from '../api/listMemberDays'
import { useActivitySummary } from '../model/useActivitySummary'
import { RecentCallSection, MemberPlanSection } from './ActivitySections'
import { OffLocationBanner } from './OffLocationBanner'
import { ProgressHero } from './ProgressHero'

function MonthFigures({ repId }: { repId: string }) {
  const { t } = useTranslation('team')
  const today = useToday()
  const range = { ...getDateRange(today, 'month'), endDate: today }
  const { data: callCounts } = useCallCounts({ repId, range })
  const { data: planCounts } = usePlanCounts(repId, range)
  const { data: unitTotals } = useUnitTotals({ repId, range })
  if (!callCounts || !planCounts || !unitTotals) {
    return <SkeletonBlock $height={42} />
  }
  return (
    <FigureRow
      figures={[
        {
          value: formatNumber(callCounts.callCount),
          label: t('member.monthCalls', { count: callCounts.callCount }),
        },
        { value: formatNumber(sumBy(planCounts, day => day.planCount)), label: t('member.monthPlans') },
        { value: formatOwnShare(unitTotals), label: t('member.ownShare') },
      ]}
    />
  )
}

export function MemberOverview({ day }: { day: MemberDay }) {
  const { t } = useTranslation('team')
  const navigation = useAppNavigation()
  const isTablet = useIsTablet()
  const repId = day.member.id
  const activity = useActivitySummary(day)
  const { data: doctorCount } = useDatabaseQuery(['memberDoctorCount', repId], executor =>
    countActiveDoctors(executor, repId),
  )
  const sections = (
    <>
      <MemberPlanSection repId={repId} />
      {!isTablet && <RecentCallSection repId={repId} />}
    </>
  )
  return (
    <ScrollContent isWide>
      <TwoColumns secondColumn={sections}>
        <ProgressHero days={[day]} caption={t('day.memberCaption')} detail={activity.text} />
        <OffLocationBanner repId={repId} />
        <RowGroup>
          <Column padding='lg' gap='md'>
            <Text variant='overline' color='textSecondary'>
              {t('member.month')}
            </Text>
            <MonthFigures repId={repId} />
          </Column>
          <MenuRow
            icon='bar-chart-2'
            title={t('member.reports')}
            subtitle={t('member.reportsHint')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Reports', params: { repId } })}
          />
          <MenuRow
            icon='target'
            title={t('member.doctors')}
            subtitle={
              doctorCount === undefined
                ? undefined
                : t('targeting.doctorCount', { count: doctorCount, value: formatNumber(doctorCount) })
            }
            onPress={() => navigation.navigate('Targeting', { repId })}
          />
        </RowGroup>
        {isTablet && <RecentCallSection repId={repId} />}
      </TwoColumns>
    </ScrollContent>
  )
}
