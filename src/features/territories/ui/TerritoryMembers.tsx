import { useTranslation } from 'react-i18next'
import { PersonRow } from '@/entities/administration'
import type { User } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { RowGroup, SectionHeader } from '@/shared/ui'

export function TerritoryMembers({ members }: { members: User[] }) {
  const { t } = useTranslation(['admin', 'common'])
  const navigation = useAppNavigation()
  return (
    <>
      <SectionHeader title={t('territories.members', { count: members.length })} />
      <RowGroup>
        {members.map(user => (
          <PersonRow
            key={user.id}
            user={user}
            description={t(`common:roles.${user.role}`)}
            onPress={() => navigation.push('Person', { userId: user.id })}
          />
        ))}
      </RowGroup>
    </>
  )
}
