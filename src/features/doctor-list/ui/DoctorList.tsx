import { useTranslation } from 'react-i18next'
import { createDoctorSearch, filterDoctors, useDoctors } from '@/entities/doctor'
import { useToday } from '@/shared/lib'
import { formatDistanceTo, LocationUnavailableState } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import {
  Banner,
  Button,
  CardList,
  Column,
  EmptyState,
  FloatingButton,
  NoResultsState,
  QueryView,
  Screen,
  ScrollContent,
  TextButton,
} from '@/shared/ui'
import { useDoctorList, type DoctorListState } from '../model/useDoctorList'
import { DoctorListHeader } from './DoctorListHeader'
import { DoctorRow } from './DoctorRow'

interface DoctorListProps {
  selectedDoctorId?: string
  /** Must keep its identity between renders, because the rows are memoized. */
  onSelectDoctor: (doctorId: string) => void
}

/** Offers the inactive doctors that match, so that the user does not add one of them again. */
function NoMatchesState({ list }: { list: DoctorListState }) {
  const { t } = useTranslation('doctors')
  const { data: inactiveDoctors = [] } = useDoctors({ active: false })
  const count = filterDoctors(createDoctorSearch(inactiveDoctors)(list.searchText), list.filters).length
  return (
    <NoResultsState>
      {count > 0 && (
        <Button
          label={t('list.showInactiveMatches', { count })}
          onPress={() => list.setShowsInactive(true)}
        />
      )}
      <Button label={t('list.clearCriteria')} variant='secondary' onPress={list.clearCriteria} />
    </NoResultsState>
  )
}

function EmptyListState({ list }: { list: DoctorListState }) {
  const { t } = useTranslation(['doctors', 'imports'])
  const navigation = useAppNavigation()
  if (list.query.data?.length) {
    return <NoMatchesState list={list} />
  }
  if (list.showsInactive) {
    return (
      <EmptyState icon='user-check' title={t('list.noInactiveTitle')} message={t('list.noInactiveMessage')}>
        <Button label={t('list.showActive')} onPress={() => list.setShowsInactive(false)} />
      </EmptyState>
    )
  }
  return (
    <EmptyState icon='users' title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button label={t('actions.add')} icon='plus' onPress={() => navigation.navigate('DoctorForm')} />
      <Button
        label={t('imports:open')}
        icon='upload'
        variant='secondary'
        onPress={() => navigation.navigate('Import', { kind: 'doctors' })}
      />
    </EmptyState>
  )
}

function DoctorRows({ list, selectedDoctorId, onSelectDoctor }: DoctorListProps & { list: DoctorListState }) {
  const { t } = useTranslation(['doctors', 'location'])
  const today = useToday()
  const { status, restartWatch } = list.currentPosition
  const needsPosition = list.sortOrder === 'distance' && status !== 'available'
  if (needsPosition && status !== 'locating') {
    return (
      <ScrollContent>
        <LocationUnavailableState
          reason={status}
          message={t('list.locationPurpose')}
          onRetry={restartWatch}
        />
        <TextButton label={t('list.sortByName')} onPress={() => list.setSortOrder('name')} />
      </ScrollContent>
    )
  }
  return (
    <CardList
      // The memoized rows display dates relative to `today`.
      key={today}
      scrollResetKey={JSON.stringify([list.searchText, list.filters, list.sortOrder, list.showsInactive])}
      items={list.visibleDoctors}
      getKey={doctor => doctor.id}
      renderRow={doctor => (
        <DoctorRow
          doctor={doctor}
          distanceText={formatDistanceTo(list.position, doctor)}
          isSelected={doctor.id === selectedDoctorId}
          onSelect={onSelectDoctor}
        />
      )}
      header={
        needsPosition ? <Banner icon='crosshair' tone='info' title={t('location:locating')} /> : undefined
      }
      emptyState={<EmptyListState list={list} />}
      hasFloatingButton
    />
  )
}

export function DoctorList(props: DoctorListProps) {
  const { t } = useTranslation(['doctors', 'common'])
  const navigation = useAppNavigation()
  const isTablet = useIsTablet()
  const list = useDoctorList()
  // The empty state has its own button.
  const hasAddButton = !!list.query.data?.length && !list.showsInactive
  const openForm = () => navigation.navigate('DoctorForm')
  return (
    <Screen>
      <DoctorListHeader
        list={list}
        addButton={
          hasAddButton &&
          isTablet && (
            <Column paddingY='sm'>
              <Button
                label={t('common:actions.add')}
                accessibilityLabel={t('actions.add')}
                icon='plus'
                isCompact
                onPress={openForm}
              />
            </Column>
          )
        }
      />
      <QueryView query={list.query}>{() => <DoctorRows {...props} list={list} />}</QueryView>
      {hasAddButton && !isTablet && <FloatingButton label={t('actions.add')} onPress={openForm} />}
    </Screen>
  )
}
