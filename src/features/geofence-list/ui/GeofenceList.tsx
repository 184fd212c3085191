import { useTranslation } from 'react-i18next'
import type { GeofenceSummary } from '@/entities/geofence'
import { formatDistance } from '@/shared/i18n'
import { filterBySearchText, joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import {
  Badge,
  Button,
  CardList,
  EmptyState,
  FloatingButton,
  IconTile,
  ListRow,
  NoResultsState,
} from '@/shared/ui'

const getSearchableText = ({ label, doctor, territoryName }: GeofenceSummary) =>
  joinDetails(label, doctor?.name, territoryName)

export function GeofenceList({
  geofences,
  searchText,
}: {
  geofences: GeofenceSummary[]
  searchText: string
}) {
  const { t } = useTranslation('geofences')
  const navigation = useAppNavigation()
  const openNewForm = () => navigation.navigate('GeofenceForm')

  if (geofences.length === 0) {
    return (
      <EmptyState icon='target' title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
        <Button label={t('list.add')} icon='plus' onPress={openNewForm} />
      </EmptyState>
    )
  }
  return (
    <>
      <CardList
        items={filterBySearchText(geofences, searchText, getSearchableText)}
        getKey={geofence => geofence.id}
        renderRow={({ id, label, doctor, territoryName, radiusM }) => (
          <ListRow
            title={label}
            subtitle={joinDetails(doctor?.name, territoryName)}
            leading={
              <IconTile icon={doctor ? 'user' : 'map-pin'} tone={doctor ? 'accent' : 'primary'} isRound />
            }
            trailing={<Badge label={formatDistance(radiusM)} />}
            onPress={() => navigation.navigate('GeofenceForm', { geofenceId: id })}
          />
        )}
        scrollResetKey={searchText}
        emptyState={<NoResultsState />}
        hasFloatingButton
      />
      <FloatingButton label={t('list.add')} onPress={openNewForm} />
    </>
  )
}
