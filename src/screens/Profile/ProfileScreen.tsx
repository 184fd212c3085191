import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { useTeamMembers, useTerritories, useUsers } from '@/entities/user'
import type { User } from '@/shared/database'
import { joinDetails } from '@/shared/lib'
import {
  Avatar,
  Badge,
  Card,
  Header,
  ListRow,
  MenuRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/shared/ui'

function UserSection({ title, users }: { title: string; users: User[] }) {
  if (users.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {users.map(({ id, name, email }) => (
          <ListRow key={id} title={name} subtitle={email} leading={<Avatar name={name} size={40} />} />
        ))}
      </RowGroup>
    </>
  )
}

export function ProfileScreen() {
  const { t } = useTranslation(['more', 'common'])
  const user = useCurrentUser()
  const { data: users = [] } = useUsers()
  const { data: teamMembers = [] } = useTeamMembers(user.id)
  const { data: territories = [] } = useTerritories()
  const territory = territories.find(({ id }) => id === user.territoryId)
  const parentTerritory = territories.find(({ id }) => id === territory?.parentId)
  return (
    <Screen>
      <Header title={t('profile.title')} />
      <ScrollContent>
        <Card align='center' gap='sm' padding='xl'>
          <Avatar name={user.name} size={80} />
          <Text variant='title' align='center'>
            {user.name}
          </Text>
          <Badge tone='primary' label={t(`common:roles.${user.role}`)} />
        </Card>
        <RowGroup>
          <MenuRow icon='mail' title={t('profile.email')} subtitle={user.email} />
          {territory && (
            <MenuRow
              icon='map-pin'
              title={t('profile.territory')}
              subtitle={joinDetails(territory.name, parentTerritory?.name)}
            />
          )}
        </RowGroup>
        <UserSection title={t('profile.manager')} users={users.filter(({ id }) => id === user.managerId)} />
        <UserSection title={t('profile.team')} users={teamMembers.filter(member => member.active)} />
        {user.role !== 'admin' && (
          <Text variant='caption' color='textSecondary' align='center'>
            {t('profile.readOnly')}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  )
}
