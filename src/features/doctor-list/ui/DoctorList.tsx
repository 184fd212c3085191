import { useTranslation } from 'react-i18next'
import { useToday } from '@/shared/lib'
import { formatDistanceTo, LocationUnavailableState } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import {
  Banner,
  Button,
  CardList,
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

function EmptyListState({ list }: { list: DoctorListState }) {
  const { t } = useTranslation('doctors')
  const navigation = useAppNavigation()
  if (list.query.data?.length) {
    return (
      <NoResultsState>
        <Button label={t('list.clearCriteria')} variant='secondary' onPress={list.clearCriteria} />
      </NoResultsState>
    )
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
      // A new order starts at the top, and a new date renders the rows' relative dates again.
      key={`${list.sortOrder}/${list.showsInactive}/${today}`}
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
  const { t } = useTranslation('doctors')
  const navigation = useAppNavigation()
  const list = useDoctorList()
  return (
    <Screen>
      <DoctorListHeader list={list} />
      <QueryView query={list.query}>{() => <DoctorRows {...props} list={list} />}</QueryView>
      {!!list.query.data?.length && !list.showsInactive && (
        <FloatingButton label={t('actions.add')} onPress={() => navigation.navigate('DoctorForm')} />
      )}
    </Screen>
  )
}
