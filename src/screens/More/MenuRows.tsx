import { useTranslation } from 'react-i18next'
import { useCallCounts } from '@/entities/call'
import { usePlanCounts } from '@/entities/call-plan'
import { useCurrentUser } from '@/entities/session'
import { useTerritories } from '@/entities/user'
import { useSignOut } from '@/features/sign-out'
import { SyncBadge } from '@/features/sync'
import { getDateRange, joinDetails, sumBy, useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Avatar, IconTile, ListRow, MenuRow } from '@/shared/ui'

export function ProfileRow() {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const territory = useTerritories().data?.find(({ id }) => id === user.territoryId)
  return (
    <ListRow
      title={user.name}
      subtitle={joinDetails(t(`roles.${user.role}`), territory?.name)}
      leading={<Avatar name={user.name} size={56} />}
      hasChevron
      onPress={() => navigation.navigate('Profile')}
    />
  )
}

export function PlannerRow() {
  const { t } = useTranslation('more')
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { data: days } = usePlanCounts(user.id, getDateRange(useToday(), 'isoWeek'))
  const weekSummary = days && t('planner.weekCount', { count: sumBy(days, day => day.planCount) })
  return (
    <MenuRow
      icon='calendar'
      title={t('planner.title')}
      subtitle={user.role === 'manager' ? t('planner.team') : weekSummary}
      onPress={() => navigation.navigate('Planner')}
    />
  )
}

export function CallReportsRow() {
  const { t } = useTranslation('more')
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const range = getDateRange(useToday(), 'month')
  const { data: counts } = useCallCounts({ repId: user.role === 'rep' ? user.id : undefined, range })
  return (
    <MenuRow
      icon='clipboard'
      title={t('callReports.title')}
      subtitle={counts && t('callReports.monthCount', { count: counts.callCount })}
      onPress={() => navigation.navigate('CallList')}
    />
  )
}

export function SyncRow() {
  const { t } = useTranslation('more')
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='refresh-cw'
      tone='neutral'
      title={t('sync')}
      trailing={<SyncBadge />}
      onPress={() => navigation.navigate('Sync')}
    />
  )
}

export function SignOutRow() {
  const { t } = useTranslation('sync')
  const signOut = useSignOut()
  return (
    <ListRow
      title={t('signOut.action')}
      titleColor='error'
      leading={<IconTile icon='log-out' tone='error' />}
      onPress={signOut}
    />
  )
}
