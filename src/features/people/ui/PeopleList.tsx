import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { getUserStatus, PersonRow, type UserStatus } from '@/entities/administration'
import { useUsers } from '@/entities/user'
import { createTextSearch, joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import {
  CardList,
  Column,
  EmptyState,
  FloatingButton,
  Header,
  NoResultsState,
  OfflineBanner,
  QueryView,
  SearchField,
  SectionHeader,
  SegmentedControl,
} from '@/shared/ui'
import { useUserDescriber } from '../model/useUserDescriber'

const STATUS_FILTERS = ['all', 'active', 'invited', 'disabled'] as const

interface PeopleListProps {
  headerActions: ReactNode
  /** Displayed above the list while it is not filtered. */
  overview: ReactNode
  selectedUserId?: string
  onSelectUser: (userId: string) => void
}

export function PeopleList({ headerActions, overview, selectedUserId, onSelectUser }: PeopleListProps) {
  const { t } = useTranslation(['admin', 'common'])
  const navigation = useAppNavigation()
  const query = useUsers()
  const describeUser = useUserDescriber()
  const [searchText, setSearchText] = useState('')
  const [status, setStatus] = useState<UserStatus | 'all'>('all')
  const searchUsers = useMemo(
    () => createTextSearch(query.data ?? [], user => joinDetails(user.name, user.email, describeUser(user))),
    [query.data, describeUser],
  )
  const users = searchUsers(searchText).filter(user => status === 'all' || getUserStatus(user) === status)

  return (
    <>
      <Header isTab title={t('common:tabs.People')} actions={headerActions}>
        <SearchField placeholder={t('people.search')} value={searchText} onChange={setSearchText} />
        <SegmentedControl
          options={STATUS_FILTERS.map(value => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </Header>
      <QueryView query={query}>
        {() => (
          <CardList
            items={users}
            getKey={user => user.id}
            renderRow={user => (
              <PersonRow
                user={user}
                description={describeUser(user)}
                isHighlighted={user.id === selectedUserId}
                onPress={() => onSelectUser(user.id)}
              />
            )}
            header={
              <Column gap='md'>
                <OfflineBanner />
                {status === 'all' && !searchText && overview}
                {users.length > 0 && <SectionHeader title={t('people.count', { count: users.length })} />}
              </Column>
            }
            emptyState={
              searchText || status === 'all' ? (
                <NoResultsState />
              ) : (
                <EmptyState
                  icon='users'
                  tone='neutral'
                  title={t(`people.empty.${status}.title`)}
                  message={t(`people.empty.${status}.message`)}
                />
              )
            }
            scrollResetKey={status + searchText}
            hasFloatingButton
          />
        )}
      </QueryView>
      <FloatingButton label={t('personForm.inviteTitle')} onPress={() => navigation.navigate('PersonForm')} />
    </>
  )
}
