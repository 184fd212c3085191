import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PersonAvatar, PersonRow, UserStatusBadge } from '@/entities/administration'
import { useTerritories } from '@/entities/user'
import type { ApiSchemas } from '@/shared/api'
import type { User } from '@/shared/database'
import { formatDay, formatNumber } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { useIsLargeText } from '@/shared/theme'
import {
  Card,
  CardList,
  Column,
  Divider,
  FigureRow,
  MenuRow,
  OfflineBanner,
  Row,
  RowGroup,
  SectionHeader,
  Text,
} from '@/shared/ui'
import { useUserSummary } from '../api/useUserSummary'
import { useUserDescriber } from '../model/useUserDescriber'
import { PersonActions } from './PersonActions'
import { StatusBanner } from './StatusBanner'

const UNKNOWN_FIGURE = '–'

function SummaryFigures({ summary }: { summary?: ApiSchemas['UserSummary'] }) {
  const { t } = useTranslation('admin')
  const lastSync = summary?.lastSyncAt ? formatDay(summary.lastSyncAt) : t('person.never')
  return (
    <FigureRow
      figures={[
        { label: t('person.doctors'), value: summary ? formatNumber(summary.doctorCount) : UNKNOWN_FIGURE },
        { label: t('person.chemists'), value: summary ? formatNumber(summary.chemistCount) : UNKNOWN_FIGURE },
        { label: t('person.lastSync'), value: summary ? lastSync : UNKNOWN_FIGURE },
      ]}
    />
  )
}

interface PersonDetailProps {
  user: User
  users: User[]
  /** Displayed beside the name. */
  headingActions?: ReactNode
}

export function PersonDetail({ user, users, headingActions }: PersonDetailProps) {
  const { t } = useTranslation(['admin', 'common'])
  const navigation = useAppNavigation()
  const isLargeText = useIsLargeText()
  const { data: summary } = useUserSummary(user)
  const describeUser = useUserDescriber()
  const territory = useTerritories().data?.find(({ id }) => id === user.territoryId)
  const manager = users.find(({ id }) => id === user.managerId)
  const reports = users.filter(({ managerId }) => managerId === user.id)
  const isFieldUser = user.role !== 'admin'
  const managerText = manager
    ? joinDetails(manager.name, !manager.active && t('status.disabled'))
    : t('person.noManager')
  const openForm = () => navigation.navigate('PersonForm', { userId: user.id })

  const header = (
    <Column gap='md'>
      <OfflineBanner />
      <StatusBanner user={user} hasUndeliveredMail={summary?.hasUndeliveredMail} />
      <Card>
        <Row gap='lg'>
          {!isLargeText && <PersonAvatar user={user} size={64} />}
          <Column flex={1} gap='xxs'>
            <Text role='heading' variant='heading'>
              {user.name}
            </Text>
            <Text color='textSecondary' selectable>
              {user.email}
            </Text>
            <Row paddingY='xxs'>
              <UserStatusBadge user={user} />
            </Row>
          </Column>
          {headingActions}
        </Row>
        {isFieldUser && (
          <>
            <Divider />
            <SummaryFigures summary={summary} />
          </>
        )}
      </Card>
      <RowGroup>
        <MenuRow
          icon='briefcase'
          title={t('person.role')}
          subtitle={t(`common:roles.${user.role}`)}
          onPress={openForm}
        />
        {isFieldUser && (
          <MenuRow
            icon='map-pin'
            title={t('person.territory')}
            subtitle={territory?.name}
            onPress={openForm}
          />
        )}
        {isFieldUser && (
          <MenuRow icon='user' title={t('person.manager')} subtitle={managerText} onPress={openForm} />
        )}
      </RowGroup>
      <PersonActions user={user} />
      {reports.length > 0 && <SectionHeader title={t('person.reports', { count: reports.length })} />}
    </Column>
  )
  return (
    <CardList
      header={header}
      items={reports}
      getKey={report => report.id}
      renderRow={report => (
        <PersonRow
          user={report}
          description={describeUser(report)}
          onPress={() => navigation.push('Person', { userId: report.id })}
        />
      )}
    />
  )
}
