import { useTranslation } from 'react-i18next'
import { CallRow, useCallCounts, type CallFilter } from '@/entities/call'
import { useCurrentUser } from '@/entities/session'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Button, CardList, EmptyState, NoResultsState, QueryView, Text } from '@/shared/ui'
import { useCallPages } from '../model/useCallPages'
import { useDebouncedFilter } from '../model/useDebouncedFilter'

interface CallListProps {
  filter: CallFilter
  onFilterChange: (filter: CallFilter) => void
}

function CallCounts({ filter }: { filter: CallFilter }) {
  const { t } = useTranslation(['calls', 'common'])
  const { data } = useCallCounts(filter)
  return (
    <Text color='textSecondary' aria-live='polite'>
      {data
        ? joinDetails(
            t('list.callCount', { count: data.callCount }),
            data.voidedCount > 0 && t('list.voidedCount', { count: data.voidedCount }),
          )
        : t('common:states.loading')}
    </Text>
  )
}

function NoCallsState({ filter, onFilterChange }: CallListProps) {
  const { t } = useTranslation('calls')
  const navigation = useAppNavigation()
  const isManager = useCurrentUser().role === 'manager'
  const { doctorId, repId, ...otherFields } = filter
  // The doctor has no control in the header, and neither has a representative's own ID.
  if (Object.values(otherFields).some(Boolean) || (isManager && repId)) {
    return (
      <NoResultsState>
        <Button
          label={t('list.clearFilters')}
          variant='secondary'
          onPress={() => onFilterChange(isManager ? { doctorId } : { doctorId, repId })}
        />
      </NoResultsState>
    )
  }
  return (
    <EmptyState
      icon='file-text'
      title={t('list.emptyTitle')}
      message={t(isManager ? 'list.emptyTeamMessage' : 'list.emptyMessage')}
    >
      {!isManager && (
        <Button
          label={t('list.openDoctors')}
          icon='users'
          onPress={() => navigation.popTo('Tabs', { screen: 'Doctors' })}
        />
      )}
    </EmptyState>
  )
}

export function CallList(props: CallListProps) {
  const filter = useDebouncedFilter(props.filter)
  const { query, loadNextPage } = useCallPages(filter)
  const user = useCurrentUser()
  const isManager = user.role === 'manager'
  return (
    <QueryView query={query}>
      {calls => (
        <CardList
          items={calls}
          getKey={call => call.id}
          renderRow={call => (
            <CallRow
              call={call}
              showsDoctor={!filter.doctorId}
              showsRep={!filter.repId && (isManager || call.repId !== user.id)}
            />
          )}
          header={calls.length > 0 ? <CallCounts filter={filter} /> : undefined}
          emptyState={<NoCallsState filter={filter} onFilterChange={props.onFilterChange} />}
          hasFloatingButton={!isManager}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  )
}
